import { strFromU8, unzipSync, zipSync } from 'fflate';
import readWorkbookSheets from 'read-excel-file/universal';

import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UNPACKED_BYTES } from '../../../constants/limits';
import { toTimestamp } from '../../time/localTime';
import { ImportError } from '../importError';
import { HEADER_SEARCH_ROW_COUNT } from '../table/findTables';
import type { Sheet } from '../table/tableTypes';

const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
/** The opening tag of a cell that has content, with its column letters and row number. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
/** The library fills the rectangle up to the last row and column with empty cells. */
const MAX_CELL_COUNT = 10_000_000;
/** A cell with only a time lies on the first day of the 1900 or the 1904 date system. */
const FIRST_REAL_DATE = '1905';
/** As many as a spreadsheet shows. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const toColumnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function assertSheetSize(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, toColumnNumber(letters));
  }
  if (rowCount > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
    throw new ImportError('tooManyRows');
  }
  if (rowCount * columnCount > MAX_CELL_COUNT) throw new ImportError('tooManyCells');
}

function assertUnpackedSize(bytes: Uint8Array): void {
  let sizeBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      sizeBytes += originalSize;
      return false;
    },
  });
  if (sizeBytes > MAX_IMPORT_UNPACKED_BYTES) throw new ImportError('tooLargeUnpacked');
}

/** The library inflates an entry over 512 KB in a `Worker`, which Hermes lacks. */
function repackUncompressed(bytes: Uint8Array): Uint8Array {
  const entries = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  for (const [path, entry] of Object.entries(entries)) {
    if (SHEET_PATH_PATTERN.test(path)) assertSheetSize(strFromU8(entry));
  }
  return zipSync(entries, { level: 0 });
}

/** The library gives the wall-clock time of a date cell as UTC, up to 1 ms early. */
function formatDateCell(date: Date): string {
  const text = toTimestamp(Math.round(date.getTime() / 1000) * 1000).slice(0, 19);
  if (text < FIRST_REAL_DATE) return text.slice(11);
  return text.replace('T', ' ');
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#' : formatDateCell(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedSize(bytes);
    const sheets = await readWorkbookSheets(repackUncompressed(bytes));
    const filledSheets = sheets.filter(({ data }) => data.length > 0);
    return filledSheets.map(({ sheet, data }) => ({
      name: filledSheets.length > 1 ? sheet : null,
      rows: data.map((cells) => cells.map(formatCell)),
      separator: '.',
    }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('notXlsx');
  }
}
