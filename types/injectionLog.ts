import * as v from 'valibot';

import { MAX_AMOUNT_LENGTH, MAX_NOTE_LENGTH, MAX_UNIT_LENGTH } from '../constants/limits';
import { RouteSchema, SyringeMlSchema, SyringeScaleSchema } from './compound';
import {
  createTextSchema,
  IdSchema,
  NonNegativeNumberSchema,
  PositiveNumberSchema,
  SlotKeySchema,
  TimestampSchema,
} from './fields';
import { RecordTimeSchema } from './recordTime';

export const InjectionLogSchema = v.object({
  id: IdSchema,
  compoundId: IdSchema,
  scheduleId: v.nullable(IdSchema),
  slotKey: v.nullable(SlotKeySchema),
  vialId: v.nullable(IdSchema),
  ...RecordTimeSchema.entries,
  amountText: createTextSchema(MAX_AMOUNT_LENGTH),
  amountMg: v.nullable(PositiveNumberSchema),
  concentrationMgPerMl: v.nullable(PositiveNumberSchema),
  /** Zero where the volume rounds to less than 0.01 ml. */
  volumeMl: v.nullable(NonNegativeNumberSchema),
  /** Lost in the syringe: taken from the vial, and no part of `volumeMl`. */
  deadSpaceMl: NonNegativeNumberSchema,
  unit: createTextSchema(MAX_UNIT_LENGTH),
  route: v.nullable(RouteSchema),
  syringeMl: v.nullable(SyringeMlSchema),
  syringeScale: SyringeScaleSchema,
  siteId: v.nullable(IdSchema),
  note: createTextSchema(MAX_NOTE_LENGTH),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type InjectionLog = v.InferOutput<typeof InjectionLogSchema>;
export type InjectionLogInput = Omit<InjectionLog, 'timeZone' | 'createdAt' | 'updatedAt'>;
