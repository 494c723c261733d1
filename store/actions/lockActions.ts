import { MINUTE_MS } from '../../constants/time';
import type { AuthenticationResult } from '../../services/authentication';
import type { AppState } from '../appState';
import type { StoreContext } from '../storeContext';

/** How long after a system sheet opens the app can return from the background without locking. */
const GRACE_PERIOD_MS = MINUTE_MS;

type SystemUiCall = { startedAtMs: number };

/** Outside the foreground the records are hidden at once, as the lock may fall due unobserved. */
export const selectIsConcealed = ({ isLocked, isForeground, settings }: AppState): boolean =>
  isLocked || (settings.appLockEnabled && !isForeground);

/**
 * The background locks the app. The exception is a background behind a sheet that the app opened,
 * because Android reports a share sheet, picker or prompt as one. It ends `GRACE_PERIOD_MS` after
 * the sheet opened, whenever and however the call ends.
 */
export function createLockActions({ store, services, commit, getFormatter }: StoreContext) {
  let pendingCall: SystemUiCall | null = null;
  /** Null in the foreground. `call` was pending when the app entered the background. */
  let background: { call: SystemUiCall | null } | null = null;
  let lockCount = 0;

  function isInGracePeriod(call: SystemUiCall | null): boolean {
    if (call === null) return false;
    // `elapsedMs` is negative after the phone's clock was set back.
    const elapsedMs = services.clock.getNowMs() - call.startedAtMs;
    return elapsedMs >= 0 && elapsedMs <= GRACE_PERIOD_MS;
  }

  function lockAppIfDue(): void {
    if (!store.getState().settings.appLockEnabled) return;
    if (background === null || isInGracePeriod(background.call)) return;
    lockCount++;
    store.setState({ isLocked: true });
  }

  function handleBackgroundEntry(): void {
    background ??= { call: pendingCall };
    lockAppIfDue();
  }

  function handleBackgroundExit(): void {
    lockAppIfDue();
    background = null;
  }

  /** `task` must do nothing but show the sheet: the grace period starts with it. */
  async function runWithSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    const call = { startedAtMs: services.clock.getNowMs() };
    pendingCall = call;
    try {
      return await task();
    } finally {
      if (pendingCall === call) pendingCall = null;
      lockAppIfDue();
    }
  }

  /** A prompt's result is void if the app locked while the prompt was pending. */
  async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    const lockCountAtPrompt = lockCount;
    const result = await runWithSystemUi(() =>
      services.authentication.authenticate(promptMessage, getFormatter().t('ui.cancel')),
    );
    return lockCount === lockCountAtPrompt ? result : 'failure';
  }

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

  return {
    runWithSystemUi,
    unlockApp,
    setAppLockEnabled,
    lockAppIfDue,
    handleBackgroundEntry,
    handleBackgroundExit,
  };
}

export type LockActions = ReturnType<typeof createLockActions>;
