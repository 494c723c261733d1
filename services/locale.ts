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
