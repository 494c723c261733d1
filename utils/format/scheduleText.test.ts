import { buildTiming, type TimingOptions } from '../../dev/sampleData/recordBuilders';
import {
  BERLIN,
  EVERY_3_5_DAYS,
  TWICE_DAILY,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';
import { createFormatter } from './formatter';
import { createI18n } from '../i18n/i18n';
import { formatSchedule } from './scheduleText';

const formatter = createFormatter(createI18n().getFixedT('en'), {
  language: 'en',
  languageTag: 'en-GB',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  timeZone: BERLIN,
});

test.each<[string, TimingOptions]>([
  ['Weekly · Mon 08:00', {}],
  ['Mon 08:00 and Thu 20:00', EVERY_3_5_DAYS],
  ['Mon 20:00 and Fri 08:00', { ...EVERY_3_5_DAYS, reminderTime: '20:00' }],
  ['Mon and Thu · 08:00', TWICE_WEEKLY],
  ['Twice daily · 08:00 and 20:00', TWICE_DAILY],
  ['Every 10.5 days · 08:00 and 20:00', { frequency: 'custom', intervalHours: 252 }],
])('formatSchedule writes "%s"', (expectedText, options) => {
  expect(formatSchedule(buildTiming(options), formatter)).toBe(expectedText);
});
