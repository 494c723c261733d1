import type { FileService, PickedFile } from '../../services/files';
import type { LockActions } from './lockActions';

/** `lastFile` hands a file that was chosen for a restore to the import, or the reverse. */
export type FileSource = 'picker' | 'lastFile';

export function createFilePicker(files: FileService, lockActions: LockActions) {
  let lastFile: PickedFile | null = null;

  /** Resolves to null when the user cancels. */
  return async function pickFile(source: FileSource): Promise<PickedFile | null> {
    if (source === 'lastFile') return lastFile;
    // A picker that fails must not leave an earlier file to be handed over.
    lastFile = null;
    lastFile = await lockActions.runWithSystemUi(() => files.pickFile());
    return lastFile;
  };
}

export type PickFile = ReturnType<typeof createFilePicker>;
