import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Revision, Schedule, Timing } from '../../types/schedule';
import { getToday, toTimestamp } from '../time/localTime';
import {
  findDisplacedSlot,
  findFirstNewSlot,
  findLastImmutableSlot,
  isNearLastInjection,
} from './revisionBoundary';
import { findFirst } from './sequence';
import { getSlotDate, iterateSlots, listRevisions, type ScheduledSlot } from './slots';
import type { SlotContext } from './slotStatus';
import { getScheduleState, getTiming } from './timing';

type ScheduleChange = { timing: Timing; active: boolean };

export function createSchedule(
  { id, compoundId }: Pick<Schedule, 'id' | 'compoundId'>,
  timing: Timing,
  nowMs: number,
): Schedule {
  return {
    id,
    compoundId,
    ...getTiming(timing),
    firstSlotKey: null,
    active: true,
    notificationIds: [],
    revisions: [],
    createdAt: toTimestamp(nowMs),
    archivedAt: null,
    updatedAt: ZERO_TIMESTAMP,
  };
}

/** A new schedule whose first slot does not repeat an injection that the compound has on record. */
export function startSchedule(
  ids: Pick<Schedule, 'id' | 'compoundId'>,
  timing: Timing,
  context: SlotContext,
): Schedule {
  const schedule = createSchedule(ids, timing, context.nowMs);
  if (!context.logIndex.byCompoundId.has(ids.compoundId)) return schedule;
  const firstSlot = findFirst(
    iterateSlots({ ...schedule, endDate: null }, -Infinity, context.scheduleTimeZone),
    (slot) => !isNearLastInjection(slot, schedule, context),
  );
  return { ...schedule, firstSlotKey: firstSlot?.key ?? null };
}

const isAfterEndDate = (slot: ScheduledSlot, { endDate }: Timing): boolean =>
  endDate !== null && getSlotDate(slot.key) > endDate;

/** Drops every slot after `lastSlotKey`. */
function truncateRevisions(revisions: Revision[], lastSlotKey: string, endsInPause: boolean) {
  return revisions
    .filter((revision) => (revision.firstSlotKey ?? '') <= lastSlotKey)
    .map((revision, index, keptRevisions) => {
      if (index < keptRevisions.length - 1) return revision;
      const isFollowedByPause = endsInPause || revision.isFollowedByPause;
      return { ...revision, lastSlotKey, isFollowedByPause };
    });
}

/**
 * Applies an edit, restart, pause or resume from today forward. It changes no earlier day, and
 * neither reopens a logged or skipped injection nor loses a pending one.
 */
export function reviseSchedule(
  schedule: Schedule,
  { timing, active }: ScheduleChange,
  context: SlotContext,
): Schedule {
  const proposal = createSchedule(schedule, { ...timing, endDate: null }, context.nowMs);
  const input = { schedule, proposal, context };
  const immutableSlot = findLastImmutableSlot(schedule, context);
  const displacedSlot = active ? findDisplacedSlot(input, immutableSlot) : null;
  const lastKeptSlot =
    displacedSlot && !isAfterEndDate(displacedSlot, timing) ? displacedSlot : immutableSlot;

  const today = getToday(context);
  const endsInPause = !active || getScheduleState(schedule, today) === 'ended';
  return {
    ...schedule,
    ...getTiming(timing),
    active,
    firstSlotKey: findFirstNewSlot(input, lastKeptSlot)?.key ?? null,
    revisions: lastKeptSlot
      ? truncateRevisions(listRevisions(schedule), lastKeptSlot.key, endsInPause)
      : [],
  };
}

export const pauseSchedule = (schedule: Schedule, context: SlotContext): Schedule =>
  reviseSchedule(schedule, { timing: schedule, active: false }, context);

/** Ends the schedule from today forward and keeps its past slots. */
export const archiveSchedule = (schedule: Schedule, context: SlotContext): Schedule => ({
  ...pauseSchedule(schedule, context),
  archivedAt: toTimestamp(context.nowMs),
});
