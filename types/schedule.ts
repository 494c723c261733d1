import * as v from 'valibot';

import {
  INTERVAL_STEP_HOURS,
  MAX_ADVANCE_REMINDER_DAY_COUNT,
  MAX_CYCLE_DAY_COUNT,
  MAX_CYCLE_WEEK_COUNT,
  MAX_LONG_INTERVAL_COUNTS,
  MAX_TIMES_PER_DAY,
  MIN_INTERVAL_HOURS,
} from '../constants/limits';
import { DAYS_PER_WEEK } from '../constants/time';
import {
  CountSchema,
  IdSchema,
  LocalDateSchema,
  LocalTimeSchema,
  SlotKeySchema,
  TimestampSchema,
} from './fields';

export const INTERVAL_UNITS = ['days', 'weeks', 'months'] as const;

const createCountSchema = (maxCount: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(maxCount));

const CycleDayCountSchema = createCountSchema(MAX_CYCLE_DAY_COUNT);
const CycleWeekCountSchema = createCountSchema(MAX_CYCLE_WEEK_COUNT);
/** 1 is Monday and 7 is Sunday. */
const WeekdaySchema = v.picklist([1, 2, 3, 4, 5, 6, 7]);

export const TimingSchema = v.object({
  frequency: v.picklist([
    'weekly',
    'twiceWeekly',
    'every3_5',
    'daily',
    'custom',
    'weekdays',
    'long',
    'once',
  ]),
  /** Nominal for weekdays, months and a single injection. */
  intervalHours: v.pipe(
    v.number(),
    v.minValue(MIN_INTERVAL_HOURS),
    v.maxValue(MAX_LONG_INTERVAL_COUNTS.days * 24),
    v.multipleOf(INTERVAL_STEP_HOURS),
  ),
  /** The interval of the frequency `long`, as the user entered it. */
  longInterval: v.nullable(
    v.object({
      count: createCountSchema(MAX_LONG_INTERVAL_COUNTS.days),
      unit: v.picklist(INTERVAL_UNITS),
    }),
  ),
  /** The first planned day, from which the interval and `cycle` count. */
  anchorDate: LocalDateSchema,
  /** Each log of a slot from the anchor on restarts the interval. */
  countsFromLastLog: v.boolean(),
  /** The log that the anchor was counted from, with its date at that time. */
  startLog: v.nullable(v.object({ id: IdSchema, date: LocalDateSchema })),
  reminderTime: LocalTimeSchema,
  weekdays: v.nullable(v.pipe(v.array(WeekdaySchema), v.nonEmpty(), v.maxLength(DAYS_PER_WEEK))),
  extraReminderTimes: v.pipe(v.array(LocalTimeSchema), v.maxLength(MAX_TIMES_PER_DAY - 1)),
  /** Each replaces `reminderTime` on its weekday. */
  weekdayTimes: v.pipe(
    v.array(v.object({ weekday: WeekdaySchema, time: LocalTimeSchema })),
    v.maxLength(DAYS_PER_WEEK),
  ),
  advanceReminderDayCount: v.nullable(createCountSchema(MAX_ADVANCE_REMINDER_DAY_COUNT)),
  cycle: v.nullable(
    v.object({ onDayCount: CycleDayCountSchema, offDayCount: CycleDayCountSchema }),
  ),
  /** It has its own start, so that moving an injection does not go back to week 1. */
  weekCycle: v.nullable(
    v.object({
      onWeekCount: CycleWeekCountSchema,
      offWeekCount: CycleWeekCountSchema,
      startDate: LocalDateSchema,
    }),
  ),
  endDate: v.nullable(LocalDateSchema),
});

/** The first of a timing's slots, where it does not start at its anchor. */
const StartSchema = v.object({
  firstSlotKey: v.nullable(SlotKeySchema),
  /** Added to the slot indexes on the day of `firstSlotKey`, past those that earlier timings used. */
  firstDayIndexOffset: CountSchema,
});

/** An earlier timing, limited to the slots from `firstSlotKey` through `lastSlotKey`. */
const RevisionSchema = v.object({
  ...TimingSchema.entries,
  ...StartSchema.entries,
  lastSlotKey: SlotKeySchema,
  isFollowedByPause: v.boolean(),
});

/** Everything that decides which slots a schedule has, and what became of the unlogged ones. */
const TimelineSchema = v.object({
  ...TimingSchema.entries,
  ...StartSchema.entries,
  active: v.boolean(),
  revisions: v.array(RevisionSchema),
  /**
   * The latest slot that was over at each change, oldest first. The last and those before it never
   * open again. The earlier keys take its place when a change turns out to have a wrong date.
   */
  closedSlotKeys: v.array(SlotKeySchema),
  movedSlotKeys: v.array(SlotKeySchema),
  /** Slots that count only where logged: those in a pause, or put right after a log by travel. */
  droppedSlotKeys: v.array(SlotKeySchema),
  createdAt: TimestampSchema,
  /** The time of the last edit, restart, pause, resume or zone change. */
  changedAt: TimestampSchema,
  archivedAt: v.nullable(TimestampSchema),
});

/** The timeline from before the clock jumped, kept while it is unknown which time was wrong. */
const ClockJumpSchema = v.object({
  detectedAt: TimestampSchema,
  /** The schedule's anchor just after the jump, by which a later restart is recognised. */
  anchorDate: LocalDateSchema,
  /** A clock that jumps to this time or later brings `timeline` back. */
  latestRecordAt: TimestampSchema,
  timeline: TimelineSchema,
});

export const ScheduleSchema = v.object({
  id: IdSchema,
  compoundId: IdSchema,
  ...TimelineSchema.entries,
  clockJump: v.nullable(ClockJumpSchema),
  /** The zones that the schedule has left, oldest first. */
  earlierTimeZones: v.array(v.object({ timeZone: v.string(), until: TimestampSchema })),
  notificationIds: v.array(v.string()),
  updatedAt: TimestampSchema,
});

export type Timing = v.InferOutput<typeof TimingSchema>;
export type Revision = v.InferOutput<typeof RevisionSchema>;
export type Schedule = v.InferOutput<typeof ScheduleSchema>;
export type Frequency = Timing['frequency'];
export type Weekday = NonNullable<Timing['weekdays']>[number];
export type WeekCycle = NonNullable<Timing['weekCycle']>;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];
