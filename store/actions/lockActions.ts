import type { AuthenticationResult } from '../../services/authentication';
import type { StoreContext } from '../storeContext';

export function createLockActions({ store, services }: StoreContext) {
  let systemUiCount = 0;

  /** Android sends the app to the background while a system dialog or share sheet is open. */
  async function runWithSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    systemUiCount++;
    try {
      return await task();
    } finally {
      systemUiCount--;
    }
  }

  const authenticateUser = (promptMessage: string): Promise<AuthenticationResult> =>
    runWithSystemUi(() => services.authentication.authenticate(promptMessage));

  /** A phone without a screen lock cannot authenticate, and its user must not be locked out. */
  async function unlockApp(promptMessage: string): Promise<AuthenticationResult> {
    const result = await authenticateUser(promptMessage);
    if (result !== 'failure') store.setState({ isLocked: false });
    return result;
  }

  function lockAppIfEnabled(): void {
    if (store.getState().settings.appLockEnabled && systemUiCount === 0)
      store.setState({ isLocked: true });
  }

  return { runWithSystemUi, authenticateUser, unlockApp, lockAppIfEnabled };
}

export type LockActions = ReturnType<typeof createLockActions>;
