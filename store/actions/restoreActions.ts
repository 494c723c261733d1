import { MAX_BACKUP_SIZE_BYTES } from '../../domain/backup/backup';
import { mergeBackup } from '../../domain/backup/backupMerge';
import type { Backup } from '../../domain/backup/backupTypes';
import type { Snapshot } from '../../domain/backup/snapshot';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { countActiveSchedules } from '../../domain/subscription/limits';
import { ActionError } from '../actionError';
import type { AppState } from '../appState';
import { isBlocking } from '../persistence/storageProblems';
import { selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';
import { createBackupOpener, type OpenResult } from './openBackup';

function computeRestoreChanges(state: AppState, backup: Backup) {
  // A blocked key may hold the file's records already, and they would be added a second time.
  if (state.storageProblems.some(isBlocking)) throw new ActionError('storageBlocked');
  return mergeBackup(state, backup);
}

export function createRestoreActions(
  context: StoreContext,
  lockActions: LockActions,
  requestNotificationPermission: () => Promise<void>,
  saveSnapshot: () => Promise<void>,
) {
  const { commit, commitStamped, getCurrentState, services } = context;
  const { files, telemetry } = services;
  const { openBackup, openEncryptedBackup } = createBackupOpener(context);

  /** Opens the file picker and validates the file. Resolves to null when the user cancels. */
  async function pickBackup(onProgress?: FractionListener): Promise<OpenResult | null> {
    let text: string;
    try {
      const file = await lockActions.runWithSystemUi(() => files.pickFile());
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { ok: false, errorCode: 'tooLarge' };
      text = await file.readText();
    } catch {
      return { ok: false, errorCode: 'unreadable' };
    }
    return openBackup(text, onProgress);
  }

  /** Adds the records of `backup` that the phone lacks. */
  async function restoreBackup(backup: Backup, onProgress?: FractionListener): Promise<void> {
    const getActiveCount = (state: AppState) =>
      countActiveSchedules(state.schedules, selectToday(state));
    const previousActiveCount = getActiveCount(getCurrentState());
    await yieldToUi();
    await saveSnapshot();
    await commitStamped(
      (state) => computeRestoreChanges(state, backup),
      (fraction) => {
        onProgress?.(fraction);
        return yieldToUi();
      },
    );
    telemetry.track('backup_restored', {});
    if (getActiveCount(getCurrentState()) > previousActiveCount) {
      await requestNotificationPermission();
    }
  }

  /** For empty storage. The disclaimer comes last, so that after a kill the offer is made again. */
  async function restoreSnapshot({ backup, deviceSettings }: Snapshot): Promise<void> {
    await restoreBackup(backup);
    await commit(({ settings }) => ({
      settings: { ...settings, ...deviceSettings, disclaimerAccepted: true },
    }));
  }

  return { pickBackup, openEncryptedBackup, restoreBackup, restoreSnapshot };
}
