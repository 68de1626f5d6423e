import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useSessionState } from './useSession';

/**
 * Like `useState`, but the value is stored as JSON for the signed-in user and shared by every
 * caller with the same `name`. It is available on the first render, and sign-out removes it.
 */
export function useStoredValue<Value>(
  name: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const state = useSessionState();
  if (state.status !== 'signedIn') throw new Error('useStoredValue requires a signed-in session.');
  const { storage } = state;

  const json = useSyncExternalStore(storage.subscribe, () => storage.getItem(name));
  const storedValue = useMemo(() => (json ? (JSON.parse(json) as Value) : undefined), [json]);
  const setValue = useCallback(
    (value: Value) => storage.setItem(name, JSON.stringify(value)),
    [storage, name],
  );

  return [storedValue === undefined ? defaultValue : storedValue, setValue];
}
