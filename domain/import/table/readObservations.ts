import type { Note } from '../../../types/note';
import { parseMeasurementCell } from '../cells/measurementCell';
import { type ImportRow, type NoteRow, toMeasurementRow } from '../importRow';
import { toNameKey, type Vocabulary } from '../vocabulary';
import { parseHeader } from './header';
import type { FilledCell, RowCells } from './rowCells';
import type { Table } from './tableTypes';

const MAX_MILD_RATING = 3;
const MAX_MODERATE_RATING = 6;
const MAX_RATING = 10;

type NoteFields = NoteRow['fields'];

function toSeverity(rating: number): Note['severity'] {
  if (rating <= MAX_MILD_RATING) return 'mild';
  return rating <= MAX_MODERATE_RATING ? 'moderate' : 'severe';
}

/** A cell is the side effect's name, or a rating from 1 to 10 of the one in the header. */
function readSideEffect({ text, column }: FilledCell, vocabulary: Vocabulary): NoteFields | [] {
  const rating = Number(text);
  if (rating === 0 || vocabulary.notTakenTerms.has(toNameKey(text))) return [];
  const isRating = Number.isInteger(rating) && rating > 0 && rating <= MAX_RATING;
  return {
    kind: 'sideEffect',
    text: isRating ? `${column.label} (${rating}/${MAX_RATING})` : text,
    severity: isRating ? toSeverity(rating) : null,
  };
}

function listNotes(
  { getText, listCells }: RowCells,
  noteText: string,
  vocabulary: Vocabulary,
): NoteFields[] {
  const kind = vocabulary.noteKinds.get(toNameKey(getText('noteKind'))) ?? 'text';
  const severity = vocabulary.severities.get(toNameKey(getText('severity'))) ?? null;
  const texts = [noteText, ...listCells('dayNote').map(({ text }) => text)].filter(Boolean);
  return [
    ...texts.map((text) => ({ kind, text, severity })),
    ...listCells('sideEffect').flatMap((cell) => readSideEffect(cell, vocabulary)),
  ];
}

/** A value is named by the header of its column, or by another cell of its row. */
function listValues(
  { getText, listCells }: RowCells,
  { isOwnExport }: Table,
  vocabulary: Vocabulary,
) {
  const namedValues = listCells('measurementValue').map(({ text, column }) => {
    const nameText = getText('measurementName') || column.name;
    const { name, unit } = isOwnExport
      ? { name: nameText, unit: '' }
      : parseHeader(nameText, vocabulary);
    return { text, column: { name, unit: getText('unit') || unit || column.unit } };
  });
  return [...listCells('measurement'), ...namedValues];
}

/** The measurements and notes of a row. `noteText` is the part of its note that stands alone. */
export function readObservations(
  cells: RowCells,
  base: Pick<NoteRow, 'position' | 'time'>,
  { table, noteText }: { table: Table; noteText: string },
  vocabulary: Vocabulary,
): ImportRow[] {
  const measurements = listValues(cells, table, vocabulary).map(({ text, column }): ImportRow => {
    const fields = parseMeasurementCell(text, column, table.separator, vocabulary);
    return toMeasurementRow(base, fields, text);
  });
  const notes = listNotes(cells, noteText, vocabulary);
  return measurements.concat(notes.map((fields) => ({ type: 'note', ...base, fields })));
}
