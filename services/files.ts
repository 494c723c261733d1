import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
};

/** The `text` of a PDF is the HTML that it is printed from. */
export type FileContent = { baseName: string; type: 'csv' | 'json' | 'txt' | 'pdf'; text: string };

/** `share` opens the share sheet, and resolves alike whether the user saved the file or cancelled. */
export type CachedFile = { share(): Promise<void> };

export interface FileService {
  /** The file stays in the cache directory until `deleteExportedFiles`. */
  writeFile(content: FileContent): Promise<CachedFile>;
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

async function printPdf(html: string): Promise<File> {
  const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
  return new File(uri);
}

export function createDeviceFiles(): FileService {
  return {
    async writeFile({ baseName, type, text }) {
      const printedFile = type === 'pdf' ? await printPdf(text) : null;
      const file = new File(createExportDirectory(), `${baseName}.${type}`);
      if (printedFile) await printedFile.move(file, { overwrite: true });
      // Written as bytes, so that no native string conversion can drop a leading BOM.
      else file.write(new TextEncoder().encode(text));
      return { share: () => shareAsync(file.uri, SHARE_OPTIONS_BY_TYPE[type]) };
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
      return { name, sizeBytes: size, readText: () => file.text(), readBytes: () => file.bytes() };
    },

    async deleteExportedFiles() {
      for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
