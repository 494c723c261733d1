import { getCalendars, getLocales } from 'expo-localization';

import { createDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const { getDeviceLocale } = createDeviceLocale();

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageTag: 'de-DE', decimalSeparator: ',' },
    { languageTag: 'en-US', decimalSeparator: '.' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 2 }]);
});

test('maps the system locales and calendar', () => {
  expect(getDeviceLocale()).toEqual({
    languageTags: ['de-DE', 'en-US'],
    decimalSeparator: ',',
    uses24HourClock: false,
    firstWeekday: 1,
  });
});

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('converts %s to its ISO weekday', (_name, firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday }]);
  expect(getDeviceLocale().firstWeekday).toBe(expectedWeekday);
});

test('uses a point for any decimal separator other than a comma', () => {
  getLocales.mockReturnValue([{ languageTag: 'ar-EG', decimalSeparator: '٫' }]);
  expect(getDeviceLocale().decimalSeparator).toBe('.');
});

test('defaults to Monday and 24 hours when the system reports neither', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);
  expect(getDeviceLocale()).toMatchObject({ uses24HourClock: true, firstWeekday: 1 });
});
