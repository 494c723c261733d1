// A second calculation of slots that imports nothing from the app. It steps from one injection to
// the next, where the app computes each day, and reads the zone's rules from Intl.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const TABLE_START_MS = Date.UTC(2026, 11, 1);
const TABLE_END_MS = Date.UTC(2029, 1, 1);

export type ReferenceTiming = {
  firstDate: string;
  times: string[];
  intervalHours: number;
  weekdays?: number[];
  cycle?: { onDayCount: number; offDayCount: number };
  endDate?: string;
  frequency?: string;
  longInterval?: { count: number; unit: string };
  weekCycle?: { onWeekCount: number; offWeekCount: number; startDate: string };
  weekdayTimes?: { weekday: number; time: string }[];
  /** Counts from the last log. Each slot in turn is logged this late, or not at all for null. */
  logDelayHours?: (number | null)[];
};

type OffsetPeriod = { fromMs: number; offsetMs: number };

export function listOffsetPeriods(timeZone: string): OffsetPeriod[] {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const readOffsetMs = (instantMs: number) =>
    Date.parse(`${format.format(instantMs).replace(' ', 'T')}Z`) - instantMs;

  const periods = [{ fromMs: -Infinity, offsetMs: readOffsetMs(TABLE_START_MS) }];
  for (let dayMs = TABLE_START_MS; dayMs < TABLE_END_MS; dayMs += DAY_MS) {
    const offsetMs = readOffsetMs(dayMs + DAY_MS);
    if (offsetMs === periods.at(-1).offsetMs) continue;
    let fromMs = dayMs;
    while (readOffsetMs(fromMs) !== offsetMs) fromMs += 15 * MINUTE_MS;
    periods.push({ fromMs, offsetMs });
  }
  return periods;
}

/** A skipped time keeps the offset from before the change, which moves it forward by the gap. */
function toInstantMs(wallClockMs: number, periods: OffsetPeriod[]): number {
  const index = periods.findIndex(
    ({ offsetMs }, periodIndex) =>
      wallClockMs - offsetMs < (periods[periodIndex + 1]?.fromMs ?? Infinity),
  );
  const isSkipped = wallClockMs - periods[index].offsetMs < periods[index].fromMs;
  return wallClockMs - periods[isSkipped ? index - 1 : index].offsetMs;
}

const toDate = (wallClockMs: number) => new Date(wallClockMs).toISOString().slice(0, 10);

const getWeekday = (wallClockMs: number) => new Date(wallClockMs).getUTCDay() || 7;

/** Counts the days of each month, and stops at the day number of the start or at the month's end. */
function addMonths(wallClockMs: number, monthCount: number): number {
  const dayNumber = new Date(wallClockMs).getUTCDate();
  let currentMs = wallClockMs - (dayNumber - 1) * DAY_MS;
  for (let count = 0; count < monthCount; currentMs += DAY_MS) {
    if (new Date(currentMs + DAY_MS).getUTCDate() === 1) count++;
  }
  for (let day = 1; day < dayNumber && new Date(currentMs + DAY_MS).getUTCDate() !== 1; day++) {
    currentMs += DAY_MS;
  }
  return currentMs;
}

function addSteps(timing: ReferenceTiming, wallClockMs: number, stepCount: number): number {
  if (timing.longInterval?.unit === 'months') {
    return addMonths(wallClockMs, stepCount * timing.longInterval.count);
  }
  return wallClockMs + stepCount * (timing.weekdays ? DAY_MS : timing.intervalHours * HOUR_MS);
}

function isPlanned(timing: ReferenceTiming, wallClockMs: number, stepIndex: number) {
  const { weekdays, cycle, weekCycle } = timing;
  if (weekCycle) {
    const weekIndex = Math.floor((wallClockMs - Date.parse(weekCycle.startDate)) / (7 * DAY_MS));
    const { onWeekCount, offWeekCount } = weekCycle;
    if (weekIndex % (onWeekCount + offWeekCount) >= onWeekCount) return false;
  }
  if (timing.frequency === 'once') return stepIndex === 0;
  if (weekdays) return weekdays.includes(getWeekday(wallClockMs));
  return !cycle || stepIndex % (cycle.onDayCount + cycle.offDayCount) < cycle.onDayCount;
}

/** The wall-clock times of the step at `wallClockMs`, which has the first of `timing.times`. */
function listStepTimes({ times, weekdayTimes = [] }: ReferenceTiming, wallClockMs: number) {
  const atTime = (time: string) => Date.parse(`${toDate(wallClockMs)}T${time}Z`);
  const replacement = weekdayTimes.find(({ weekday }) => weekday === getWeekday(wallClockMs));
  const firstMs = replacement ? atTime(replacement.time) : wallClockMs;
  return [firstMs, ...times.slice(1).map(atTime)].sort((first, second) => first - second);
}

function toWallClockMs(instantMs: number, periods: OffsetPeriod[]): number {
  return instantMs + periods.findLast(({ fromMs }) => fromMs <= instantMs).offsetMs;
}

/** With `timing.logDelayHours`, a slot has the `takenAtMs` of the log that fills it. */
export function listReferenceSlots(timing: ReferenceTiming, periods: OffsetPeriod[]) {
  const { times, logDelayHours = [null] } = timing;
  const endMs = timing.endDate ? Date.parse(timing.endDate) + DAY_MS : TABLE_END_MS;
  const slots = [];
  let originMs = Date.parse(`${timing.firstDate}T${times[0]}Z`);
  for (let stepIndex = 0; addSteps(timing, originMs, stepIndex) < endMs; stepIndex++) {
    const wallClockMs = addSteps(timing, originMs, stepIndex);
    if (!isPlanned(timing, wallClockMs, stepIndex)) continue;
    listStepTimes(timing, wallClockMs).forEach((timeMs, index) => {
      slots.push({ key: `${toDate(timeMs)}#${index}`, dueAtMs: toInstantMs(timeMs, periods) });
    });

    const delayHours = logDelayHours[slots.length % logDelayHours.length];
    if (delayHours === null) continue;
    const slot = slots.at(-1);
    slot.takenAtMs = slot.dueAtMs + delayHours * HOUR_MS;
    const keepsDate = delayHours >= 0 && delayHours <= 6;
    const countedDate = toDate(keepsDate ? wallClockMs : toWallClockMs(slot.takenAtMs, periods));
    originMs = Date.parse(`${countedDate}T${times[0]}Z`);
    stepIndex = 0;
  }
  // Only a skipped time can reach the slot after it.
  for (let index = slots.length - 2; index >= 0; index--) {
    slots[index].dueAtMs = Math.min(slots[index].dueAtMs, slots[index + 1].dueAtMs - MINUTE_MS);
  }
  return slots;
}
