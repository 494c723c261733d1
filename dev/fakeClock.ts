import type { Clock } from '../services/clock';

export interface FakeClock extends Clock {
  /** `timestamp` is an ISO 8601 date and time with an offset. */
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

export function createFixedClock(timestamp: string, timeZone: string): Clock {
  const nowMs = parseTimestamp(timestamp);
  return { getNowMs: () => nowMs, getTimeZone: () => timeZone };
}

/** Follows `baseClock`, shifted by the calls to its controls. */
export function createFakeClock(baseClock: Clock): FakeClock {
  let offsetMs = 0;
  let timeZoneOverride: string | null = null;

  return {
    getNowMs: () => baseClock.getNowMs() + offsetMs,
    getTimeZone: () => timeZoneOverride ?? baseClock.getTimeZone(),

    setTime(timestamp) {
      offsetMs = parseTimestamp(timestamp) - baseClock.getNowMs();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTimeZone(timeZone) {
      timeZoneOverride = timeZone;
    },
  };
}

function parseTimestamp(timestamp: string): number {
  const timeMs = Date.parse(timestamp);
  if (Number.isNaN(timeMs)) throw new Error(`timestamp "${timestamp}" is not in ISO 8601 format`);
  return timeMs;
}
