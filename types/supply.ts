import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../constants/limits';
import { CountSchema, createTextSchema, IdSchema, TimestampSchema } from './fields';
import { StockReadingSchema } from './stockReading';

/** Something counted in pieces, such as syringes or wipes. */
export const SupplySchema = v.object({
  id: IdSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  stockReading: StockReadingSchema,
  /** How many pieces each log of a compound uses. */
  uses: v.array(
    v.object({ compoundId: IdSchema, countPerInjection: v.pipe(CountSchema, v.minValue(1)) }),
  ),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type Supply = v.InferOutput<typeof SupplySchema>;

/** A null `remainingCount` keeps what the stored supply has left. */
export type SupplyInput = Pick<Supply, 'id' | 'name' | 'uses'> & { remainingCount: number | null };
