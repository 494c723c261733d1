import * as v from 'valibot';

import { MAX_AMOUNT_LENGTH, MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../constants/limits';
import { PRESET_KEYS } from '../constants/presets';
import { ROUTINE_COLORS } from '../constants/routineColors';
import {
  createTextSchema,
  IdSchema,
  LocalDateSchema,
  NonNegativeNumberSchema,
  PositiveNumberSchema,
  TimestampSchema,
} from './fields';

export const RouteSchema = v.picklist(['IM', 'SC']);
export const SyringeMlSchema = v.picklist([0.3, 0.5, 1, 3, 5]);
/** `u100` is an insulin syringe, marked with 100 units per ml. */
export const SyringeScaleSchema = v.picklist(['ml', 'u100']);

/** Applies from `startDate` until the next one starts. An empty `amountText` means no amount. */
const PlannedAmountSchema = v.object({
  startDate: LocalDateSchema,
  amountText: createTextSchema(MAX_AMOUNT_LENGTH),
  unit: createTextSchema(MAX_UNIT_LENGTH),
  /** The routine was set up with it, or had it before amounts were dated. */
  isInitial: v.boolean(),
});

export const CompoundSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['oil', 'peptide']),
  /** Empty only in the placeholder for a compound whose record was lost. */
  name: createTextSchema(MAX_NAME_LENGTH),
  presetKey: v.nullable(v.picklist(PRESET_KEYS)),
  /** The default for a new vial, and for a log without one. */
  concentrationMgPerMl: v.nullable(PositiveNumberSchema),
  defaultUnit: createTextSchema(MAX_UNIT_LENGTH),
  /** In order of `startDate`. They are shown as labels and never copied into a log. */
  plannedAmounts: v.array(PlannedAmountSchema),
  defaultRoute: v.nullable(RouteSchema),
  defaultSyringeMl: v.nullable(SyringeMlSchema),
  defaultSyringeScale: SyringeScaleSchema,
  /** Changes the icon and the word for its vials. A pen has no default syringe. */
  isPen: v.boolean(),
  /** Lost in each syringe. It is copied into each new log. */
  deadSpaceMl: NonNegativeNumberSchema,
  /** The rotation in its order, resting sites included. */
  siteIds: v.array(IdSchema),
  /** Those of `siteIds` that the suggestion passes over. */
  restingSiteIds: v.array(IdSchema),
  color: v.picklist(ROUTINE_COLORS),
  createdAt: TimestampSchema,
  archivedAt: v.nullable(TimestampSchema),
  updatedAt: TimestampSchema,
});

export type Compound = v.InferOutput<typeof CompoundSchema>;
export type CompoundInput = Omit<
  Compound,
  'plannedAmounts' | 'restingSiteIds' | 'color' | 'createdAt' | 'archivedAt' | 'updatedAt'
> & {
  /** Null is the next one in turn. */
  color: Compound['color'] | null;
  /** The amount planned from today on. Undefined leaves the plan as it is. */
  defaultAmount?: string;
};
export type PlannedAmount = v.InferOutput<typeof PlannedAmountSchema>;
export type Rotation = Pick<Compound, 'siteIds' | 'restingSiteIds'>;
export type CompoundKind = Compound['kind'];
export type PresetKey = NonNullable<Compound['presetKey']>;
export type InjectionRoute = v.InferOutput<typeof RouteSchema>;
export type SyringeMl = v.InferOutput<typeof SyringeMlSchema>;
export type SyringeScale = v.InferOutput<typeof SyringeScaleSchema>;
export type Syringe = { syringeMl: SyringeMl | null; syringeScale: SyringeScale };
