import { MINUTE_MS } from '../../constants/time';
import type { AuthenticationResult } from '../../services/authentication';
import type { StoreContext } from '../storeContext';

/** After longer than this behind a system dialog, the user may have left the phone. */
const SYSTEM_UI_TIMEOUT_MS = MINUTE_MS;

export function createLockActions({ store, services, commit, getFormatter }: StoreContext) {
  let systemUiCount = 0;
  let lockDeferredAtMs: number | null = null;

  function lockAppIfEnabled(): void {
    if (!store.getState().settings.appLockEnabled) return;
    if (systemUiCount === 0) store.setState({ isLocked: true });
    else lockDeferredAtMs ??= services.clock.getNowMs();
  }

  function applyDeferredLock(): void {
    if (lockDeferredAtMs === null) return;
    const elapsedMs = services.clock.getNowMs() - lockDeferredAtMs;
    lockDeferredAtMs = null;
    if (elapsedMs > SYSTEM_UI_TIMEOUT_MS) lockAppIfEnabled();
  }

  /** Android sends the app to the background while a system dialog or share sheet is open. */
  async function runWithSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    systemUiCount++;
    try {
      return await task();
    } finally {
      systemUiCount--;
      if (systemUiCount === 0) applyDeferredLock();
    }
  }

  const authenticateUser = (promptMessage: string): Promise<AuthenticationResult> =>
    runWithSystemUi(() =>
      services.authentication.authenticate(promptMessage, getFormatter().t('ui.cancel')),
    );

  /** A phone without a screen lock cannot authenticate, and its user must not be locked out. */
  async function unlockApp(promptMessage: string): Promise<AuthenticationResult> {
    const result = await authenticateUser(promptMessage);
    if (result !== 'failure') store.setState({ isLocked: false });
    return result;
  }

  /** Changes the setting only on `success`. Turning the lock off needs no screen lock. */
  async function setAppLockEnabled(
    appLockEnabled: boolean,
    promptMessage: string,
  ): Promise<AuthenticationResult> {
    const result = await authenticateUser(promptMessage);
    if (result === 'failure' || (result === 'notEnrolled' && appLockEnabled)) return result;
    await commit(({ settings }) => ({ settings: { ...settings, appLockEnabled } }));
    return 'success';
  }

  return { runWithSystemUi, unlockApp, setAppLockEnabled, lockAppIfEnabled };
}

export type LockActions = ReturnType<typeof createLockActions>;
