import { IANAZone } from 'luxon';
import * as v from 'valibot';

import {
  INTERVAL_STEP_HOURS,
  MAX_CYCLE_DAY_COUNT,
  MAX_INTERVAL_HOURS,
  MIN_INTERVAL_HOURS,
} from '../constants/limits';
import {
  IdSchema,
  LocalDateSchema,
  LocalTimeSchema,
  SlotKeySchema,
  TimestampSchema,
} from './fields';

export const TimeZoneSchema = v.pipe(
  v.string(),
  v.check((name) => IANAZone.create(name).isValid),
);

const CycleDayCountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_CYCLE_DAY_COUNT),
);

export const TimingSchema = v.object({
  frequency: v.picklist(['weekly', 'twiceWeekly', 'every3_5', 'daily', 'custom', 'weekdays']),
  /** Nominal where `weekdays` is set. */
  intervalHours: v.pipe(
    v.number(),
    v.minValue(MIN_INTERVAL_HOURS),
    v.maxValue(MAX_INTERVAL_HOURS),
    v.multipleOf(INTERVAL_STEP_HOURS),
  ),
  anchorAt: TimestampSchema,
  anchorTimeZone: TimeZoneSchema,
  reminderTime: LocalTimeSchema,
  /** 1 is Monday and 7 is Sunday. */
  weekdays: v.nullable(v.pipe(v.array(v.picklist([1, 2, 3, 4, 5, 6, 7])), v.nonEmpty())),
  secondReminderTime: v.nullable(LocalTimeSchema),
  cycle: v.nullable(
    v.object({ onDayCount: CycleDayCountSchema, offDayCount: CycleDayCountSchema }),
  ),
  endDate: v.nullable(LocalDateSchema),
});

/** An earlier timing, limited to the slots from `firstSlotKey` through `lastSlotKey`. */
const RevisionSchema = v.object({
  ...TimingSchema.entries,
  firstSlotKey: v.nullable(SlotKeySchema),
  lastSlotKey: SlotKeySchema,
  isFollowedByPause: v.boolean(),
});

export const ScheduleSchema = v.object({
  id: IdSchema,
  compoundId: IdSchema,
  ...TimingSchema.entries,
  /** The current timing has no slot before this key. Null where it starts at its anchor. */
  firstSlotKey: v.nullish(SlotKeySchema, null),
  active: v.boolean(),
  notificationIds: v.array(v.string()),
  revisions: v.array(RevisionSchema),
  createdAt: TimestampSchema,
  archivedAt: v.nullable(TimestampSchema),
  updatedAt: TimestampSchema,
});

export type Timing = v.InferOutput<typeof TimingSchema>;
export type Revision = v.InferOutput<typeof RevisionSchema>;
export type Schedule = v.InferOutput<typeof ScheduleSchema>;
export type Frequency = Timing['frequency'];
export type Weekday = NonNullable<Timing['weekdays']>[number];
