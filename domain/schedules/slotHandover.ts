// A change hands a schedule over from its old timing to the new one at the moment it is made. The
// old timing keeps every slot up to then, and the new one supplies the injections still to come.

import minBy from 'lodash/minBy';

import { DAY_MS } from '../../constants/time';
import type { Schedule } from '../../types/schedule';
import type { SlotStatus, TrackedSlot } from '../../types/slot';
import { getLogGroup } from '../logs/logIndex';
import { getLocalEpochDay, resolveWallClock } from '../time/localTime';
import { findLogSince, isAheadOfClock } from './recentLog';
import { findFirst, takeWhile } from './sequence';
import {
  findLatestSlot,
  getSlotDate,
  getSlotOrdinal,
  iterateSlots,
  iterateSlotsFrom,
  type ScheduledSlot,
  toSlotReference,
} from './slots';
import { findTrackedSlot, isOpen, type SlotContext } from './slotStatus';
import { getCoveringGapMs, hasSameCadence } from './timing';

type HandoverInput = {
  /** The schedule before the change. */
  schedule: Schedule;
  /** The new timing as a schedule of its own, without earlier timings. */
  proposal: Schedule;
  context: SlotContext;
};

type Handover = {
  /** The latest slot that is due, and the later ones that the old timing keeps, earliest first. */
  keptSlots: ScheduledSlot[];
  /** Keyed as in `proposal`, and found without regard to its end date. */
  firstNewSlot: ScheduledSlot | null;
  /** The open or skipped slots whose injection `firstNewSlot` takes over. */
  movedSlots: ScheduledSlot[];
};

const toEndless = (schedule: Schedule): Schedule => ({ ...schedule, active: true, endDate: null });

const isRestart = ({ schedule, proposal }: HandoverInput): boolean =>
  schedule.anchorDate !== proposal.anchorDate;

function getStatus(slot: ScheduledSlot, { schedule, context }: HandoverInput): SlotStatus {
  return findTrackedSlot([schedule], toSlotReference(slot), context)?.status ?? 'missed';
}

function listCadenceSlots(schedule: Schedule, cadenceDay: number, context: SlotContext) {
  const slots = iterateSlots(schedule, Math.floor(cadenceDay), context);
  return takeWhile(slots, (slot) => slot.cadenceDay <= cadenceDay).filter(
    (slot) => slot.cadenceDay === cadenceDay && !schedule.movedSlotKeys.includes(slot.key),
  );
}

/**
 * The slot of `target` that is the same injection as `slot` of `source`. Slots of one cadence day
 * pair up in order where both have equally many, and otherwise where each is the other's nearest.
 */
function findCounterpart(
  slot: ScheduledSlot,
  source: Schedule,
  target: Schedule,
  context: SlotContext,
) {
  const sourceSlots = listCadenceSlots(source, slot.cadenceDay, context);
  const targetSlots = listCadenceSlots(target, slot.cadenceDay, context);
  if (sourceSlots.length === targetSlots.length) {
    return targetSlots[sourceSlots.findIndex(({ key }) => key === slot.key)] ?? null;
  }
  const findNearest = (slots: ScheduledSlot[], { dueAtMs }: ScheduledSlot) =>
    minBy(slots, (candidate) => Math.abs(candidate.dueAtMs - dueAtMs));
  const nearest = findNearest(targetSlots, slot);
  return nearest && findNearest(sourceSlots, nearest)?.key === slot.key ? nearest : null;
}

function precedesLoggedSlot({ key }: ScheduledSlot, { schedule, context }: HandoverInput): boolean {
  const loggedKey = getLogGroup(context.logIndex.byScheduleId, schedule.id).findLast(
    ({ takenAt }) => !isAheadOfClock(takenAt, context.nowMs),
  )?.slotKey;
  return typeof loggedKey === 'string' && getSlotOrdinal(key) < getSlotOrdinal(loggedKey);
}

/** Whether the old timing keeps `slot`, which is not yet due. It keeps all up to `keptUntilMs`. */
function isKept(slot: ScheduledSlot, keptUntilMs: number, input: HandoverInput): boolean {
  const { schedule, proposal, context } = input;
  const date = getSlotDate(slot.key);
  const status = getStatus(slot, input);
  if ((status !== 'upcoming' && status !== 'skipped') || precedesLoggedSlot(slot, input))
    return true;
  if (!proposal.active || (proposal.endDate && date > proposal.endDate)) return false;
  if (status === 'skipped') return !isRestart(input) || date < proposal.anchorDate;
  // An injection whose new time has already passed stays at its old time, or it would be lost.
  const counterpart = findCounterpart(slot, schedule, proposal, context);
  return counterpart !== null && counterpart.dueAtMs <= keptUntilMs;
}

function listKeptSlots(input: HandoverInput): ScheduledSlot[] {
  const { context } = input;
  const { nowMs } = context;
  const latestSlot = findLatestSlot(input.schedule, nowMs, context);
  const keptSlots = latestSlot ? [latestSlot] : [];
  let keptUntilMs = nowMs;
  for (const slot of iterateSlotsFrom(input.schedule, nowMs + 1, context)) {
    if (!isKept(slot, keptUntilMs, input)) break;
    keptSlots.push(slot);
    keptUntilMs = slot.dueAtMs;
  }
  return keptSlots;
}

/**
 * Whether a log stands for a newly planned slot: one from half a gap before it on, or from the start
 * of its day where that has no other slot.
 */
export function repeatsLog(
  { compoundId, dueAtMs, gapMs }: Pick<TrackedSlot, 'compoundId' | 'dueAtMs' | 'gapMs'>,
  context: SlotContext,
): boolean {
  const { scheduleTimeZone } = context;
  const dayStartMs = resolveWallClock(
    getLocalEpochDay(dueAtMs, scheduleTimeZone),
    0,
    scheduleTimeZone,
  );
  const fromMs = Math.min(dueAtMs - gapMs / 2, gapMs >= DAY_MS ? dayStartMs : Infinity);
  return findLogSince(compoundId, fromMs, context) !== null;
}

/** Whether `slot` of the new timing is an injection that has not been dealt with. */
function isStillToCome(slot: ScheduledSlot, keptUntilMs: number, input: HandoverInput): boolean {
  const { schedule, proposal, context } = input;
  const oldSlot = findCounterpart(slot, toEndless(proposal), schedule, context);
  if (oldSlot && oldSlot.dueAtMs > keptUntilMs) return true;

  const status = oldSlot && getStatus(oldSlot, input);
  if (status && isOpen({ status })) return true;
  if (status && !(isRestart(input) && status === 'skipped')) return false;
  const gapMs = Math.min(getCoveringGapMs(schedule), getCoveringGapMs(proposal));
  return !repeatsLog({ compoundId: schedule.compoundId, dueAtMs: slot.dueAtMs, gapMs }, context);
}

/** Whether the change gives the next injection another day, or the open slot a later time. */
function isMoved(openSlot: ScheduledSlot, firstNewSlot: ScheduledSlot, input: HandoverInput) {
  const { schedule, proposal, context } = input;
  const { nowMs } = context;
  const counterpart = findCounterpart(openSlot, schedule, toEndless(proposal), context);
  if (counterpart?.key === firstNewSlot.key) return true;
  if (hasSameCadence(schedule, proposal) && !isRestart(input)) return false;
  // A skip that stands for a slot of the new timing has to go on doing so.
  if (counterpart && counterpart.dueAtMs > nowMs && !isRestart(input)) return false;
  // A count from the last log by which an injection is due already leaves the open one in place.
  if (proposal.startLog && findLatestSlot(toEndless(proposal), nowMs, context)) return false;

  const [oldNextSlot] = iterateSlotsFrom(toEndless(schedule), nowMs + 1, context);
  if (oldNextSlot?.cadenceDay !== firstNewSlot.cadenceDay) return true;
  // A restart from the day that was next anyway still gives up the open slot's day.
  return hasSameCadence(schedule, proposal) && counterpart === null;
}

export function planHandover(input: HandoverInput): Handover {
  const { context } = input;
  const { nowMs } = context;
  const keptSlots = listKeptSlots(input);
  const keptUntilMs = Math.max(nowMs, ...keptSlots.map(({ dueAtMs }) => dueAtMs));
  const firstNewSlot = findFirst(
    iterateSlotsFrom(toEndless(input.proposal), keptUntilMs + 1, context),
    (slot) => isStillToCome(slot, keptUntilMs, input),
  );
  // A skipped slot counts, so that undoing the skip does not prompt the injection a second time.
  const movedSlots = keptSlots.filter((slot) => {
    const status = getStatus(slot, input);
    const isMovable = isOpen({ status }) || status === 'skipped';
    return isMovable && firstNewSlot !== null && isMoved(slot, firstNewSlot, input);
  });
  return { keptSlots, firstNewSlot, movedSlots };
}
