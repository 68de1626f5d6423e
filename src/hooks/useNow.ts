import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAppServices } from './useAppServices';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's current time. It updates every `intervalMs`, and on return to the foreground. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const { serverClock } = useAppServices();
  const [now, setNow] = useState(serverClock.getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(serverClock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromClock = serverClock.subscribe(updateNow);
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      unsubscribeFromFocus();
    };
  }, [serverClock, intervalMs]);

  return now;
}
