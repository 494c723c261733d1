import type { DeviceLocale, LocaleService } from '../services/locale';

const DEFAULT_LOCALE: DeviceLocale = {
  languageTags: ['en-GB'],
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
};

export interface FakeLocale extends LocaleService {
  setDeviceLocale(changes: Partial<DeviceLocale>): void;
}

export function createFakeLocale(overrides: Partial<DeviceLocale> = {}): FakeLocale {
  let deviceLocale = { ...DEFAULT_LOCALE, ...overrides };

  return {
    getDeviceLocale: () => deviceLocale,
    setDeviceLocale(changes) {
      deviceLocale = { ...deviceLocale, ...changes };
    },
  };
}
