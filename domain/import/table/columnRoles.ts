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
  'sideEffect',
  'dayNote',
] as const;

/** Only the app's own CSV has `amountMg`, and only Shotsy's has `painLevel`. */
export type ColumnRole = (typeof COLUMN_ROLES)[number] | 'amountMg' | 'painLevel';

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
