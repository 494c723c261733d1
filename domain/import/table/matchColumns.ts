import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { HORMONE_UNIT } from '../../../constants/presets';
import { parseDateCell } from '../cells/dateCell';
import { matchOwnExport } from '../readers/ownExportReader';
import { matchShotsyExport } from '../readers/shotsyReader';
import type { Vocabulary } from '../vocabulary';
import { type ColumnRole, isExclusiveRole } from './columnRoles';
import { findHeaderRole } from './header';
import type { Column, Table } from './tableTypes';

const SAMPLE_ROW_COUNT = 50;
/** How far a syringe was drawn up says less than an amount of the substance. */
const VOLUME_UNITS = ['ml', 'units'];

/** A bare number is read as a date only under a header that says so. */
export const isDateText = (text: string, vocabulary: Vocabulary): boolean =>
  /[^\d.,]|\..*\./.test(text) && parseDateCell(text, vocabulary) !== null;

/** A column that holds dates, preferably under a date's header: "Day" may hold weekdays. */
function findDateColumn(columns: Column[], { rows }: Table, vocabulary: Vocabulary) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const countDates = ({ index }: Column) =>
    sampleRows.filter(({ cells }) => isDateText(cells[index] ?? '', vocabulary)).length;
  const namedColumns = columns.filter(({ role }) => role === 'date');
  const fullestColumn = maxBy(namedColumns.length > 0 ? namedColumns : columns, countDates);
  return fullestColumn && (fullestColumn.role === 'date' || countDates(fullestColumn) > 0)
    ? fullestColumn
    : undefined;
}

/** Leaves each exclusive role to the first of `rankedColumns` that has it. */
function removeRepeatedRoles(rankedColumns: Column[]): Column[] {
  const columns = rankedColumns.map((column): Column => {
    const first = rankedColumns.find(({ role }) => role === column.role);
    return first === column || !isExclusiveRole(column.role)
      ? column
      : { ...column, role: 'ignored' };
  });
  return sortBy(columns, 'index');
}

function matchByHeaders(table: Table, vocabulary: Vocabulary): Table {
  const suggested = table.columns.map((column) => ({
    ...column,
    role: findHeaderRole(column, vocabulary),
  }));
  const dateColumn = findDateColumn(suggested, table, vocabulary);
  const hasAmounts = suggested.some(({ role }) => role === 'amount');
  const hasCompounds = suggested.some(({ role }) => role === 'compound');

  function getRole(column: Column): ColumnRole {
    if (column === dateColumn) return 'date';
    if (column.role === 'date') return 'ignored';
    if (column.role !== 'namedAmount') return column.role;
    if (hasAmounts) return 'ignored';
    return hasCompounds ? 'amount' : 'namedAmount';
  }
  const rankedColumns = sortBy(
    suggested.map((column) => ({ ...column, role: getRole(column) })),
    [({ unit }) => unit !== HORMONE_UNIT, ({ unit }) => VOLUME_UNITS.includes(unit)],
  );
  return { ...table, columns: removeRepeatedRoles(rankedColumns) };
}

/** Gives each column of `table` its role. */
export function matchColumns(table: Table, vocabulary: Vocabulary): Table {
  const matchedTable = matchByHeaders(table, vocabulary);
  return matchOwnExport(table, vocabulary) ?? matchShotsyExport(matchedTable) ?? matchedTable;
}

/** `chosenRoles` is by column id. A later choice takes an exclusive role from any other column. */
export function applyChosenRoles(table: Table, chosenRoles: [string, ColumnRole][]): Table {
  const columns = table.columns.map((column) => {
    const choiceIndex = chosenRoles.findLastIndex(([id]) => id === column.id);
    return {
      column: { ...column, role: chosenRoles[choiceIndex]?.[1] ?? column.role },
      choiceIndex,
    };
  });
  const rankedColumns = sortBy(columns, ({ choiceIndex }) => -choiceIndex).map(
    ({ column }) => column,
  );
  return { ...table, columns: removeRepeatedRoles(rankedColumns) };
}
