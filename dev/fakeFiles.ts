import type { FileService, PickedFile, TextFileType } from '../services/files';

/** The `text` of a PDF is the HTML that it would be printed from. */
export type SharedFile = { baseName: string; type: TextFileType | 'pdf'; text: string };

/** The other end of the share sheet and of the file picker. */
export type FileTransport = {
  sendFile(file: SharedFile): void;
  pickFile(): Promise<PickedFile | null>;
};

const NULL_TRANSPORT: FileTransport = { sendFile: () => {}, pickFile: async () => null };

export interface FakeFiles extends FileService {
  /** Every shared file, oldest first. */
  readonly sharedFiles: SharedFile[];
  /** The shared files that `deleteExportedFiles` has not removed yet. */
  getCachedFiles(): SharedFile[];
  /** Answers the next `pickFile` call. `sizeBytes` defaults to the size of `text`. */
  setNextPickedFile(file: { name: string; text: string; sizeBytes?: number }): void;
  /** While true, a share never settles, as when the user leaves its sheet open. */
  setShareSheetKeptOpen(isKeptOpen: boolean): void;
  /** While true, sharing and picking reject. */
  setFailing(isFailing: boolean): void;
}

export function createFakeFiles(transport = NULL_TRANSPORT): FakeFiles {
  const sharedFiles: SharedFile[] = [];
  let deletedFileCount = 0;
  let nextPickedFile: PickedFile | null = null;
  let shouldFail = false;
  let isShareSheetKeptOpen = false;

  async function shareFile(file: SharedFile): Promise<void> {
    if (shouldFail) throw new Error(`Simulated failure to share "${file.baseName}"`);
    sharedFiles.push(file);
    transport.sendFile(file);
    if (isShareSheetKeptOpen) await new Promise(() => {});
  }

  return {
    shareTextFile: shareFile,
    sharePdf: ({ baseName, html }) => shareFile({ baseName, type: 'pdf', text: html }),
    async pickFile() {
      if (shouldFail) throw new Error('Simulated failure to pick a file');
      const pickedFile = nextPickedFile;
      nextPickedFile = null;
      return pickedFile ?? transport.pickFile();
    },
    async deleteExportedFiles() {
      deletedFileCount = sharedFiles.length;
    },

    sharedFiles,
    getCachedFiles: () => sharedFiles.slice(deletedFileCount),
    setNextPickedFile({ name, text, sizeBytes = new TextEncoder().encode(text).length }) {
      nextPickedFile = { name, sizeBytes, readText: async () => text };
    },
    setShareSheetKeptOpen(isKeptOpen) {
      isShareSheetKeptOpen = isKeptOpen;
    },
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
  };
}
