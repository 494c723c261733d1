import { getCalendars } from 'expo-localization';

import { createDeviceClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  jest.useFakeTimers({ now: 1_799_049_600_000 });
  expect(createDeviceClock().getNowMs()).toBe(1_799_049_600_000);
});

test('returns the new zone after the system zone changes', () => {
  const clock = createDeviceClock();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  clock.getTimeZone();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);
  expect(clock.getTimeZone()).toBe('Asia/Kolkata');
});

test('uses UTC when the system reports no zone', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);
  expect(createDeviceClock().getTimeZone()).toBe('UTC');
});
