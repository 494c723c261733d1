import * as v from 'valibot';

import { IdSchema, SlotKeySchema, TimestampSchema } from './fields';

/** Replaces the slot's due time as the time of its reminder. */
export const SnoozedSlotSchema = v.object({
  scheduleId: IdSchema,
  slotKey: SlotKeySchema,
  snoozedUntil: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type SnoozedSlot = v.InferOutput<typeof SnoozedSlotSchema>;
