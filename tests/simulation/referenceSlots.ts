// A second calculation of slots that imports nothing from the app. It steps from one injection to
// the next, where the app tests each day, and reads the zone's rules from Intl.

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

function isPlanned({ weekdays, cycle }: ReferenceTiming, wallClockMs: number, stepIndex: number) {
  if (weekdays) return weekdays.includes(new Date(wallClockMs).getUTCDay() || 7);
  return !cycle || stepIndex % (cycle.onDayCount + cycle.offDayCount) < cycle.onDayCount;
}

export function listReferenceSlots(timing: ReferenceTiming, periods: OffsetPeriod[]) {
  const stepMs = timing.weekdays ? DAY_MS : timing.intervalHours * HOUR_MS;
  const endMs = timing.endDate ? Date.parse(timing.endDate) + DAY_MS : TABLE_END_MS;
  const slots = [];
  [...timing.times].sort().forEach((time, timeIndex) => {
    let wallClockMs = Date.parse(`${timing.firstDate}T${time}Z`);
    for (let stepIndex = 0; wallClockMs < endMs; stepIndex++, wallClockMs += stepMs) {
      if (!isPlanned(timing, wallClockMs, stepIndex)) continue;
      const key = `${new Date(wallClockMs).toISOString().slice(0, 10)}#${timeIndex}`;
      slots.push({ key, dueAtMs: toInstantMs(wallClockMs, periods) });
    }
  });
  return slots.sort((first, second) => first.dueAtMs - second.dueAtMs);
}
