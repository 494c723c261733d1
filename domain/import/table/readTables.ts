import uniqBy from 'lodash/uniqBy';

import type { Note } from '../../../types/note';
import type { RecordTime } from '../../../types/recordTime';
import { getLogDate } from '../../logs/logTimeZone';
import { type FractionListener, mapInChunks } from '../../records/mapInChunks';
import { type DateCell, type DateOrder, parseDateCell, parseTimeCell } from '../cells/dateCell';
import { findDateOrder } from '../cells/dateOrder';
import { parseMeasurementCell } from '../cells/measurementCell';
import { resolveRowTime, toUnknownTime } from '../cells/rowTime';
import {
  type ImportContext,
  type ImportRow,
  type NoteRow,
  omitRow,
  type RowPosition,
} from '../importRow';
import { toNameKey, type Vocabulary } from '../vocabulary';
import type { ColumnRole } from './columnRoles';
import { applyChosenRoles } from './matchColumns';
import { readInjections } from './readInjections';
import { createRowCells, type FilledCell, joinNote, type RowCells } from './rowCells';
import type { Table, TableRow } from './tableTypes';

const MAX_RATING = 10;

export type TableChoices = {
  /** By column id, in the order of choosing. */
  columnRoles: [string, ColumnRole][];
  dateOrder: DateOrder | null;
};

type DatedRow = { table: Table; row: TableRow; text: string; cell: DateCell | null };

const toSeverity = (rating: number): Note['severity'] =>
  rating <= 3 ? 'mild' : rating <= 6 ? 'moderate' : 'severe';

/** A cell is the side effect's name, or a rating from 1 to 10 of the one in the header. */
function readSideEffect(
  { text, column }: FilledCell,
  vocabulary: Vocabulary,
): NoteRow['fields'] | [] {
  const rating = Number(text);
  if (rating === 0 || vocabulary.notTakenTerms.has(toNameKey(text))) return [];
  return Number.isInteger(rating) && rating > 0 && rating <= MAX_RATING
    ? {
        kind: 'sideEffect',
        text: `${column.label} (${rating}/${MAX_RATING})`,
        severity: toSeverity(rating),
      }
    : { kind: 'sideEffect', text, severity: null };
}

/** The measurements and notes of a row. */
function readObservations(
  cells: RowCells,
  base: { position: RowPosition; time: RecordTime },
  { table, noteText }: { table: Table; noteText: string },
  vocabulary: Vocabulary,
): ImportRow[] {
  const measurements = cells.listCells('measurement').map(({ text, column }): ImportRow => {
    const fields = parseMeasurementCell(text, column, table.separator, vocabulary);
    return fields
      ? { type: 'measurement', ...base, fields }
      : omitRow(base.position, 'notANumber', text);
  });
  const texts = [noteText, ...cells.listCells('dayNote').map(({ text }) => text)].filter(Boolean);
  const noteFields = [
    ...texts.map((text): NoteRow['fields'] => ({ kind: 'text', text, severity: null })),
    ...cells.listCells('sideEffect').flatMap((cell) => readSideEffect(cell, vocabulary)),
  ];
  return measurements.concat(noteFields.map((fields) => ({ type: 'note', ...base, fields })));
}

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
