import {
  countRecords,
  needsSnapshot,
  parseSnapshot,
  serializeSnapshot,
} from '../../domain/backup/snapshot';
import {
  getSnapshotFileName,
  parseSnapshotFileNames,
  type SnapshotFile,
} from '../../domain/backup/snapshotFile';
import { yieldToUi } from '../../domain/records/mapInChunks';
import type { StoreContext } from '../storeContext';

/** The file operations on snapshots. The caller runs one at a time. */
export function createSnapshotDirectory({ store, services, getCurrentState }: StoreContext) {
  const { snapshotFiles } = services;

  /** Newest first. */
  async function listFiles(...statuses: SnapshotFile['status'][]): Promise<SnapshotFile[]> {
    const files = parseSnapshotFileNames(await snapshotFiles.listNames());
    return files.filter(({ status }) => statuses.includes(status));
  }

  async function deleteFiles(files: SnapshotFile[]): Promise<void> {
    for (const file of files) await snapshotFiles.deleteFile(getSnapshotFileName(file));
  }

  const setStatus = (file: SnapshotFile, status: SnapshotFile['status']) =>
    snapshotFiles.renameFile(getSnapshotFileName(file), getSnapshotFileName({ ...file, status }));

  /** Null where the file cannot be read or is damaged. */
  async function readSnapshot(file: SnapshotFile) {
    const text = await snapshotFiles.readText(getSnapshotFileName(file)).catch(() => '');
    return parseSnapshot(text, store.getState().displayTimeZone);
  }

  async function writeSnapshot(): Promise<void> {
    const [newestFile] = await listFiles('latest', 'retained');
    const state = getCurrentState();
    const file: SnapshotFile = {
      sequenceNumber: (newestFile?.sequenceNumber ?? 0) + 1,
      createdAtMs: state.nowMs,
      recordCount: countRecords(state),
      status: 'partial',
    };
    const name = getSnapshotFileName(file);
    await snapshotFiles.createFile(name);
    let partCount = 0;
    for (const part of serializeSnapshot(state, state.nowMs)) {
      // Android runs no timer in the background, where there is no frame to wait for either.
      if (partCount++ > 0 && store.getState().isForeground) await yieldToUi();
      await snapshotFiles.appendText(name, part);
    }
    await setStatus(file, 'latest');
  }

  /** Deletes the previous snapshot only once the new one is complete. */
  async function replaceLatest(): Promise<void> {
    await deleteFiles(await listFiles('partial'));
    const previousFiles = await listFiles('latest');
    if (needsSnapshot(store.getState())) await writeSnapshot();
    await deleteFiles(previousFiles);
  }

  return { listFiles, deleteFiles, setStatus, readSnapshot, replaceLatest };
}
