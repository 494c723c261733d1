import {
  createBackup,
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
} from '../../domain/backup/backup';
import { mergeBackup } from '../../domain/backup/backupMerge';
import { countActiveSchedules } from '../../domain/subscription/limits';
import type { Backup, BackupResult } from '../../domain/backup/backupTypes';
import { ActionError } from '../actionError';
import type { AppState, RecordChanges } from '../appState';
import { isBlocking, type StorageProblem } from '../persistence/storageProblems';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';
import { shareFile } from './shareFile';

function computeRestoreChanges(state: AppState, backup: Backup): RecordChanges {
  // A blocked key may hold the file's records already, and they would be added a second time.
  if (state.storageProblems.some(isBlocking)) throw new ActionError('storageBlocked');
  return mergeBackup(state, backup);
}

export function createBackupActions(
  { commit, getCurrentState, reportError, services }: StoreContext,
  lockActions: LockActions,
  requestNotificationPermission: () => Promise<void>,
) {
  const { files, storage, telemetry } = services;

  async function shareBackup(onProgress?: FractionListener): Promise<void> {
    // Serializing a long history takes a moment, so the progress is drawn first.
    await yieldToUi();
    const state = getCurrentState();
    const backup = createBackup(state, state.nowMs);
    const text = serializeBackup(backup);
    onProgress?.(1);
    const baseName = `pinwheel-backup-${selectToday(state)}`;
    await shareFile(lockActions, () => files.shareTextFile({ baseName, type: 'json', text }));
    telemetry.track('backup_created', {});
    // The file has been handed over, so a full or blocked storage is no failure of the backup.
    await commit(({ settings }) => ({
      settings: { ...settings, lastBackupAt: backup.createdAt },
    })).catch(reportError);
  }

  /** Opens the file picker and validates the file. Resolves to null when the user cancels. */
  async function pickBackup(onProgress?: FractionListener): Promise<BackupResult | null> {
    let text: string;
    try {
      const file = await lockActions.runWithSystemUi(() => files.pickFile());
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { ok: false, errorCode: 'tooLarge' };
      text = await file.readText();
    } catch {
      return { ok: false, errorCode: 'unreadable' };
    }
    return parseBackup(text, { timeZone: getCurrentState().displayTimeZone, onProgress });
  }

  /** Adds the records of `backup` that the phone lacks. */
  async function restoreBackup(backup: Backup, onProgress?: FractionListener): Promise<void> {
    const getActiveCount = (state: AppState) =>
      countActiveSchedules(state.schedules, selectToday(state));
    const previousActiveCount = getActiveCount(getCurrentState());
    await yieldToUi();
    await commit(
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

  /** Shares the text that was found under a damaged key, exactly as it was. */
  const shareRecoveryCopy = ({ collection, storageKey }: StorageProblem) =>
    shareFile(lockActions, async () => {
      const text = await storage.readValue(storageKey);
      if (text === null) throw new Error(`Recovery key "${storageKey}" has no value`);
      await files.shareTextFile({ baseName: `pinwheel-recovery-${collection}`, type: 'txt', text });
    });

  return { shareBackup, pickBackup, restoreBackup, shareRecoveryCopy };
}
