import * as v from 'valibot';

import {
  CountSchema,
  IdSchema,
  LocalDateSchema,
  PositiveNumberSchema,
  TimestampSchema,
} from './fields';

export const VialSchema = v.pipe(
  v.object({
    id: IdSchema,
    compoundId: IdSchema,
    totalDoses: v.nullable(v.pipe(CountSchema, v.minValue(1))),
    totalMl: v.nullable(PositiveNumberSchema),
    /** Set when the compound's concentration changes and this vial keeps the earlier one. */
    concentrationMgPerMl: v.nullable(PositiveNumberSchema),
    /** The sum of the user's corrections, in the unit of the total. */
    correctionAmount: v.pipe(v.number(), v.finite()),
    /** Calendar dates, so that travel does not move them. */
    openedAt: LocalDateSchema,
    expiresAt: v.nullable(LocalDateSchema),
    /** In doses, for both units. */
    lowThreshold: CountSchema,
    /** When the low warning fires or fired. Null while the vial is above `lowThreshold`. */
    lowWarningAt: v.nullable(TimestampSchema),
    createdAt: TimestampSchema,
    archivedAt: v.nullable(TimestampSchema),
    updatedAt: TimestampSchema,
  }),
  v.check((vial) => (vial.totalDoses === null) !== (vial.totalMl === null)),
);

export type Vial = v.InferOutput<typeof VialSchema>;
export type VialInput = Omit<
  Vial,
  | 'concentrationMgPerMl'
  | 'correctionAmount'
  | 'lowWarningAt'
  | 'createdAt'
  | 'archivedAt'
  | 'updatedAt'
>;
