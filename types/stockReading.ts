import * as v from 'valibot';

import { NonNegativeNumberSchema, TimestampSchema } from './fields';

/** What the user found left in a vial or of a supply, and when. */
export const StockReadingSchema = v.object({
  amount: NonNegativeNumberSchema,
  measuredAt: TimestampSchema,
});

export type StockReading = v.InferOutput<typeof StockReadingSchema>;
