import type { Unsubscribe } from '../types/device';

/** An observable value in the shape that `useSyncExternalStore` expects. */
export interface ReadonlyStore<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

interface Store<State> extends ReadonlyStore<State> {
  setState(state: State): void;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(nextState, state)) return;
      state = nextState;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
