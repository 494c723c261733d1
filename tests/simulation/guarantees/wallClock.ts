export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

/** `2027-01-04 08:00` */
export function toWallClock(instantMs: number, timeZone: string): string {
  if (!formatsByZone.has(timeZone)) {
    const options = { timeZone, dateStyle: 'short', timeStyle: 'short' } as const;
    formatsByZone.set(timeZone, new Intl.DateTimeFormat('sv-SE', options));
  }
  return formatsByZone.get(timeZone).format(instantMs);
}

export const toDate = (instantMs: number, timeZone: string) =>
  toWallClock(instantMs, timeZone).slice(0, 10);

export const toTimeOfDay = (instantMs: number, timeZone: string) =>
  toWallClock(instantMs, timeZone).slice(11);
