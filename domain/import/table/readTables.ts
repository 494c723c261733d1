import uniqBy from 'lodash/uniqBy';

import { getLogDate } from '../../logs/logTimeZone';
import { type FractionListener, mapInChunks } from '../../records/mapInChunks';
import { type DateCell, type DateOrder, parseDateCell, parseTimeCell } from '../cells/dateCell';
import { findDateOrder } from '../cells/dateOrder';
import { resolveRowTime, toUnknownTime } from '../cells/rowTime';
import { type ImportContext, omitRow } from '../importRow';
import type { Vocabulary } from '../vocabulary';
import type { ColumnRole } from './columnRoles';
import { applyChosenRoles } from './matchColumns';
import { readInjections } from './readInjections';
import { readObservations } from './readObservations';
import { createRowCells, joinNote } from './rowCells';
import type { Table, TableRow } from './tableTypes';

export type TableChoices = {
  /** By column id, in the order of choosing. */
  columnRoles: [string, ColumnRole][];
  dateOrder: DateOrder | null;
};

type DatedRow = { table: Table; row: TableRow; text: string; cell: DateCell | null };

function readRow({ table, row, text, cell }: DatedRow, order: DateOrder, context: ImportContext) {
  const { vocabulary } = context;
  const position = { sheetName: table.sheetName, rowNumber: row.rowNumber };
  if (row.cells.slice(table.cellCount).some(Boolean)) return omitRow(position, 'extraCells');

  const cells = createRowCells(row, table.columns);
  const timeOfDayMs = parseTimeCell(cells.getText('time'));
  const zone = cells.getText('timeZone');
  const time = resolveRowTime({ position, text, cell, zone, order, timeOfDayMs }, context);
  if ('reason' in time) return time;

  const injections = readInjections(cells, { position, time }, table, vocabulary);
  const hasInjections = injections.length > 0;
  // The time and the note of a row belong to its injection, and say nothing of a weighing.
  const moment = { nowMs: context.nowMs, timeZone: time.timeZone ?? context.timeZone };
  const observationTime = hasInjections
    ? toUnknownTime(getLogDate(time, moment.timeZone), moment)
    : time;
  const noteText = hasInjections ? '' : joinNote(cells);
  const base = { position, time: observationTime };
  const rows = injections.concat(readObservations(cells, base, { table, noteText }, vocabulary));
  return rows.length > 0 ? rows : omitRow(position, 'noAmount');
}

function parseRowDate(table: Table, row: TableRow, vocabulary: Vocabulary): DatedRow {
  const text = row.cells[table.columns.find(({ role }) => role === 'date')?.index ?? -1] ?? '';
  return { table, row, text, cell: parseDateCell(text, vocabulary) };
}

/** `rows` is empty while `dateOrderQuestion` awaits its answer in `choices`. */
export async function readTables(
  detectedTables: Table[],
  choices: TableChoices,
  context: ImportContext,
  onProgress?: FractionListener,
) {
  const tables = detectedTables.map((table) => applyChosenRoles(table, choices.columnRoles));
  const datedRows = await mapInChunks(
    tables.flatMap((table) => table.rows.map((row) => ({ table, row }))),
    ({ table, row }) => parseRowDate(table, row, context.vocabulary),
    (fraction) => onProgress?.(fraction / 2),
  );
  const finding = findDateOrder(datedRows);
  const order = typeof finding === 'string' ? finding : choices.dateOrder;
  const rowGroups = order
    ? await mapInChunks(
        datedRows,
        (row) => readRow(row, order, context),
        (fraction) => onProgress?.((1 + fraction) / 2),
      )
    : [];
  return {
    rows: rowGroups.flat(),
    columns: uniqBy(
      tables.flatMap(({ columns }) => columns),
      'id',
    ),
    dateOrderQuestion: typeof finding === 'string' ? null : finding,
  };
}
