import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { toAmountUnit } from '../cells/amountCell';
import { isMonthHeading } from '../cells/dateCell';
import { toNameKey, type Vocabulary } from '../vocabulary';
import { countKnownHeaders, isUnit, parseHeader } from './header';
import { isDateText, matchColumns } from './matchColumns';
import type { Column, Sheet, Table, TableRow } from './tableTypes';

/** The header is looked for among this many rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_HEADER_CELL_COUNT = 2;
const MAX_TITLE_DATE_COUNT = 1;

const listFilledCells = ({ cells }: TableRow): string[] => cells.filter(Boolean);

function hasDateHeader({ cells }: TableRow, { columnRoles }: Vocabulary): boolean {
  return cells.some((cell) => !/\d/.test(cell) && columnRoles.get(toNameKey(cell)) === 'date');
}

const isKnownHeader = (row: TableRow, vocabulary: Vocabulary): boolean =>
  countKnownHeaders(row.cells, vocabulary) >= MIN_HEADER_CELL_COUNT;

const hasDate = ({ cells }: TableRow, vocabulary: Vocabulary): boolean =>
  cells.some((cell) => isDateText(cell, vocabulary));

/** The row above the entries with the most known headers, or else the one above the first date. */
function findHeaderRow(rows: TableRow[], vocabulary: Vocabulary): TableRow | undefined {
  const wideRows = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter((row) => listFilledCells(row).length >= MIN_HEADER_CELL_COUNT);
  const isEntry = (row: TableRow) =>
    hasDate(row, vocabulary) && row.cells.filter((cell) => /\d/.test(cell)).length > 1;
  const entryIndex = wideRows.findIndex(isEntry);
  const upperRows = entryIndex < 0 ? wideRows : wideRows.slice(0, entryIndex);
  const titleRows = upperRows.filter((row) => !hasDate(row, vocabulary));
  const bestRow = maxBy(titleRows, ({ cells }) => countKnownHeaders(cells, vocabulary));
  if (bestRow && isKnownHeader(bestRow, vocabulary)) return bestRow;
  return wideRows[wideRows.findIndex((row) => hasDate(row, vocabulary)) - 1];
}

/** The cells of a row that holds only units, such as "mg" below "Dose". */
function findUnitCells(row: TableRow | undefined, vocabulary: Vocabulary): string[] | null {
  const cells = row?.cells.map((cell) => cell.replace(/^[([]|[)\]]$/g, ''));
  const isUnitRow =
    cells?.every((cell) => !/\d/.test(cell)) && cells.some((cell) => isUnit(cell, vocabulary));
  return (isUnitRow && cells) || null;
}

function createColumns(
  labels: string[],
  units: string[],
  rows: TableRow[],
  vocabulary: Vocabulary,
) {
  const keys = labels.map(toNameKey);
  return labels.flatMap((label, index): Column | [] => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    if (!label && !example) return [];
    const { name, unit } = parseHeader(label, vocabulary);
    const key = toNameKey(label);
    return {
      id: label && keys.indexOf(key) === index ? key : `${key}#${index}`,
      index,
      label,
      name,
      unit: unit || toAmountUnit(units[index] ?? '', vocabulary),
      example,
      role: 'ignored',
    };
  });
}

/** Null where `filledRows` have no column of dates. */
function createTable(filledRows: TableRow[], sheet: Sheet, vocabulary: Vocabulary): Table | null {
  const headerRow = findHeaderRow(filledRows, vocabulary);
  const lowerRows = filledRows.slice(headerRow ? filledRows.indexOf(headerRow) + 1 : 0);
  const unitCells = headerRow ? findUnitCells(lowerRows[0], vocabulary) : null;

  function isHeading(row: TableRow): boolean {
    const [first = '', second] = listFilledCells(row);
    return !second && isMonthHeading(first, vocabulary);
  }
  const rows = lowerRows.slice(unitCells ? 1 : 0).filter((row) => !isHeading(row));
  const cellCount = (headerRow ?? maxBy(rows, 'cells.length'))?.cells.length ?? 0;
  const labels = range(cellCount).map((index) => headerRow?.cells[index] ?? '');
  const table = matchColumns(
    {
      sheetName: sheet.name,
      separator: sheet.separator,
      isOwnExport: false,
      cellCount,
      columns: createColumns(labels, unitCells ?? [], rows, vocabulary),
      rows,
    },
    vocabulary,
  );
  return table.columns.some(({ role }) => role === 'date') ? table : null;
}

/**
 * Each header row with a date's header starts a table, so that lab results below the injections
 * are not read as their amounts.
 */
export function findTables(sheet: Sheet, vocabulary: Vocabulary): Table[] {
  const sections: TableRow[][] = [[]];
  sheet.rows.forEach((cells, index) => {
    const row = { rowNumber: index + 1, cells };
    if (
      hasDateHeader(row, vocabulary) &&
      isKnownHeader(row, vocabulary) &&
      !hasDate(row, vocabulary)
    ) {
      sections.push([]);
    }
    if (cells.some(Boolean)) sections.at(-1)?.push(row);
  });
  const [titleRows = [], ...headedSections] = sections;
  // A title may hold a date, but no table of several.
  const hasEntries =
    titleRows.slice(0, HEADER_SEARCH_ROW_COUNT).filter((row) => hasDate(row, vocabulary)).length >
    MAX_TITLE_DATE_COUNT;
  return (hasEntries || headedSections.length === 0 ? sections : headedSections).flatMap(
    (rows) => createTable(rows, sheet, vocabulary) ?? [],
  );
}
