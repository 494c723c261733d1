export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

export type TextFileType = 'csv' | 'json' | 'txt';

/** The share methods resolve alike whether the user saved the file or cancelled. */
export interface FileService {
  shareTextFile(file: { baseName: string; type: TextFileType; text: string }): Promise<void>;
  sharePdf(file: { baseName: string; html: string }): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteExportedFiles(): Promise<void>;
}
