import { listSlots } from '../../dev/sampleData/listSlots';
import { buildLog, type TimingOptions } from '../../dev/sampleData/recordBuilders';
import { getLocalTime, resolveLocalTime, toTimestamp } from '../../domain/time/localTime';
import { createLogIndex } from '../../domain/logs/logIndex';
import type { SlotContext } from '../../domain/schedules/slotStatus';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { Slot } from '../../types/slot';

export const BERLIN = 'Europe/Berlin';

export const DAILY: TimingOptions = { frequency: 'daily', intervalHours: 24 };
export const TWICE_DAILY: TimingOptions = { ...DAILY, extraReminderTimes: ['20:00'] };
export const EVERY_3_5_DAYS: TimingOptions = { frequency: 'every3_5', intervalHours: 84 };
export const TWICE_WEEKLY: TimingOptions = {
  frequency: 'twiceWeekly',
  intervalHours: 84,
  weekdays: [1, 4],
};

export const EVERY_12_WEEKS: TimingOptions = {
  frequency: 'long',
  intervalHours: 12 * 168,
  longInterval: { count: 12, unit: 'weeks' },
};
export const MONTHLY: TimingOptions = {
  frequency: 'long',
  intervalHours: 720,
  longInterval: { count: 1, unit: 'months' },
};
export const EVERY_5_DAYS_COUNTED: TimingOptions = {
  frequency: 'custom',
  intervalHours: 120,
  countsFromLastLog: true,
};

/** `dateTime` is a wall-clock time in 2027, as `MM-DD HH:mm`. */
export const toInstantMs = (dateTime: string, timeZone = BERLIN) =>
  resolveLocalTime(`2027-${dateTime.slice(0, 5)}`, dateTime.slice(6), timeZone);

export const toBerlinTimestamp = (dateTime: string) => toTimestamp(toInstantMs(dateTime));

/** A log of `schedule-1`, taken at 08:00 on the slot's date unless `dateTime` is given. */
export const buildSlotLog = (slotKey: string, dateTime = `${slotKey.slice(5, 10)} 08:00`) =>
  buildLog({
    id: `log-${slotKey}`,
    scheduleId: 'schedule-1',
    slotKey,
    takenAt: toBerlinTimestamp(dateTime),
  });

export type ContextOptions = {
  logs?: InjectionLog[];
  /** Slot keys of `schedule-1`. */
  skippedKeys?: string[];
  /** Slot keys of `schedule-1`. */
  unconfirmedKeys?: string[];
  timeZone?: string;
  hasLostLogs?: boolean;
};

export function buildContext(dateTime: string, options: ContextOptions = {}): SlotContext {
  const { logs = [], skippedKeys = [], timeZone = BERLIN, hasLostLogs = false } = options;
  return {
    nowMs: toInstantMs(dateTime, timeZone),
    scheduleTimeZone: timeZone,
    displayTimeZone: timeZone,
    logIndex: createLogIndex(logs),
    skippedSlotIds: new Set(skippedKeys.map((key) => `schedule-1/${key}`)),
    unconfirmedSlotIds: options.unconfirmedKeys?.map((key) => `schedule-1/${key}`) ?? [],
    hasLostLogs,
  };
}

/** For the slots of a schedule that no log moves. */
export const buildZoneContext = (timeZone = BERLIN) => buildContext('01-01 00:00', { timeZone });

/** `01-04#0 08:00`: the key without its year, and the wall-clock due time. */
export const describeSlot = (slot: Slot, timeZone = BERLIN) =>
  `${slot.key.slice(5)} ${getLocalTime(slot.dueAtMs, timeZone)}`;

/** The slots from the start of `firstDate` to the end of `lastDate`, both `MM-DD`. */
export function describeSlots(
  schedule: Schedule,
  firstDate: string,
  lastDate: string,
  timeZone = BERLIN,
) {
  const range = {
    fromMs: toInstantMs(`${firstDate} 00:00`, timeZone),
    toMs: toInstantMs(`${lastDate} 23:59`, timeZone),
  };
  return listSlots(schedule, range, buildZoneContext(timeZone)).map((slot) =>
    describeSlot(slot, timeZone),
  );
}
