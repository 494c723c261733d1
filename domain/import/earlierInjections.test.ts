import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { buildPlanContext } from '../../tests/helpers/importFixtures';
import { listEarlierDates } from './earlierInjections';

function listDates(schedule, firstDate, logs = []) {
  const { slotContext } = buildPlanContext({ logs });
  return listEarlierDates([schedule], firstDate, slotContext).map(({ date }) => date.slice(5));
}

test.each([
  ['weekly', {}, '2026-12-15', ['12-28', '12-21']],
  [
    'every 3.5 days',
    { frequency: 'every3_5', intervalHours: 84 },
    '2026-12-24',
    ['12-31', '12-28', '12-24'],
  ],
  [
    'on weekdays',
    { frequency: 'weekdays', intervalHours: 84, weekdays: [1, 5] },
    '2026-12-28',
    ['01-01', '12-28'],
  ],
  [
    'in a cycle',
    { frequency: 'daily', intervalHours: 24, cycle: { onDayCount: 2, offDayCount: 3 } },
    '2026-12-26',
    ['12-31', '12-30', '12-26'],
  ],
  [
    'monthly',
    { frequency: 'long', intervalHours: 720, longInterval: { count: 1, unit: 'months' } },
    '2026-10-10',
    ['12-04', '11-04'],
  ],
  [
    'two weeks on and one off',
    { weekCycle: { onWeekCount: 2, offWeekCount: 1, startDate: '2027-01-04' } },
    '2026-12-07',
    ['12-21', '12-14'],
  ],
])(
  'a schedule that is %s from 4 January continues backwards',
  (_name, timing, firstDate, expected) => {
    expect(listDates(buildSchedule(timing), firstDate)).toEqual(expected);
  },
);

test('a date with an entry nearby is not listed', () => {
  const logs = [buildLog({ takenAt: '2026-12-29T07:00:00.000Z' })];
  expect(listDates(buildSchedule(), '2026-12-15', logs)).toEqual(['12-21']);
});

test('no date is listed from the first slot on', () => {
  expect(listDates(buildSchedule(), '2027-01-04')).toEqual([]);
});

test('a schedule that starts far ahead lists only past dates', () => {
  expect(listDates(buildSchedule({ firstDate: '2027-02-01' }), '2027-01-05')).toEqual(['01-11']);
});
