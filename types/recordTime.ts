import * as v from 'valibot';

import { TimestampSchema } from './fields';

/** When a log, a measurement or a note took place. */
export const RecordTimeSchema = v.object({
  takenAt: TimestampSchema,
  /** False where only the date is known. `takenAt` is then noon of that date. */
  isTimeKnown: v.boolean(),
  /**
   * The phone's zone when the record was first saved. Null in a format 1 log. Another phone may not
   * know the name, so read it through `getLogTimeZone`.
   */
  timeZone: v.nullable(v.string()),
});

export type RecordTime = v.InferOutput<typeof RecordTimeSchema>;
