import isEqual from 'lodash/isEqual';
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

const listFilledCells = ({ cells }: TableRow): string[] => cells.filter(Boolean);

/** The row with the most known headers, or else the one above the first date. */
function findHeaderRow(rows: TableRow[], vocabulary: Vocabulary): TableRow | undefined {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const hasDate = ({ cells }: TableRow) => cells.some((cell) => isDateText(cell, vocabulary));
  const countHeaders = (row: TableRow) => countKnownHeaders(row.cells, vocabulary);
  const isWide = (row: TableRow) => listFilledCells(row).length >= MIN_HEADER_CELL_COUNT;

  const bestRow = maxBy(
    topRows.filter((row) => !hasDate(row)),
    countHeaders,
  );
  if (bestRow && countHeaders(bestRow) >= MIN_HEADER_CELL_COUNT) return bestRow;
  const wideRows = topRows.filter(isWide);
  return wideRows[wideRows.findIndex(hasDate) - 1];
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

/** Null where `sheet` has no column of dates. */
export function findTable(sheet: Sheet, vocabulary: Vocabulary): Table | null {
  const filledRows = sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
  const headerRow = findHeaderRow(filledRows, vocabulary);
  const lowerRows = filledRows.slice(headerRow ? filledRows.indexOf(headerRow) + 1 : 0);
  const unitCells = headerRow ? findUnitCells(lowerRows[0], vocabulary) : null;

  function isHeading(row: TableRow): boolean {
    const [first = '', second] = listFilledCells(row);
    return second ? isEqual(row.cells, headerRow?.cells) : isMonthHeading(first, vocabulary);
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
