import { MAX_BACKUP_SIZE_BYTES } from '../../domain/backup/backup';
import { planRestore } from '../../domain/backup/backupMerge';
import type { Backup } from '../../domain/backup/backupTypes';
import type { MergeChoices } from '../../domain/backup/merge/mergeRecords';
import type { Snapshot } from '../../domain/backup/snapshot';
import type { StoredRecords } from '../../domain/records/collections';
import type { FractionListener } from '../../domain/records/mapInChunks';
import { getSlotId } from '../../domain/schedules/slots';
import { countActiveSchedules } from '../../domain/subscription/limits';
import type { SlotReference } from '../../types/slot';
import type { AppState } from '../appState';
import { selectSlotContext, selectToday } from '../selectors';
import type { StoreContext } from '../storeContext';
import type { FileSource, PickFile } from './filePicker';
import { createMergeActions } from './mergeActions';
import { createBackupOpener, type OpenResult } from './openBackup';

/** A file that brings a new phone all of its entries is that phone's last backup. */
function recordRestoredFile(
  records: StoredRecords,
  state: AppState,
  backup: Backup,
): StoredRecords {
  const isNewPhone = state.logs.length === 0 && state.settings.lastBackupAt === null;
  const isSnapshot = state.snapshotOffer.status === 'available';
  if (!isNewPhone || isSnapshot || records.logs.length === 0) return records;
  return { ...records, settings: { ...records.settings, lastBackupAt: backup.createdAt } };
}

/** A restore replaces what a damaged key lost, so it also acknowledges the storage notice. */
function computeRestoredRecords(state: AppState, backup: Backup, choices?: MergeChoices) {
  const plan = planRestore(state, backup, selectSlotContext(state), choices);
  const records = recordRestoredFile(plan.records, state, backup);
  if (state.storageProblems.every(({ isAcknowledged }) => isAcknowledged)) return records;
  const acknowledgedRecoveryKeys = state.storageProblems.map(({ storageKey }) => storageKey);
  return { ...records, settings: { ...records.settings, acknowledgedRecoveryKeys } };
}

export function createRestoreActions(
  context: StoreContext,
  pickFile: PickFile,
  requestNotificationPermission: () => Promise<void>,
  saveSnapshot: () => Promise<void>,
) {
  const { store, commit, getCurrentState, services } = context;
  const { telemetry } = services;
  const { applyMerge, undoLastMerge } = createMergeActions(context, saveSnapshot);
  const { openBackup, openEncryptedBackup } = createBackupOpener(context);

  /** Opens the file picker and validates the file. Resolves to null when the user cancels. */
  async function pickBackup(
    onProgress?: FractionListener,
    source: FileSource = 'picker',
  ): Promise<OpenResult | null> {
    let text: string;
    try {
      const file = await pickFile(source);
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { ok: false, errorCode: 'tooLarge' };
      text = await file.readText();
    } catch {
      return { ok: false, errorCode: 'unreadable' };
    }
    return openBackup(text, onProgress);
  }

  async function restoreBackup(
    backup: Backup,
    onProgress?: FractionListener,
    choices?: MergeChoices,
  ): Promise<void> {
    const getActiveCount = (state: AppState) =>
      countActiveSchedules(state.schedules, selectToday(state));
    const previousActiveCount = getActiveCount(getCurrentState());
    await applyMerge(
      'restore',
      (state) => computeRestoredRecords(state, backup, choices),
      onProgress,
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
    // An undo would only empty the phone again.
    store.setState({ lastMerge: null });
  }

  /** The user's answer that a slot from after the backup has not been injected. */
  const confirmUnloggedSlot = (slot: SlotReference) =>
    commit(({ settings }) => ({
      settings: {
        ...settings,
        unconfirmedSlotIds: settings.unconfirmedSlotIds.filter((id) => id !== getSlotId(slot)),
      },
    }));

  return {
    pickBackup,
    openEncryptedBackup,
    restoreBackup,
    restoreSnapshot,
    undoLastMerge,
    confirmUnloggedSlot,
  };
}
