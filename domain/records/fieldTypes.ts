// Checks that each field has the type of its schema and that `takenAt` is an instant. That is enough
// to sort and draw a record, and skips the lengths, ranges and patterns that make validation slow.
// The fields are written out, because a loop over a schema takes four times as long without a JIT.

import { RouteSchema, SyringeMlSchema, SyringeScaleSchema } from '../../types/compound';
import { TIMESTAMP_PATTERN } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import { type Measurement, MeasurementSchema } from '../../types/measurement';

type Unchecked<Item> = Record<keyof Item, unknown>;

const ROUTES: readonly unknown[] = RouteSchema.options;
const SYRINGE_SIZES: readonly unknown[] = SyringeMlSchema.options;
const SYRINGE_SCALES: readonly unknown[] = SyringeScaleSchema.options;
const PRESET_KEYS: readonly unknown[] = MeasurementSchema.entries.presetKey.wrapped.options;
const COMPARATORS: readonly unknown[] = MeasurementSchema.entries.comparator.wrapped.options;

function hasCommonFieldTypes(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const record = value as Unchecked<InjectionLog | Measurement>;
  return (
    typeof record.id === 'string' &&
    typeof record.takenAt === 'string' &&
    TIMESTAMP_PATTERN.test(record.takenAt) &&
    typeof record.isTimeKnown === 'boolean' &&
    (typeof record.timeZone === 'string' || record.timeZone === null) &&
    typeof record.unit === 'string' &&
    typeof record.createdAt === 'string' &&
    typeof record.updatedAt === 'string'
  );
}

export function hasMeasurementFieldTypes(value: unknown): value is object {
  const measurement = value as Unchecked<Measurement>;
  return (
    hasCommonFieldTypes(value) &&
    (measurement.presetKey === null || PRESET_KEYS.includes(measurement.presetKey)) &&
    typeof measurement.name === 'string' &&
    (measurement.comparator === null || COMPARATORS.includes(measurement.comparator)) &&
    typeof measurement.value === 'number'
  );
}

export function hasLogFieldTypes(value: unknown): value is object {
  const log = value as Unchecked<InjectionLog>;
  return (
    hasCommonFieldTypes(value) &&
    typeof log.compoundId === 'string' &&
    (typeof log.scheduleId === 'string' || log.scheduleId === null) &&
    (typeof log.slotKey === 'string' || log.slotKey === null) &&
    (typeof log.vialId === 'string' || log.vialId === null) &&
    typeof log.amountText === 'string' &&
    (log.amountMg === null || typeof log.amountMg === 'number') &&
    (log.concentrationMgPerMl === null || typeof log.concentrationMgPerMl === 'number') &&
    (log.volumeMl === null || typeof log.volumeMl === 'number') &&
    typeof log.deadSpaceMl === 'number' &&
    (log.route === null || ROUTES.includes(log.route)) &&
    (log.syringeMl === null || SYRINGE_SIZES.includes(log.syringeMl)) &&
    SYRINGE_SCALES.includes(log.syringeScale) &&
    (typeof log.siteId === 'string' || log.siteId === null) &&
    typeof log.note === 'string'
  );
}
