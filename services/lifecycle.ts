import { AppState } from 'react-native';

export type LifecycleState = 'active' | 'inactive' | 'background';

const IDLE_TIMEOUT_MS = 500;

export interface Lifecycle {
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void;
  /** Resolves once pending renders and touches have been handled. */
  waitUntilIdle(): Promise<void>;
}

/** Unlike a timer, an idle callback also runs while an Android app is in the background. */
export const waitUntilIdle = () =>
  new Promise<void>((resolve) => {
    requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
  });

export function createDeviceLifecycle(): Lifecycle {
  return {
    subscribeToState(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
      });
      return () => subscription.remove();
    },

    subscribeToUncaughtErrors(listener) {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        try {
          listener(error);
        } finally {
          previousHandler(error, isFatal);
        }
      });
      return () => ErrorUtils.setGlobalHandler(previousHandler);
    },

    waitUntilIdle,
  };
}
