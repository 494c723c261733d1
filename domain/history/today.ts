import sortBy from 'lodash/sortBy';

import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule, Weekday } from '../../types/schedule';
import type { Site } from '../../types/site';
import type { TrackedSlot } from '../../types/slot';
import type { SnoozedSlot } from '../../types/snoozedSlot';
import { addDays, getLocalDate, toEpochDay, toWeekday } from '../time/localTime';
import { findLatestLog } from '../logs/logIndex';
import { getReminderTimeMs } from '../reminders/reminderTime';
import { suggestSite } from '../sites/rotation';
import { findFutureLog, findRecentLog } from '../schedules/recentLog';
import { type CycleStatus, findDifferingHomeZone, getCycleStatus } from '../schedules/slotNotes';
import {
  findNextSlot,
  isOpen,
  isUnconfirmed,
  listPendingSlots,
  type SlotContext,
} from '../schedules/slotStatus';
import { findCurrentSchedule } from '../schedules/timing';

/** `unconfirmed` is a past slot whose injection may have been taken already. */
export const PAST_URGENCIES = ['overdue', 'dueNow', 'unconfirmed'] as const;
export const COMING_URGENCIES = ['dueToday', 'dueLater'] as const;
/** Most urgent first. */
const URGENCIES = [...PAST_URGENCIES, ...COMING_URGENCIES];

type Urgency = (typeof URGENCIES)[number];

/** What a card asks in place of prompting an injection. */
export type CardQuestion =
  { type: 'futureLog'; log: InjectionLog } | { type: 'afterBackup'; slot: TrackedSlot };

export type CompoundSummary = {
  compound: Compound;
  nextSite: Site | null;
  lastLog: InjectionLog | null;
  lastSite: Site | null;
  question: CardQuestion | null;
};

export type DueItem = CompoundSummary & {
  schedule: Schedule;
  /** The schedule's first pending slot. */
  slot: TrackedSlot;
  urgency: Urgency;
  /** A log so recent that the card leads with it and urges nothing. */
  recentLog: InjectionLog | null;
  /** The slot after a `slot` that is overdue or unconfirmed, unless a log would move it. */
  followingSlot: TrackedSlot | null;
  /** The time of a reminder that is still to come and differs from the due time. */
  snoozedUntilMs: number | null;
  cycleStatus: CycleStatus | null;
  /** The zone that the schedule keeps, where `slot` has another time there. */
  homeTimeZone: string | null;
};

type TodayRecords = {
  compounds: Compound[];
  schedules: Schedule[];
  sites: Site[];
  snoozedSlots: SnoozedSlot[];
};

export type TodayPlan = {
  /** One for each schedule with a pending slot, most urgent first. */
  dueItems: DueItem[];
  asNeededItems: CompoundSummary[];
  /** A schedule is paused or has no slot left. */
  hasInactiveSchedule: boolean;
  /** Set where the two lists hold exactly one routine. */
  onlyCompoundId: string | null;
};

function summarizeCompound(
  compound: Compound,
  records: TodayRecords,
  context: SlotContext,
): CompoundSummary {
  const { sites } = records;
  const { logIndex, nowMs } = context;
  const futureLog = findFutureLog(compound.id, context);
  const lastLog = findLatestLog(logIndex.byCompoundId, compound.id);
  return {
    compound,
    nextSite: suggestSite(compound, { sites, logIndex, nowMs }),
    lastLog,
    lastSite: sites.find(({ id }) => id === lastLog?.siteId) ?? null,
    question: futureLog && { type: 'futureLog', log: futureLog },
  };
}

function getUrgency(slot: TrackedSlot, mayBeTaken: boolean, context: SlotContext): Urgency {
  const { nowMs, displayTimeZone } = context;
  if (isOpen(slot) && !mayBeTaken) return slot.status === 'overdue' ? 'overdue' : 'dueNow';
  if (slot.dueAtMs <= nowMs) return 'unconfirmed';
  const isToday =
    getLocalDate(slot.dueAtMs, displayTimeZone) === getLocalDate(nowMs, displayTimeZone);
  return isToday ? 'dueToday' : 'dueLater';
}

function findDueSlot(schedule: Schedule, snoozedSlots: SnoozedSlot[], context: SlotContext) {
  const [slot] = listPendingSlots(schedule, 1, context);
  if (!slot) return null;
  const reminderTimeMs = getReminderTimeMs(slot, snoozedSlots);
  const isSnoozed = reminderTimeMs !== slot.dueAtMs && reminderTimeMs > context.nowMs;
  const recentLog = findRecentLog(slot, context.logIndex, context.nowMs);
  const isAfterBackup = isOpen(slot) && isUnconfirmed(slot, context);
  const mayBeTaken =
    isAfterBackup || recentLog !== null || findFutureLog(slot.compoundId, context) !== null;
  const urgency = getUrgency(slot, mayBeTaken, context);
  const isLate = urgency === 'overdue' || urgency === 'unconfirmed';
  return {
    ...(isAfterBackup && !recentLog && { question: { type: 'afterBackup', slot } as const }),
    schedule,
    slot,
    urgency,
    recentLog,
    followingSlot: isLate && !schedule.countsFromLastLog ? findNextSlot(schedule, context) : null,
    snoozedUntilMs: isSnoozed ? reminderTimeMs : null,
    cycleStatus: getCycleStatus(schedule, slot, context),
    homeTimeZone: findDifferingHomeZone(slot.dueAtMs, context),
  };
}

export function getTodayPlan(records: TodayRecords, context: SlotContext): TodayPlan {
  const dueItems: DueItem[] = [];
  const asNeededItems: CompoundSummary[] = [];
  let hasInactiveSchedule = false;

  for (const compound of records.compounds.filter(({ archivedAt }) => !archivedAt)) {
    const summary = summarizeCompound(compound, records, context);
    const schedule = findCurrentSchedule(records.schedules, compound.id);
    const dueSlot = schedule && findDueSlot(schedule, records.snoozedSlots, context);
    if (dueSlot) dueItems.push({ ...summary, ...dueSlot });
    else if (schedule) hasInactiveSchedule = true;
    else asNeededItems.push(summary);
  }
  const [firstItem, secondItem] = [...dueItems, ...asNeededItems];
  return {
    dueItems: sortBy(dueItems, ({ urgency }) => URGENCIES.indexOf(urgency), 'slot.dueAtMs'),
    asNeededItems,
    hasInactiveSchedule,
    onlyCompoundId: firstItem && !secondItem ? firstItem.compound.id : null,
  };
}

/** Rounds up, so that the countdown never reads zero before the due time. */
export const getCountdownMs = (dueAtMs: number, nowMs: number): number =>
  Math.ceil((dueAtMs - nowMs) / MINUTE_MS) * MINUTE_MS;

/** Rounds down to the largest unit that has elapsed: minutes, hours or days. */
export function getElapsedDurationMs(sinceMs: number, nowMs: number): number {
  const elapsedMs = Math.max(nowMs - sinceMs, 0);
  const unitMs = [DAY_MS, HOUR_MS].find((candidateMs) => candidateMs <= elapsedMs) ?? MINUTE_MS;
  return elapsedMs - (elapsedMs % unitMs);
}

/** The first date of the week that contains `date`. */
export function getWeekStartDate(date: LocalDate, firstWeekday: Weekday): LocalDate {
  const dayIndex = (toWeekday(toEpochDay(date)) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}
