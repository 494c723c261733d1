import { unescapeFormula } from '../../export/csv';
import type { ColumnRole } from '../table/columnRoles';
import type { Table } from '../table/tableTypes';
import { toNameKey, type Vocabulary } from '../vocabulary';

/** The other fields refer to records that the file lacks, or follow from these. */
const ROLES_BY_FIELD: Record<string, ColumnRole> = {
  takenAt: 'date',
  compoundId: 'compound',
  amountText: 'amount',
  unit: 'unit',
  amountMg: 'amountMg',
  concentrationMgPerMl: 'concentration',
  route: 'route',
  syringeMl: 'syringe',
  syringeScale: 'syringe',
  siteId: 'site',
  note: 'note',
  timeZone: 'timeZone',
  kind: 'noteKind',
  name: 'measurementName',
  value: 'measurementValue',
  severity: 'severity',
};
const IDENTIFYING_FIELDS = ['takenAt', 'unit', 'createdAt', 'updatedAt'];

/** Null unless `table` is the app's own CSV of entries, or of measurements and notes, in any language. */
export function matchOwnExport(table: Table, { exportFields }: Vocabulary): Table | null {
  const fields = table.columns.map(({ label }) => exportFields.get(toNameKey(label)) ?? '');
  if (!IDENTIFYING_FIELDS.every((field) => fields.includes(field))) return null;
  return {
    ...table,
    isOwnExport: true,
    columns: table.columns.map((column, index) => ({
      ...column,
      role: ROLES_BY_FIELD[fields[index] ?? ''] ?? 'ignored',
    })),
    rows: table.rows.map((row) => ({ ...row, cells: row.cells.map(unescapeFormula) })),
  };
}
