import { createBackup, serializeBackup } from '../../domain/backup/backup';
import type { StorageProblem } from '../persistence/storageProblems';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';
import { shareFile } from './shareFile';

export function createBackupActions(context: StoreContext, lockActions: LockActions) {
  const { commit, getCurrentState, reportError, services } = context;
  const { storage, telemetry } = services;

  async function shareBackup(onProgress?: FractionListener): Promise<void> {
    // Serializing a long history takes a moment, so the progress is drawn first.
    await yieldToUi();
    const state = getCurrentState();
    const backup = createBackup(state, state.nowMs);
    const isShared = await shareFile(context, lockActions, async () => {
      const text = serializeBackup(backup);
      onProgress?.(1);
      return { baseName: `pinwheel-backup-${selectToday(state)}`, type: 'json', text };
    });
    if (!isShared) return;
    telemetry.track('backup_created', {});
    // The file has been handed over, so a full or blocked storage is no failure of the backup.
    await commit(({ settings }) => ({
      settings: { ...settings, lastBackupAt: backup.createdAt },
    })).catch(reportError);
  }

  /** Shares the text that was found under a damaged key, exactly as it was. */
  const shareRecoveryCopy = ({ collection, storageKey }: StorageProblem) =>
    shareFile(context, lockActions, async () => {
      const text = await storage.readValue(storageKey);
      if (text === null) throw new Error(`Recovery key "${storageKey}" has no value`);
      return { baseName: `pinwheel-recovery-${collection}`, type: 'txt', text };
    });

  return { shareBackup, shareRecoveryCopy };
}
