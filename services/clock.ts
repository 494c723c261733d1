import { getCalendars } from 'expo-localization';

export interface Clock {
  getNowMs(): number;
  /** The IANA name of the phone's current zone. */
  getTimeZone(): string;
}

export function createDeviceClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    // Read from the system on every call: Hermes can keep the zone that it started with.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
