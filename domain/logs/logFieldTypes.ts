import * as v from 'valibot';

import { TIMESTAMP_PATTERN } from '../../types/fields';
import { InjectionLogSchema } from '../../types/injectionLog';

const FIELDS = Object.entries(InjectionLogSchema.entries).map(([name, schema]) => ({
  name,
  schema,
  isNullable: schema.type === 'nullable',
  /** Equals the result of `typeof` for a string, a number or a boolean. */
  type: String('wrapped' in schema ? schema.wrapped.type : schema.type),
}));

/**
 * Whether each field has the type of its schema and `takenAt` is an instant. That is enough to index
 * and draw a log, and skips the lengths, ranges and patterns that make validation slow.
 */
export function hasLogFieldTypes(value: unknown): value is object {
  if (typeof value !== 'object' || value === null) return false;
  const log = value as Record<string, unknown>;
  for (const field of FIELDS) {
    const fieldValue = log[field.name];
    const hasType = fieldValue === null ? field.isNullable : typeof fieldValue === field.type;
    if (!hasType && !v.is(field.schema, fieldValue)) return false;
  }
  return TIMESTAMP_PATTERN.test(String(log.takenAt));
}
