import type { FileContent, FileService, PickedFile } from '../services/files';

/** The other end of the share sheet and of the file picker. */
export type FileTransport = {
  sendFile(file: FileContent): void;
  pickFile(): Promise<PickedFile | null>;
};

const NULL_TRANSPORT: FileTransport = { sendFile: () => {}, pickFile: async () => null };

export interface FakeFiles extends FileService {
  /** Every shared file, oldest first. */
  readonly sharedFiles: FileContent[];
  /** The written files that `deleteExportedFiles` has not removed yet. */
  getCachedFiles(): FileContent[];
  /** Answers the next `pickFile` call. `bytes` default to those of `text`, and `sizeBytes` to their count. */
  setNextPickedFile(file: {
    name: string;
    text?: string;
    bytes?: Uint8Array;
    sizeBytes?: number;
  }): void;
  /** While true, a share never settles, as when the user leaves its sheet open. */
  setShareSheetKeptOpen(isKeptOpen: boolean): void;
  /** While true, sharing and picking reject. */
  setFailing(isFailing: boolean): void;
}

export function createFakeFiles(transport = NULL_TRANSPORT): FakeFiles {
  const sharedFiles: FileContent[] = [];
  let cachedFiles: FileContent[] = [];
  let nextPickedFile: PickedFile | null = null;
  let shouldFail = false;
  let isShareSheetKeptOpen = false;

  async function shareFile(file: FileContent): Promise<void> {
    if (shouldFail) throw new Error(`Simulated failure to share "${file.baseName}"`);
    sharedFiles.push(file);
    transport.sendFile(file);
    if (isShareSheetKeptOpen) await new Promise(() => {});
  }

  return {
    async writeFile(file) {
      cachedFiles.push(file);
      return { share: () => shareFile(file) };
    },
    async pickFile() {
      if (shouldFail) throw new Error('Simulated failure to pick a file');
      const pickedFile = nextPickedFile;
      nextPickedFile = null;
      return pickedFile ?? transport.pickFile();
    },
    async deleteExportedFiles() {
      cachedFiles = [];
    },

    sharedFiles,
    getCachedFiles: () => cachedFiles,
    setNextPickedFile({
      name,
      text,
      bytes = new TextEncoder().encode(text),
      sizeBytes = bytes.length,
    }) {
      nextPickedFile = {
        name,
        sizeBytes,
        readText: async () => text ?? new TextDecoder().decode(bytes),
        readBytes: async () => bytes,
      };
    },
    setShareSheetKeptOpen(isKeptOpen) {
      isShareSheetKeptOpen = isKeptOpen;
    },
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
  };
}
