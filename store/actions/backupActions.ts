import { createBackup, serializeBackup } from '../../domain/backup/backup';
import { encryptBackup } from '../../domain/backup/encryptedBackup';
import { toTimestamp } from '../../domain/time/localTime';
import type { StorageProblem } from '../persistence/storageProblems';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { selectBackupKey, selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';
import { createSettingsActions } from './settingsActions';
import { shareFile } from './shareFile';

export function createBackupActions(context: StoreContext, lockActions: LockActions) {
  const { getCurrentState, reportError, services } = context;
  const { cipher, storage, telemetry } = services;
  const { updateSettings } = createSettingsActions(context);

  /** The key is stored at once, so that a user who leaves to save it finds the same one again. */
  async function createBackupKey(): Promise<string> {
    const backupKey = await cipher.generateKey();
    await updateSettings({ backupKey }).catch(reportError);
    return backupKey;
  }

  /**
   * A null `backupKey` makes a plain file. Resolves to the backup's `createdAt`, or to null if no
   * share sheet opened.
   */
  async function shareBackup(
    onProgress?: FractionListener,
    backupKey = selectBackupKey(getCurrentState()),
  ): Promise<string | null> {
    // Serializing a long history takes a moment, so the progress is drawn first.
    await yieldToUi();
    const state = getCurrentState();
    const backup = createBackup(state, state.nowMs);
    const isShared = await shareFile(context, lockActions, async () => {
      const plainText = serializeBackup(backup);
      const text = backupKey
        ? await encryptBackup(plainText, (part) => cipher.encryptText(part, backupKey))
        : plainText;
      onProgress?.(1);
      return { baseName: `pinwheel-backup-${selectToday(state)}`, type: 'json', text };
    });
    if (!isShared) return null;
    telemetry.track('backup_created', {});
    return backup.createdAt;
  }

  /** The file is saved by now, so full or blocked storage is no failure of the backup. */
  const recordSavedBackup = (lastBackupAt: string) =>
    updateSettings({ lastBackupAt, backupReminderPostponedAt: null }).catch(reportError);

  const postponeBackupReminder = () =>
    updateSettings({ backupReminderPostponedAt: toTimestamp(services.clock.getNowMs()) });

  /** Shares the text that was found under a damaged key, exactly as it was. */
  const shareRecoveryCopy = ({ collection, storageKey }: StorageProblem) =>
    shareFile(context, lockActions, async () => {
      const text = await storage.readValue(storageKey);
      if (text === null) throw new Error(`Recovery key "${storageKey}" has no value`);
      return { baseName: `pinwheel-recovery-${collection}`, type: 'txt', text };
    });

  return {
    createBackupKey,
    shareBackup,
    recordSavedBackup,
    postponeBackupReminder,
    shareRecoveryCopy,
  };
}
