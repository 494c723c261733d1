import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { Settings } from '../../types/settings';
import type { TrackedSlot } from '../../types/slot';
import type { SnoozedSlot } from '../../types/snoozedSlot';
import { findRecentLog } from '../schedules/recentLog';
import { getSlotId, toSlotReference } from '../schedules/slots';
import { isUnconfirmed, iteratePendingSlots, type SlotContext } from '../schedules/slotStatus';
import { CATCH_UP_DELAY_MS } from '../schedules/timeZoneChange';
import { getReminderTimeMs } from './reminderTime';

const REMINDERS_PER_SCHEDULE = 30;
const FOLLOWED_UP_SLOTS_PER_SCHEDULE = 2;
/** Three calendar days, which a clock change can shorten by an hour. */
const MIN_NEXT_DAY_GAP_MS = 3 * DAY_MS - HOUR_MS;

/** One reason to notify about one slot. Prompts with the same `fireAtMs` share a notification. */
export type SlotPrompt = {
  id: string;
  fireAtMs: number;
  kind: 'reminder' | 'followUp';
  slot: TrackedSlot;
  recentLog: InjectionLog | null;
};

export type FireTimeRecords = {
  snoozedSlots: SnoozedSlot[];
  settings: Pick<Settings, 'lastTimeZoneChange'>;
};

export type PromptRecords = FireTimeRecords & { settings: Pick<Settings, 'followUpMinutes'> };

/** The move east of `previous` where its reminders have not fired yet, for the next to include. */
export function getPendingOffsetChangeMs(previous: Settings['lastTimeZoneChange'], nowMs: number) {
  const isPending =
    previous && Math.abs(nowMs - Date.parse(previous.changedAt)) < CATCH_UP_DELAY_MS;
  return isPending ? Math.max(0, previous.offsetChangeMs) : 0;
}

/** A local time that a zone change passed over is made up just after it, if that precedes `endMs`. */
export function getCatchUpTimeMs(
  plannedAtMs: number,
  endMs: number,
  { settings }: FireTimeRecords,
) {
  if (!settings.lastTimeZoneChange) return plannedAtMs;
  const { changedAt, offsetChangeMs } = settings.lastTimeZoneChange;
  const changedAtMs = Date.parse(changedAt);
  const isPassedOver = plannedAtMs <= changedAtMs && changedAtMs < plannedAtMs + offsetChangeMs;
  const catchUpAtMs = changedAtMs + CATCH_UP_DELAY_MS;
  return isPassedOver && catchUpAtMs < endMs ? catchUpAtMs : plannedAtMs;
}

/** When the slot's reminder fires: at its due time, after a snooze, or just after a zone change. */
export function getFireTimeMs(slot: TrackedSlot, records: FireTimeRecords): number {
  const reminderTimeMs = getReminderTimeMs(slot, records.snoozedSlots);
  const isSnoozed = reminderTimeMs !== slot.dueAtMs;
  return isSnoozed ? reminderTimeMs : getCatchUpTimeMs(slot.dueAtMs, slot.closesAtMs, records);
}

function createReminder(slot: TrackedSlot, records: PromptRecords, context: SlotContext) {
  const fireAtMs = getFireTimeMs(slot, records);
  return {
    id: `reminder/${getSlotId(toSlotReference(slot))}`,
    fireAtMs,
    kind: 'reminder',
    slot,
    recentLog: findRecentLog(slot, context.logIndex, fireAtMs),
  } satisfies SlotPrompt;
}

/** Follow-ups count from the reminder's fire time, and so from the end of a snooze. */
function listFollowUps(
  { slot, fireAtMs: reminderAtMs }: SlotPrompt,
  { settings: { followUpMinutes } }: PromptRecords,
  context: SlotContext,
): SlotPrompt[] {
  if (followUpMinutes === null || isUnconfirmed(slot, context)) return [];
  const delays = [
    { idPrefix: 'followUp', delayMs: followUpMinutes * MINUTE_MS },
    ...(slot.gapMs >= MIN_NEXT_DAY_GAP_MS ? [{ idPrefix: 'nextDay', delayMs: DAY_MS }] : []),
  ];
  return delays
    .map(({ idPrefix, delayMs }): SlotPrompt => ({
      id: `${idPrefix}/${getSlotId(toSlotReference(slot))}`,
      fireAtMs: reminderAtMs + delayMs,
      kind: 'followUp',
      slot,
      recentLog: null,
    }))
    .filter(
      ({ fireAtMs }) =>
        fireAtMs < slot.closesAtMs && !findRecentLog(slot, context.logIndex, fireAtMs),
    );
}

/** `omittedAtMs` is the time of the schedule's first reminder that `prompts` leaves out. */
export function planSlotPrompts(schedule: Schedule, records: PromptRecords, context: SlotContext) {
  const isUpcoming = ({ fireAtMs }: SlotPrompt) => fireAtMs > context.nowMs;
  const prompts: SlotPrompt[] = [];
  let reminderCount = 0;
  let followedUpSlotCount = 0;

  for (const slot of iteratePendingSlots(schedule, context)) {
    const reminder = createReminder(slot, records, context);
    if (reminderCount === REMINDERS_PER_SCHEDULE)
      return { prompts, omittedAtMs: reminder.fireAtMs };
    prompts.push(reminder);
    if (isUpcoming(reminder)) reminderCount++;

    if (followedUpSlotCount === FOLLOWED_UP_SLOTS_PER_SCHEDULE) continue;
    const followUps = listFollowUps(reminder, records, context);
    prompts.push(...followUps);
    if (followUps.some(isUpcoming)) followedUpSlotCount++;
  }
  return { prompts, omittedAtMs: Infinity };
}
