import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '../types/schedule';

export type DeviceLocale = {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  firstWeekday: Weekday;
};

export interface LocaleService {
  getDeviceLocale(): DeviceLocale;
}

/** expo-localization counts from Sunday = 1; `Weekday` counts from Monday = 1. */
const WEEKDAY_BY_DEVICE_WEEKDAY = { 1: 7, 2: 1, 3: 2, 4: 3, 5: 4, 6: 5, 7: 6 } as const;
const MONDAY: Weekday = 1;

function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    decimalSeparator: locales[0].decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: firstWeekday === null ? MONDAY : WEEKDAY_BY_DEVICE_WEEKDAY[firstWeekday],
  };
}

export function createDeviceLocale(): LocaleService {
  return { getDeviceLocale };
}
