import { UNKNOWN_TIME } from '../../constants/time';
import type { RecordTime } from '../../types/recordTime';
import type { FieldResult } from '../input/fieldValidation';
import { isTooFarInFuture } from '../schedules/recentLog';
import { getLocalDate, resolveLocalTime, toTimestamp } from '../time/localTime';

/** The time in the form of a measurement or a note. */
export type TimeDraft = { takenAtMs: number; isTimeKnown: boolean; isTimeEdited: boolean };
type Time = Pick<RecordTime, 'takenAt' | 'isTimeKnown'>;

export const createTimeDraft = (takenAtMs: number, isTimeKnown = true): TimeDraft => ({
  takenAtMs,
  isTimeKnown,
  isTimeEdited: false,
});

export const toTimeDraft = ({ takenAt, isTimeKnown }: Time): TimeDraft =>
  createTimeDraft(Date.parse(takenAt), isTimeKnown);

/** An unknown time is stored as noon of its date. */
export const toTime = ({ takenAtMs, isTimeKnown }: TimeDraft, timeZone: string): Time => ({
  takenAt: toTimestamp(
    isTimeKnown
      ? takenAtMs
      : resolveLocalTime(getLocalDate(takenAtMs, timeZone), UNKNOWN_TIME, timeZone),
  ),
  isTimeKnown,
});

/** A stored time is never refused, so that a record made under a wrong clock stays editable. */
export function parseTimeDraft(
  draft: TimeDraft,
  { nowMs, timeZone }: { nowMs: number; timeZone: string },
): FieldResult<Time> {
  const { takenAtMs, isTimeKnown, isTimeEdited } = draft;
  if (!isTimeEdited) return { ok: true, value: { takenAt: toTimestamp(takenAtMs), isTimeKnown } };
  return isTimeKnown && isTooFarInFuture(takenAtMs, nowMs)
    ? { ok: false, errorCode: 'futureTime' }
    : { ok: true, value: toTime(draft, timeZone) };
}
