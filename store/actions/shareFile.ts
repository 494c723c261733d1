import type { FileContent } from '../../services/files';
import { ActionError } from '../actionError';
import type { AppState, AppStateStore } from '../appState';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';

function waitUntil(store: AppStateStore, predicate: (state: AppState) => boolean): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Writes the result of `createContent` to a file and opens the share sheet. Resolves to false, and
 * leaves no file, if Delete all data runs before the sheet opens.
 */
export async function shareFile(
  { store, deletions, services: { files } }: StoreContext,
  { runWithSystemUi }: LockActions,
  createContent: () => Promise<FileContent>,
): Promise<boolean> {
  const initialDeletionCount = deletions.count;
  try {
    const file = await files.writeFile(await createContent());
    // A sheet over the lock screen would give the file to whoever holds the phone.
    await waitUntil(store, ({ isForeground, isLocked }) => isForeground && !isLocked);
    const isCancelled = deletions.count !== initialDeletionCount;
    await (isCancelled ? files.deleteExportedFiles() : runWithSystemUi(file.share));
    return !isCancelled;
  } catch (error) {
    throw new ActionError('shareFailed', error);
  }
}
