import type { Lifecycle, LifecycleState } from '../services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  emitState(state: LifecycleState): void;
  emitUncaughtError(error: unknown): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const stateListeners = new Set<(state: LifecycleState) => void>();
  const errorListeners = new Set<(error: unknown) => void>();

  return {
    subscribeToState(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    subscribeToUncaughtErrors(listener) {
      errorListeners.add(listener);
      return () => errorListeners.delete(listener);
    },
    waitUntilIdle: () => Promise.resolve(),

    emitState: (state) => stateListeners.forEach((listener) => listener(state)),
    emitUncaughtError: (error) => errorListeners.forEach((listener) => listener(error)),
  };
}
