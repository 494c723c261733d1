/** What the user can match a column to, in the order of the choice. */
export const COLUMN_ROLES = [
  'ignored',
  'labelledNote',
  'date',
  'time',
  'compound',
  'amount',
  'unit',
  'site',
  'note',
  'concentration',
  'route',
  'syringe',
  'status',
  'timeZone',
  'compoundAndAmount',
  'namedAmount',
  'measurement',
  'measurementName',
  'measurementValue',
  'sideEffect',
  'dayNote',
] as const;

/** Only Shotsy's CSV has `painLevel`, and only the app's own files have the other three. */
export type ColumnRole =
  (typeof COLUMN_ROLES)[number] | 'painLevel' | 'amountMg' | 'noteKind' | 'severity';

const REPEATABLE_ROLES: ColumnRole[] = [
  'ignored',
  'labelledNote',
  'site',
  'note',
  'syringe',
  'namedAmount',
  'measurement',
  'sideEffect',
  'dayNote',
];

/** Whether at most one column of a table can have `role`. */
export const isExclusiveRole = (role: ColumnRole): boolean => !REPEATABLE_ROLES.includes(role);
