import memoize from 'lodash/memoize';
import { unparse } from 'papaparse';

import type { RecordTime } from '../../types/recordTime';
import { type DecimalSeparator, formatDecimal } from '../input/decimal';
import { getLogDate, getLogTimeZone } from '../logs/logTimeZone';
import { getUtcOffsetMs, toTimestamp } from '../time/localTime';
import { type FractionListener, mapInChunks } from '../records/mapInChunks';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/**
 * Papa Parse's own pattern misses multi-line cells and leading white space. Spreadsheets in East
 * Asian locales also run the full-width signs.
 */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
/** Spreadsheets may also split an unquoted cell at these, and run the rest as a formula. */
const OTHER_DELIMITER_PATTERN = /[,;\t]/;

/** Removes the apostrophe with which `serializeCsv` keeps a cell from running as a formula. */
export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;

export type CsvCell = string | number | null;
type CsvColumn<Item> = { header: string; getCell(item: Item): CsvCell };

/** A spreadsheet that uses the decimal comma expects semicolons, and reads `3.5` as a date. */
const serializeRow = (row: CsvCell[], separator: DecimalSeparator): string =>
  unparse([row.map((cell) => (typeof cell === 'number' ? formatDecimal(cell, separator) : cell))], {
    delimiter: separator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell) => OTHER_DELIMITER_PATTERN.test(String(cell)),
    newline: LINE_BREAK,
  }) + LINE_BREAK;

/** The byte order mark makes Excel read the file as UTF-8. */
export async function serializeCsv<Item>(
  columns: CsvColumn<Item>[],
  items: readonly Item[],
  separator: DecimalSeparator,
  onProgress?: FractionListener,
): Promise<string> {
  const serializeItem = (item: Item) =>
    serializeRow(
      columns.map((column) => column.getCell(item)),
      separator,
    );
  const lines = await mapInChunks(items, serializeItem, onProgress);
  const headerLine = serializeRow(
    columns.map(({ header }) => header),
    separator,
  );
  return BYTE_ORDER_MARK + headerLine + lines.join('');
}

const formatOffset = memoize(
  (offsetMs: number) => (offsetMs < 0 ? '-' : '+') + toTimestamp(Math.abs(offsetMs)).slice(11, 16),
);

/** `2027-01-04T08:00:00+01:00` */
export function toOffsetTimestamp(timestamp: string, timeZone: string): string {
  const instantMs = Date.parse(timestamp);
  const offsetMs = getUtcOffsetMs(instantMs, timeZone);
  return toTimestamp(instantMs + offsetMs).slice(0, 19) + formatOffset(offsetMs);
}

/** In the record's own zone. Only the date where the time is unknown. */
export const toRecordTimeCell = (record: RecordTime, displayTimeZone: string): string =>
  record.isTimeKnown
    ? toOffsetTimestamp(record.takenAt, getLogTimeZone(record, displayTimeZone))
    : getLogDate(record, displayTimeZone);
