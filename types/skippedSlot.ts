import * as v from 'valibot';

import { IdSchema, SlotKeySchema, TimestampSchema } from './fields';

export const SkippedSlotSchema = v.object({
  scheduleId: IdSchema,
  slotKey: SlotKeySchema,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type SkippedSlot = v.InferOutput<typeof SkippedSlotSchema>;
