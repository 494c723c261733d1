import { IANAZone } from 'luxon';
import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 1440;
const MAX_OFFSET_MINUTES = 14 * 60;

/** Zones that older phones know only by another name, or by a zone with the same offsets. */
const OLDER_ZONE_NAMES: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Buenos_Aires',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const TimingSchema = v.object({
  anchorAt: v.pipe(
    v.string(),
    v.check((text) => Number.isFinite(Date.parse(text))),
  ),
  anchorTimeZone: v.string(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  secondReminderTime: v.optional(v.unknown()),
});

const ScheduleSchema = v.object({
  ...TimingSchema.entries,
  firstSlotKey: v.optional(v.unknown()),
  revisions: v.array(TimingSchema),
  createdAt: v.unknown(),
});

type Timing = v.InferInput<typeof TimingSchema>;

/** An anchor was set at the reminder time of the first timing that has it, which gives its offset. */
function inferOffsetMinutes({ anchorAt, reminderTime }: Timing): number {
  const minuteOfDay = Number(reminderTime.slice(0, 2)) * 60 + Number(reminderTime.slice(3));
  const utcMinuteOfDay = (Date.parse(anchorAt) / MINUTE_MS) % DAY_MINUTES;
  const offsetMinutes = (minuteOfDay - utcMinuteOfDay + DAY_MINUTES) % DAY_MINUTES;
  return offsetMinutes > MAX_OFFSET_MINUTES ? offsetMinutes - DAY_MINUTES : offsetMinutes;
}

function getAnchorDate(timing: Timing, allTimings: Timing[]): string {
  const { anchorAt, anchorTimeZone } = timing;
  const anchorMs = Date.parse(anchorAt);
  const zone = [anchorTimeZone, OLDER_ZONE_NAMES[anchorTimeZone]]
    .map((name) => IANAZone.create(name ?? ''))
    .find(({ isValid }) => isValid);
  const offsetMinutes =
    zone?.offset(anchorMs) ??
    inferOffsetMinutes(allTimings.find((other) => other.anchorAt === anchorAt) ?? timing);
  return new Date(anchorMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** Stores each anchor as a local date, and starts the records of changes, travel and the clock. */
export const convertSchedules: MigrationStep = ({ schedules, settings }) => ({
  schedules: updateRecords(schedules, ScheduleSchema, (schedule) => {
    const convertTiming = (timing: Timing) => ({
      anchorDate: getAnchorDate(timing, [...schedule.revisions, schedule]),
      firstDayIndexOffset: 0,
      extraReminderTimes: timing.secondReminderTime ? [timing.secondReminderTime] : [],
      weekdayTimes: [],
      longInterval: null,
      countsFromLastLog: false,
      startLog: null,
      advanceReminderDayCount: null,
      weekCycle: null,
    });
    return {
      ...convertTiming(schedule),
      firstSlotKey: schedule.firstSlotKey ?? null,
      revisions: schedule.revisions.map((revision) => ({
        ...revision,
        ...convertTiming(revision),
      })),
      closedSlotKeys: [],
      movedSlotKeys: [],
      droppedSlotKeys: [],
      changedAt: schedule.createdAt,
      clockJump: null,
      earlierTimeZones: [],
    };
  }),
  settings: updateRecords(settings, v.object({}), () => ({
    lastTimeZoneChange: null,
    homeTimeZone: null,
  })),
});
