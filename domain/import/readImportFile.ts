import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import { removeCodeFence } from '../input/codeFence';
import type { FractionListener } from '../records/mapInChunks';
import { assertRowCount, ImportError } from './importError';
import { type ImportContext, type ImportRow, omitRow, type ScheduleOffer } from './importRow';
import { readCsv, verifySeparator } from './readers/csvReader';
import { MedTimerBackupSchema, readMedTimerBackup } from './readers/medTimerReader';
import { readMonaBackup } from './readers/monaReader';
import { MonaBackupSchema } from './readers/monaSchemas';
import { readWorkbook } from './readers/workbookReader';
import { findTables } from './table/findTables';
import type { Sheet, Table } from './table/tableTypes';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** An `.xls` file, or a workbook with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** A plain or an encrypted backup, also one that is cut off. */
const BACKUP_PATTERN = /"format"\s*:\s*"pinwheel-/;
/** An object, or an array of objects or arrays. A CSV title may start with a bracket too. */
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{[\]])/;

/** `tables` become rows once their columns and date order are known. */
export type ImportFile = {
  format: 'spreadsheet' | 'mona' | 'medTimer';
  tables: Table[];
  rows: ImportRow[];
  scheduleOffers: ScheduleOffer[];
};

const startsWith = (bytes: Uint8Array, signature: number[]): boolean =>
  signature.every((byte, index) => bytes[index] === byte);

function toSpreadsheetFile(sheets: Sheet[], { vocabulary }: ImportContext): ImportFile {
  const results = sheets.map((sheet) => ({ sheet, sheetTables: findTables(sheet, vocabulary) }));
  const tables = results.flatMap(({ sheetTables }) => sheetTables);
  if (tables.length === 0) throw new ImportError('noTable');
  const rowCount = sumBy(tables, ({ rows }) => rows.length);
  assertRowCount(rowCount);
  if (rowCount === 0) throw new ImportError('noRows');
  const rows = results
    .filter(({ sheetTables }) => sheetTables.length === 0)
    .map(({ sheet }) => omitRow({ sheetName: sheet.name, rowNumber: 1 }, 'noTable'));
  return { format: 'spreadsheet', tables, rows, scheduleOffers: [] };
}

async function readJson(text: string, context: ImportContext, onProgress?: FractionListener) {
  if (BACKUP_PATTERN.test(text)) throw new ImportError('isBackup');
  const value: unknown = attempt(JSON.parse, text);
  if (isError(value)) throw new ImportError('invalidJson');

  const mona = v.safeParse(MonaBackupSchema, value);
  if (mona.success) {
    return { format: 'mona', ...(await readMonaBackup(mona.output, context, onProgress)) } as const;
  }
  if (!v.is(MedTimerBackupSchema, value)) throw new ImportError('unknownJson');
  const rows = await readMedTimerBackup(value, context, onProgress);
  return { format: 'medTimer' as const, rows, scheduleOffers: [] };
}

/** Tells the format by the content, not the name. Rejects with an `ImportError`. */
export async function readImportFile(
  bytes: Uint8Array,
  context: ImportContext,
  onProgress?: FractionListener,
): Promise<ImportFile> {
  if (startsWith(bytes, ZIP_SIGNATURE))
    return toSpreadsheetFile(await readWorkbook(bytes), context);
  if (startsWith(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportError('notXlsx');

  // Expo's `TextDecoder` knows no other encoding.
  const fileText = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (typeof fileText !== 'string') throw new ImportError('notUtf8');
  const text = removeCodeFence(fileText);
  if (text.trim() === '') throw new ImportError('empty');
  if (!JSON_START_PATTERN.test(text)) {
    const file = toSpreadsheetFile([readCsv(text, context.vocabulary)], context);
    return { ...file, tables: file.tables.map(verifySeparator) };
  }
  const contents = await readJson(text, context, onProgress);
  if (contents.rows.length === 0) throw new ImportError('noRows');
  return { ...contents, tables: [] };
}
