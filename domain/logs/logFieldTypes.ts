import { RouteSchema, SyringeMlSchema, SyringeScaleSchema } from '../../types/compound';
import { TIMESTAMP_PATTERN } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';

const ROUTES: readonly unknown[] = RouteSchema.options;
const SYRINGE_SIZES: readonly unknown[] = SyringeMlSchema.options;
const SYRINGE_SCALES: readonly unknown[] = SyringeScaleSchema.options;

/**
 * Whether each field has the type of its schema and `takenAt` is an instant. That is enough to index
 * and draw a log, and skips the lengths, ranges and patterns that make validation slow. The fields
 * are written out, because a loop over the schema takes five times as long without a JIT.
 */
export function hasLogFieldTypes(value: unknown): value is object {
  if (typeof value !== 'object' || value === null) return false;
  const log = value as Record<keyof InjectionLog, unknown>;
  return (
    typeof log.id === 'string' &&
    typeof log.compoundId === 'string' &&
    (typeof log.scheduleId === 'string' || log.scheduleId === null) &&
    (typeof log.slotKey === 'string' || log.slotKey === null) &&
    (typeof log.vialId === 'string' || log.vialId === null) &&
    typeof log.takenAt === 'string' &&
    TIMESTAMP_PATTERN.test(log.takenAt) &&
    typeof log.isTimeKnown === 'boolean' &&
    (typeof log.timeZone === 'string' || log.timeZone === null) &&
    typeof log.amountText === 'string' &&
    (log.amountMg === null || typeof log.amountMg === 'number') &&
    (log.concentrationMgPerMl === null || typeof log.concentrationMgPerMl === 'number') &&
    (log.volumeMl === null || typeof log.volumeMl === 'number') &&
    typeof log.deadSpaceMl === 'number' &&
    typeof log.unit === 'string' &&
    (log.route === null || ROUTES.includes(log.route)) &&
    (log.syringeMl === null || SYRINGE_SIZES.includes(log.syringeMl)) &&
    SYRINGE_SCALES.includes(log.syringeScale) &&
    (typeof log.siteId === 'string' || log.siteId === null) &&
    typeof log.note === 'string' &&
    typeof log.createdAt === 'string' &&
    typeof log.updatedAt === 'string'
  );
}
