import * as v from 'valibot';

import { TIMESTAMP_PATTERN } from '../../types/fields';
import { InjectionLogSchema } from '../../types/injectionLog';

type TypeCheck = (value: unknown) => boolean;

const PRIMITIVE_TYPES = ['string', 'number', 'boolean'];

function createTypeCheck(schema: v.GenericSchema): TypeCheck {
  if (schema.type === 'nullable' && 'wrapped' in schema) {
    const hasWrappedType = createTypeCheck(schema.wrapped as v.GenericSchema);
    return (value) => value === null || hasWrappedType(value);
  }
  if (PRIMITIVE_TYPES.includes(schema.type)) return (value) => typeof value === schema.type;
  return (value) => v.is(schema, value);
}

const FIELD_CHECKS = Object.entries(InjectionLogSchema.entries).map(([name, schema]) => ({
  name,
  hasType: createTypeCheck(schema),
}));

/**
 * Whether each field has the type of its schema and `takenAt` is an instant. That is enough to index
 * and draw a log, and skips the lengths, ranges and patterns that make validation slow.
 */
export function hasLogFieldTypes(value: unknown): value is object {
  if (typeof value !== 'object' || value === null) return false;
  const log = value as Record<string, unknown>;
  for (const { name, hasType } of FIELD_CHECKS) {
    if (!hasType(log[name])) return false;
  }
  return TIMESTAMP_PATTERN.test(String(log.takenAt));
}
