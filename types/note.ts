import * as v from 'valibot';

import { MAX_NOTE_LENGTH } from '../constants/limits';
import { createTextSchema, IdSchema, TimestampSchema } from './fields';
import { RecordTimeSchema } from './recordTime';

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;

/** Text that stands alone, unlike the `note` of a log. */
export const NoteSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['text', 'sideEffect']),
  text: createTextSchema(MAX_NOTE_LENGTH),
  /** Optional for a side effect, and otherwise null. */
  severity: v.nullable(v.picklist(SEVERITIES)),
  ...RecordTimeSchema.entries,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type Note = v.InferOutput<typeof NoteSchema>;
export type NoteInput = Omit<Note, 'timeZone' | 'createdAt' | 'updatedAt'>;
