import difference from 'lodash/difference';
import noop from 'lodash/noop';
import pLimit from 'p-limit';

import { RECOVERY_SETTINGS } from '../../constants/defaultSettings';
import {
  countRecords,
  hasLostChanges,
  listLostSlotIds,
  type Snapshot,
} from '../../domain/backup/snapshot';
import type { SnapshotFile } from '../../domain/backup/snapshotFile';
import { hasChangesAfter } from '../../domain/records/hasChangesAfter';
import { toTimestamp } from '../../domain/time/localTime';
import { ActionError } from '../actionError';
import type { AppState, SnapshotOffer } from '../appState';
import { isBlocking } from '../persistence/storageProblems';
import { isStorageEmpty, selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';
import { createSnapshotDirectory } from './snapshotDirectory';

export const isStorageDamaged = ({ storageProblems }: AppState): boolean =>
  storageProblems.some((problem) => !problem.isAcknowledged || isBlocking(problem));

/** A lower count reveals keys that vanished without an error. */
const mayHaveLostRecords = (state: AppState, file: SnapshotFile): boolean =>
  isStorageEmpty(state) || isStorageDamaged(state) || countRecords(state) < file.recordCount;

/**
 * Keeps one snapshot up to date. Before storage that may have lost records can replace it, it is
 * retained. A retained snapshot is offered for as long as it holds something that the phone lacks.
 */
export function createSnapshotActions(
  context: StoreContext,
  waitForValidation: () => Promise<void>,
) {
  const { store, commit, runInStorageQueue, reportError } = context;
  const directory = createSnapshotDirectory(context);
  const runInQueue = pLimit(1);
  /** The `storageProblems` of the last check. Each load replaces the array. */
  let checkedProblems: AppState['storageProblems'] | null = null;
  let retained: { file: SnapshotFile; snapshot: Snapshot } | null = null;

  const setOffer = (snapshotOffer: SnapshotOffer) => store.setState({ snapshotOffer });

  /** Resolves once every loaded record is valid and a snapshot that it must not replace is safe. */
  async function retainIfRecordsLost(): Promise<void> {
    // A load starts validating old logs only after its state change, which is what calls this.
    await runInStorageQueue(noop);
    await waitForValidation();
    const state = store.getState();
    const needsCheck =
      checkedProblems === null ||
      (checkedProblems !== state.storageProblems && isStorageDamaged(state));
    if (!needsCheck) return;
    const [latestFile] = await directory.listFiles('latest');
    if (latestFile && mayHaveLostRecords(state, latestFile)) {
      await directory.setStatus(latestFile, 'retained');
    }
    checkedProblems = state.storageProblems;
  }

  /** An unreadable snapshot may have had the lock on. The settings change in memory only. */
  async function offerInPlaceOfWelcome(file: SnapshotFile): Promise<void> {
    const snapshot = await directory.readSnapshot(file);
    retained = snapshot && { file, snapshot };
    const { appLockEnabled, analyticsEnabled } = snapshot?.deviceSettings ?? RECOVERY_SETTINGS;
    await runInStorageQueue(() =>
      store.setState(({ settings }) => ({
        settings: { ...settings, appLockEnabled, analyticsEnabled },
        isLocked: appLockEnabled,
        snapshotOffer: snapshot ? { status: 'available', snapshot } : { status: 'unreadable' },
      })),
    );
  }

  /** Without this, lost settings would start a second key beside the one that the user saved. */
  async function recoverBackupKey({ deviceSettings }: Snapshot): Promise<void> {
    const { backupKey, isBackupEncrypted } = deviceSettings;
    await commit(({ settings }) =>
      backupKey && !settings.backupKey
        ? { settings: { ...settings, backupKey, isBackupEncrypted } }
        : {},
    ).catch(reportError);
  }

  /** Today then asks about such a slot, where it would prompt a second injection. */
  const markLostSlotsUnconfirmed = ({ backup }: Snapshot) =>
    commit((state) => {
      const { schedules, settings } = state;
      const lostIds = listLostSlotIds(schedules, backup, selectSlotContext(state));
      const newIds = difference(lostIds, settings.unconfirmedSlotIds);
      const unconfirmedSlotIds = [...settings.unconfirmedSlotIds, ...newIds];
      return newIds.length > 0 ? { settings: { ...settings, unconfirmedSlotIds } } : {};
    }).catch(reportError);

  /** Deletes the newer files that hold nothing more than the phone. */
  async function findSnapshotWithLostChanges(files: SnapshotFile[]) {
    for (const file of files) {
      const snapshot = await directory.readSnapshot(file);
      if (!snapshot) continue;
      await recoverBackupKey(snapshot);
      if (hasLostChanges(store.getState(), snapshot.backup)) return { file, snapshot };
      await directory.deleteFiles([file]);
    }
    return null;
  }

  async function offerRetainedSnapshot(): Promise<void> {
    const files = await directory.listFiles('retained');
    if (files[0] && isStorageEmpty(store.getState())) return offerInPlaceOfWelcome(files[0]);
    retained = await findSnapshotWithLostChanges(files);
    if (retained) await markLostSlotsUnconfirmed(retained.snapshot);
    setOffer(retained ? { status: 'available', snapshot: retained.snapshot } : { status: 'none' });
  }

  /** Runs after the first load, and after one that finds damage. Never rejects. */
  const checkSnapshots = () =>
    runInQueue(async () => {
      await retainIfRecordsLost();
      await offerRetainedSnapshot();
    }).catch((error: unknown) => {
      reportError(error);
      if (store.getState().snapshotOffer.status === 'checking') setOffer({ status: 'none' });
    });

  /** Withdraws the offer after a restore and renews it after an undo. The file stays until a check. */
  function refreshSnapshotOffer(): void {
    const state = store.getState();
    if (!retained || isStorageEmpty(state)) return;
    const { snapshot } = retained;
    const offer: SnapshotOffer = hasLostChanges(state, snapshot.backup)
      ? { status: 'available', snapshot }
      : { status: 'none' };
    if (offer.status !== state.snapshotOffer.status) setOffer(offer);
  }

  /** False where the last session ended before it had written its changes. */
  async function isLatestUpToDate(): Promise<boolean> {
    const [file] = await directory.listFiles('latest');
    const state = store.getState();
    return (
      file?.recordCount === countRecords(state) &&
      !hasChangesAfter(state, toTimestamp(file.createdAtMs))
    );
  }

  /** Never rejects: no save or restore depends on the snapshot. */
  const saveSnapshot = ({ onlyIfOutdated = false } = {}) =>
    runInQueue(async () => {
      await retainIfRecordsLost();
      if (isStorageEmpty(store.getState())) return;
      if (!onlyIfOutdated || !(await isLatestUpToDate())) await directory.replaceLatest();
    }).catch(reportError);

  const runDeletion = (deleteFiles: () => Promise<void>) =>
    deleteFiles().catch((error: unknown) => {
      throw new ActionError('writeFailed', error);
    });

  const discardOfferedSnapshot = () =>
    runInQueue(() =>
      runDeletion(async () => {
        if (retained) await directory.deleteFiles([retained.file]);
        await offerRetainedSnapshot();
      }),
    );

  /** Snapshots go first and none is written in between, so a kill cannot offer deleted records. */
  const deleteSnapshotsThen = (deleteRecords: () => Promise<void>) =>
    runInQueue(async () => {
      await runDeletion(async () =>
        directory.deleteFiles(await directory.listFiles('partial', 'latest', 'retained')),
      );
      retained = null;
      await deleteRecords();
      setOffer({ status: 'none' });
    });

  return {
    checkSnapshots,
    refreshSnapshotOffer,
    saveSnapshot,
    discardOfferedSnapshot,
    deleteSnapshotsThen,
  };
}
