import { createBackup, serializeBackup } from '../../domain/backup/backup';
import type { StorageProblem } from '../persistence/storageProblems';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';
import { shareFile } from './shareFile';

export function createBackupActions(
  { commit, getCurrentState, reportError, services }: StoreContext,
  lockActions: LockActions,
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

  /** Shares the text that was found under a damaged key, exactly as it was. */
  const shareRecoveryCopy = ({ collection, storageKey }: StorageProblem) =>
    shareFile(lockActions, async () => {
      const text = await storage.readValue(storageKey);
      if (text === null) throw new Error(`Recovery key "${storageKey}" has no value`);
      await files.shareTextFile({ baseName: `pinwheel-recovery-${collection}`, type: 'txt', text });
    });

  return { shareBackup, shareRecoveryCopy };
}
