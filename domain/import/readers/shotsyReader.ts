import type { ColumnRole } from '../table/columnRoles';
import type { Column, Table } from '../table/tableTypes';

const ROLES_BY_COLUMN_ID = new Map<string, ColumnRole>([
  ['shot', 'compoundAndAmount'],
  ['painlevel', 'painLevel'],
  ['calories', 'ignored'],
  ['protein', 'ignored'],
  ['water', 'ignored'],
]);
const IDENTIFYING_COLUMN_IDS = ['shot', 'shotnotes', 'painlevel'];
const SEVERITY_PATTERN = /^((\d|10)(\.0+)?)?$/;

/** Null unless `table` is Shotsy's CSV. Its other columns already have their usual roles. */
export function matchShotsyExport(table: Table): Table | null {
  const { columns } = table;
  const hasColumn = (id: string) => columns.some((column) => column.id === id);
  if (!IDENTIFYING_COLUMN_IDS.every(hasColumn)) return null;

  const dateIndex = columns.find(({ role }) => role === 'date')?.index ?? 0;
  const datedRows = table.rows.filter(({ cells }) => /\d/.test(cells[dateIndex] ?? ''));
  // Users can add side effects of their own, so these columns are known by their cells.
  const isSideEffect = ({ role, label, index }: Column) =>
    role === 'ignored' &&
    label !== '' &&
    datedRows.every(({ cells }) => SEVERITY_PATTERN.test(cells[index] ?? ''));
  const getRole = (column: Column) =>
    ROLES_BY_COLUMN_ID.get(column.id) ?? (isSideEffect(column) ? 'sideEffect' : column.role);
  return { ...table, columns: columns.map((column) => ({ ...column, role: getRole(column) })) };
}
