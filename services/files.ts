import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

export type TextFileType = 'csv' | 'json' | 'txt';

/** The share methods resolve alike whether the user saved the file or cancelled. */
export interface FileService {
  shareTextFile(file: { baseName: string; type: TextFileType; text: string }): Promise<void>;
  sharePdf(file: { baseName: string; html: string }): Promise<void>;
  /** Resolves to null when the user cancels, and rejects when the picker fails. */
  pickFile(): Promise<PickedFile | null>;
  deleteExportedFiles(): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'Exports';
/** The cache directory that expo-print writes to. */
const PRINT_DIRECTORY_NAME = 'Print';
const PICKED_FILE_COPY_NAME = 'picked-file';

/** In points. Only iOS reads these; Android takes its margins from the document's `@page` rule. */
const PDF_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const SHARE_OPTIONS_BY_TYPE = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

function createExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export function createDeviceFiles(): FileService {
  return {
    async shareTextFile({ baseName, type, text }) {
      const file = new File(createExportDirectory(), `${baseName}.${type}`);
      // Written as bytes, so that no native string conversion can drop a leading BOM.
      file.write(new TextEncoder().encode(text));
      await shareAsync(file.uri, SHARE_OPTIONS_BY_TYPE[type]);
    },

    async sharePdf({ baseName, html }) {
      const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
      const file = new File(createExportDirectory(), `${baseName}.pdf`);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, SHARE_OPTIONS_BY_TYPE.pdf);
    },

    async pickFile() {
      // No type filter: mail and cloud apps give a JSON file a variety of MIME types.
      // `File.pickFileAsync` is not used, because it reports every error as a cancel.
      const result = await getDocumentAsync({ copyToCacheDirectory: false });
      if (result.canceled) return null;
      const [{ name, uri }] = result.assets as [DocumentPickerAsset];
      const file = new File(uri);
      const { size } = file;
      // iOS returns a temporary copy, which is moved to where `deleteExportedFiles` finds it.
      // Android returns the user's own file, which must stay where it is.
      if (Platform.OS === 'ios') {
        const copy = new File(createExportDirectory(), PICKED_FILE_COPY_NAME);
        await file.move(copy, { overwrite: true });
      }
      return { name, sizeBytes: size, readText: () => file.text() };
    },

    async deleteExportedFiles() {
      for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
