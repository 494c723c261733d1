import * as v from 'valibot';

import {
  CountSchema,
  IdSchema,
  type LocalDate,
  LocalDateSchema,
  PositiveNumberSchema,
  TimestampSchema,
} from './fields';
import { StockReadingSchema } from './stockReading';

export const VialSchema = v.pipe(
  v.object({
    id: IdSchema,
    compoundId: IdSchema,
    totalDoses: v.nullable(v.pipe(CountSchema, v.minValue(1))),
    totalMl: v.nullable(PositiveNumberSchema),
    /** Null for a peptide. */
    concentrationMgPerMl: v.nullable(PositiveNumberSchema),
    /** The latest correction, in the unit of the total. */
    stockReading: v.nullable(StockReadingSchema),
    /** A calendar date, so that travel does not move it. Null while the vial is sealed. */
    openedAt: v.nullable(LocalDateSchema),
    /** When "Open next vial" made this the vial in use. */
    unsealedAt: v.nullable(TimestampSchema),
    /** The printed date. */
    expiresAt: v.nullable(LocalDateSchema),
    /** Counted from `openedAt`. */
    useWithinDayCount: v.nullable(v.pipe(CountSchema, v.minValue(1))),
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
export type OpenedVial = Vial & { openedAt: LocalDate };
export type VialUnit = 'doses' | 'ml';

/** What the label states, which the vials of one refill share. */
export type VialLabel = Pick<
  Vial,
  'compoundId' | 'totalDoses' | 'totalMl' | 'concentrationMgPerMl' | 'expiresAt'
>;

export type VialInput = VialLabel &
  Pick<OpenedVial, 'id' | 'openedAt' | 'useWithinDayCount' | 'lowThreshold'>;
