import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_UNIT_LENGTH } from '../../constants/limits';
import { getLogDate } from '../logs/logTimeZone';
import type { FractionListener } from '../records/mapInChunks';
import { toTimestamp } from '../time/localTime';
import { type ImportRow, type MeasurementRow, type NoteRow, omitRow } from './importRow';
import { createRowIdGenerator, findNewRecords } from './matching/findNewRecords';
import { findLongText } from './matching/importedLog';
import { type MatchChoices, type PlanContext, planEntries } from './matching/planEntries';
import type { ImportFile } from './readImportFile';
import { readTables, type TableChoices } from './table/readTables';
import { toNameKey } from './vocabulary';

/** The share of the progress that reading the tables takes. */
const READING_FRACTION = 0.7;

export type ImportChoices = TableChoices & MatchChoices;

export const NO_IMPORT_CHOICES: ImportChoices = {
  columnRoles: [],
  dateOrder: null,
  compounds: new Map(),
  sites: new Map(),
};

const getMeasurementKey = ({
  presetKey,
  name,
  comparator,
  value,
  unit,
}: MeasurementRow['fields']) =>
  [presetKey ?? toNameKey(name), comparator, value, unit.toLowerCase()].join(' ');

const getNoteKey = ({ kind, text }: NoteRow['fields']) => `${kind} ${toNameKey(text)}`;

function omitLongText(row: ImportRow): ImportRow {
  const longText =
    (row.type === 'note' && findLongText([row.fields.text, MAX_NOTE_LENGTH])) ||
    (row.type === 'measurement' &&
      findLongText([row.fields.name, MAX_NAME_LENGTH], [row.fields.unit, MAX_UNIT_LENGTH]));
  return longText ? omitRow(row.position, 'tooLong', longText) : row;
}

/** The measurements and notes that `rows` add. */
function planObservations(rows: ImportRow[], { local, nowMs, timeZone }: PlanContext) {
  const generateRowId = createRowIdGenerator(timeZone);
  const timestamps = { createdAt: toTimestamp(nowMs), updatedAt: toTimestamp(nowMs) };
  const toRecord = <Row extends MeasurementRow | NoteRow>({ time, fields }: Row, key: string) => ({
    id: generateRowId(time, key),
    ...(fields as Row['fields']),
    ...time,
    ...timestamps,
  });
  const fileMeasurements = rows.flatMap((row) =>
    row.type === 'measurement' ? toRecord(row, getMeasurementKey(row.fields)) : [],
  );
  const fileNotes = rows.flatMap((row) =>
    row.type === 'note' ? toRecord(row, getNoteKey(row.fields)) : [],
  );
  const measurements = findNewRecords(
    fileMeasurements,
    local.measurements,
    getMeasurementKey,
    timeZone,
  );
  const notes = findNewRecords(fileNotes, local.notes, getNoteKey, timeZone);
  const presentCount =
    fileMeasurements.length + fileNotes.length - measurements.length - notes.length;
  return { measurements, notes, presentCount };
}

function findPeriod(rows: ImportRow[], timeZone: string) {
  const times = rows.flatMap((row) => (row.type === 'omitted' ? [] : row.time));
  const [first, last] = [minBy(times, 'takenAt'), maxBy(times, 'takenAt')];
  if (!first || !last) return null;
  return { firstDate: getLogDate(first, timeZone), lastDate: getLogDate(last, timeZone) };
}

/** What importing `file` with `choices` would add and leave out. It stores nothing. */
export async function planImport(
  file: ImportFile,
  choices: ImportChoices,
  context: PlanContext,
  onProgress?: FractionListener,
) {
  const { columns, dateOrderQuestion, ...read } = await readTables(
    file.tables,
    choices,
    context,
    (fraction) => onProgress?.(fraction * READING_FRACTION),
  );
  const rows = read.rows.concat(file.rows).map(omitLongText);
  const { compounds, sites, logs, ...entries } = await planEntries(
    rows.filter((row) => row.type === 'injection'),
    choices,
    context,
    (fraction) => onProgress?.(READING_FRACTION + fraction * (1 - READING_FRACTION)),
  );
  const { measurements, notes, presentCount } = planObservations(rows, context);
  const omittedRows = rows.filter((row) => row.type === 'omitted').concat(entries.omittedRows);

  return {
    /** The phone's records that the plan was made against. */
    local: context.local,
    records: { compounds, sites, logs, measurements, notes },
    presentCount: entries.presentCount + presentCount,
    omittedRows: sortBy(omittedRows, ['position.sheetName', 'position.rowNumber']),
    period: findPeriod(rows, context.timeZone),
    columns,
    dateOrderQuestion,
    compoundMatches: entries.compoundMatches,
    siteMatches: entries.siteMatches,
    /** The timing that the file has for a routine, by compound id. */
    timingDrafts: new Map(
      file.scheduleOffers.map(({ compoundName, draft }) => [
        entries.routinesByKey.get(toNameKey(compoundName))?.id,
        draft,
      ]),
    ),
  };
}

export type ImportPlan = Awaited<ReturnType<typeof planImport>>;
