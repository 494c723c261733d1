import * as v from 'valibot';

import { TimestampSchema } from './fields';

const MAX_TOMBSTONE_ID_LENGTH = 200;

/** Keeps a restore from bringing a deleted record back. */
export const TombstoneSchema = v.object({
  /** The record's collection and id: `logs:<id>`. */
  id: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TOMBSTONE_ID_LENGTH)),
  /** The time of the deletion. */
  updatedAt: TimestampSchema,
});

export type Tombstone = v.InferOutput<typeof TombstoneSchema>;
