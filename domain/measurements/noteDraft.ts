import type { Note, NoteInput } from '../../types/note';
import type { FieldResult } from '../input/fieldValidation';
import { parseNote } from '../logs/logDraft';
import { parseTimeDraft, type TimeDraft } from './timeDraft';

export type NoteDraft = Pick<Note, 'id' | 'kind' | 'text' | 'severity'> & { time: TimeDraft };

export function parseNoteDraft(draft: NoteDraft, moment: { nowMs: number; timeZone: string }) {
  const { id, kind } = draft;
  const text: FieldResult<string> =
    draft.text.trim() === '' ? { ok: false, errorCode: 'textRequired' } : parseNote(draft.text);
  const time = parseTimeDraft(draft.time, moment);
  const severity = kind === 'sideEffect' ? draft.severity : null;
  const input: NoteInput[] | null =
    text.ok && time.ok ? [{ id, kind, text: text.value, severity, ...time.value }] : null;
  return { fields: { text, time }, input };
}
