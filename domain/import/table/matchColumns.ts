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

/** "Units" heads either the names of units, or how many were drawn up. */
function suggestRole(column: Column, vocabulary: Vocabulary): ColumnRole {
  const role = findHeaderRole(column, vocabulary);
  const hasNumbers = /\d/.test(column.example);
  if (role === 'unit' && hasNumbers) return 'ignored';
  return column.name === '' && column.unit === 'units' && !hasNumbers ? 'unit' : role;
}

/** A further date header after an empty column starts another table, whose dates are its own. */
function ignoreNeighboringTable(columns: Column[]): Column[] {
  const firstDateIndex = columns.findIndex(({ role }) => role === 'date');
  const neighbor = columns.find(
    ({ role, index }, position) =>
      role === 'date' && position > firstDateIndex && columns[position - 1]?.index !== index - 1,
  );
  return columns.map((column) =>
    neighbor && column.index >= neighbor.index ? { ...column, role: 'ignored' } : column,
  );
}

function matchByHeaders(table: Table, vocabulary: Vocabulary): Table {
  const suggested = ignoreNeighboringTable(
    table.columns.map((column) => ({ ...column, role: suggestRole(column, vocabulary) })),
  );
  const dateColumn = findDateColumn(suggested, table, vocabulary);
  const hasRole = (...roles: ColumnRole[]) => suggested.some(({ role }) => roles.includes(role));
  const listsResults =
    hasRole('measurementValue') &&
    hasRole('measurementName', 'compound') &&
    !hasRole('amount', 'namedAmount');

  function getRole(column: Column): ColumnRole {
    if (column === dateColumn) return 'date';
    switch (column.role) {
      case 'date':
        return 'ignored';
      case 'compound':
        return listsResults ? 'measurementName' : 'compound';
      case 'measurementName':
      case 'measurementValue':
        return listsResults ? column.role : 'ignored';
      case 'namedAmount':
        if (hasRole('amount')) return 'ignored';
        return hasRole('compound') ? 'amount' : 'namedAmount';
      default:
        return column.role;
    }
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
