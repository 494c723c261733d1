import { AppState } from 'react-native';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void;
}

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
  };
}
