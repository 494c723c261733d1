import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import {
  buildContext,
  buildSlotLog,
  toBerlinTimestamp,
  TWICE_DAILY,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';
import { getRoutineDuration, summarizeRecentWeeks } from './routineProgress';

const { compoundId } = buildSchedule();
const LOGS = [buildSlotLog('2027-01-04#0'), buildSlotLog('2027-01-11#0')];

describe('getRoutineDuration', () => {
  const getDuration = (dateTime: string, schedule = buildSchedule()) =>
    getRoutineDuration(compoundId, [schedule], buildContext(dateTime, { logs: LOGS }));

  test('is null without logs', () => {
    expect(getRoutineDuration(compoundId, [], buildContext('01-14 09:00'))).toBeNull();
  });

  test.each([
    ['01-17 23:00', 2],
    ['01-18 00:00', 3],
  ])('at %s it is week %i', (dateTime, weekCount) => {
    expect(getDuration(dateTime)).toEqual({ firstDate: '2027-01-04', lastDate: null, weekCount });
  });

  test('a paused routine stops counting at its last log', () => {
    expect(getDuration('03-01 09:00', buildSchedule({}, { active: false }))).toEqual({
      firstDate: '2027-01-04',
      lastDate: '2027-01-11',
      weekCount: 2,
    });
  });

  test('a first log ahead of the clock is week 1', () => {
    expect(getDuration('01-01 09:00')?.weekCount).toBe(1);
  });
});

describe('summarizeRecentWeeks', () => {
  const summarize = (
    context: ReturnType<typeof buildContext>,
    schedules = [buildSchedule()],
    firstWeekday: 1 | 7 = 1,
  ) => summarizeRecentWeeks({ compoundId, firstWeekday }, schedules, context);
  const listLastTwoWeeks = ({ rows }: ReturnType<typeof summarize>) =>
    rows.map(({ weekday, statuses }) => [weekday, ...statuses.slice(-2)]);

  test('has a row for each planned weekday', () => {
    const context = buildContext('01-13 09:00', { logs: LOGS, skippedKeys: ['2027-01-07#0'] });
    expect(listLastTwoWeeks(summarize(context, [buildSchedule(TWICE_WEEKLY)]))).toEqual([
      [1, 'logged', 'logged'],
      [4, 'skipped', 'upcoming'],
    ]);
  });

  test('a late log marks the day of its slot', () => {
    const logs = [buildSlotLog('2027-01-11#0', '01-13 08:00')];
    expect(listLastTwoWeeks(summarize(buildContext('01-14 09:00', { logs })))).toEqual([
      [1, 'missed', 'logged'],
    ]);
  });

  test('a log without a slot is counted apart from the planned ones', () => {
    const logs = [...LOGS, buildLog({ takenAt: toBerlinTimestamp('01-13 08:00') })];
    expect(summarize(buildContext('01-14 09:00', { logs }))).toMatchObject({
      loggedCount: 2,
      plannedCount: 2,
      unscheduledCount: 1,
    });
  });

  test('a day with one of two slots logged reads missed', () => {
    const context = buildContext('01-14 09:00', { logs: LOGS });
    expect(listLastTwoWeeks(summarize(context, [buildSchedule(TWICE_DAILY)]))[0]).toEqual([
      1,
      'missed',
      'missed',
    ]);
  });

  test('slots before the twelve weeks are not counted', () => {
    expect(summarize(buildContext('04-06 09:00', { logs: LOGS }))).toMatchObject({
      loggedCount: 0,
      plannedCount: 12,
      missedCount: 11,
    });
  });

  test('weeks start on the chosen weekday', () => {
    const context = buildContext('01-17 09:00', { logs: LOGS });
    expect(listLastTwoWeeks(summarize(context, [buildSchedule()], 7))).toEqual([
      [1, 'logged', 'upcoming'],
    ]);
  });
});
