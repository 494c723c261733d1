import { ActionError } from '../actionError';
import type { LockActions } from './lockActions';

/** Opens the share sheet through `share` without locking the app. */
export const shareFile = ({ runWithSystemUi }: LockActions, share: () => Promise<void>) =>
  runWithSystemUi(share).catch((error: unknown) => {
    throw new ActionError('shareFailed', error);
  });
