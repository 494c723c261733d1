import * as v from 'valibot';

import { MAX_AMOUNT_LENGTH, MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../constants/limits';
import { PRESET_KEYS } from '../constants/presets';
import { createTextSchema, IdSchema, PositiveNumberSchema, TimestampSchema } from './fields';

export const RouteSchema = v.picklist(['IM', 'SC']);
export const SyringeMlSchema = v.picklist([1, 3]);

export const CompoundSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['oil', 'peptide']),
  /** Empty only in the placeholder for a compound whose record was lost. */
  name: createTextSchema(MAX_NAME_LENGTH),
  presetKey: v.nullable(v.picklist(PRESET_KEYS)),
  concentrationMgPerMl: v.nullable(PositiveNumberSchema),
  /** The user's planned amount. It is shown as a label and never copied into a log. */
  defaultAmount: createTextSchema(MAX_AMOUNT_LENGTH),
  defaultUnit: createTextSchema(MAX_UNIT_LENGTH),
  defaultRoute: v.nullable(RouteSchema),
  defaultSyringeMl: v.nullable(SyringeMlSchema),
  siteIds: v.array(IdSchema),
  createdAt: TimestampSchema,
  archivedAt: v.nullable(TimestampSchema),
  updatedAt: TimestampSchema,
});

export type Compound = v.InferOutput<typeof CompoundSchema>;
export type CompoundInput = Omit<Compound, 'createdAt' | 'archivedAt' | 'updatedAt'>;
export type CompoundKind = Compound['kind'];
export type PresetKey = NonNullable<Compound['presetKey']>;
export type InjectionRoute = v.InferOutput<typeof RouteSchema>;
export type SyringeMl = v.InferOutput<typeof SyringeMlSchema>;
