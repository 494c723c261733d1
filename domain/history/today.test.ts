import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildSchedule,
} from '../../dev/sampleData/recordBuilders';
import {
  buildContext,
  buildSlotLog,
  type ContextOptions,
  DAILY,
  toBerlinTimestamp,
  toInstantMs,
  TWICE_DAILY,
} from '../../tests/helpers/slotFixtures';
import { addMissingBuiltInSites } from '../sites/siteCatalog';
import { getCountdownMs, getElapsedDurationMs, getTodayPlan, getWeekStartDate } from './today';

type Records = Partial<Parameters<typeof getTodayPlan>[0]>;

/** One hormone, weekly on Monday at 08:00 from 4 January, unless `records` differ. */
function getPlan(dateTime: string, records: Records = {}, options: ContextOptions = {}) {
  const {
    compounds = [buildHormone()],
    schedules = [buildSchedule()],
    snoozedSlots = [],
  } = records;
  const sites = addMissingBuiltInSites([]);
  return getTodayPlan(
    { compounds, schedules, sites, snoozedSlots },
    buildContext(dateTime, options),
  );
}

const getFirstItem = (...args: Parameters<typeof getPlan>) => getPlan(...args).dueItems[0];

describe('getTodayPlan', () => {
  test.each([
    ['01-03 23:59', 'dueLater'],
    ['01-04 00:00', 'dueToday'],
    ['01-04 08:00', 'dueNow'],
    ['01-04 09:59', 'dueNow'],
    ['01-04 10:00', 'overdue'],
    ['01-10 23:59', 'overdue'],
  ])('at %s a slot of 4 January 08:00 is %s', (dateTime, expectedUrgency) => {
    expect(getFirstItem(dateTime)?.urgency).toBe(expectedUrgency);
  });

  test('a past slot is unconfirmed while logs are lost', () => {
    expect(getFirstItem('01-05 09:00', {}, { hasLostLogs: true })?.urgency).toBe('unconfirmed');
  });

  describe('after an extra entry on Monday at 07:00', () => {
    const logs = [buildLog({ takenAt: toBerlinTimestamp('01-04 07:00') })];

    test('a weekly slot is not urged for 24 hours', () => {
      expect(getFirstItem('01-05 06:59', {}, { logs })).toMatchObject({
        urgency: 'unconfirmed',
        recentLog: logs[0],
      });
    });

    test('a weekly slot is overdue after 24 hours', () => {
      expect(getFirstItem('01-05 07:00', {}, { logs })?.urgency).toBe('overdue');
    });

    test.each([
      ['01-04 18:59', 'unconfirmed'],
      ['01-04 19:00', 'overdue'],
    ])('a daily slot is not urged for half its gap: at %s it is %s', (dateTime, expected) => {
      const schedules = [buildSchedule(DAILY)];
      expect(getFirstItem(dateTime, { schedules }, { logs })?.urgency).toBe(expected);
    });
  });

  test('an entry dated in the future raises a question in place of an overdue slot', () => {
    const logs = [buildLog({ takenAt: '2028-01-04T07:00:00.000Z' })];
    expect(getFirstItem('01-05 09:00', {}, { logs })).toMatchObject({
      urgency: 'unconfirmed',
      question: { type: 'futureLog', log: logs[0] },
    });
  });

  test('a schedule with two slots on a day has one item', () => {
    const plan = getPlan('01-04 07:00', { schedules: [buildSchedule(TWICE_DAILY)] });
    expect(plan.dueItems.map(({ slot }) => slot.key)).toEqual(['2027-01-04#0']);
  });

  test('the item of the earliest slot comes first', () => {
    const plan = getPlan('01-04 07:00', {
      compounds: [buildHormone(), buildPeptide({ id: 'peptide' })],
      schedules: [
        buildSchedule(),
        buildSchedule({ ...DAILY, reminderTime: '06:00' }, { id: 'daily', compoundId: 'peptide' }),
      ],
    });
    expect(plan.dueItems.map(({ compound }) => compound.id)).toEqual(['peptide', 'compound-1']);
  });

  test('a logged slot gives way to the next one', () => {
    const logs = [buildSlotLog('2027-01-04#0')];
    expect(getFirstItem('01-04 09:00', {}, { logs })?.slot.key).toBe('2027-01-11#0');
  });

  test('an overdue item names the following slot', () => {
    expect(getFirstItem('01-05 09:00')?.followingSlot?.key).toBe('2027-01-11#0');
  });

  test('an overdue item names no following slot where logging it would move that', () => {
    const schedules = [buildSchedule({ countsFromLastLog: true })];
    expect(getFirstItem('01-05 09:00', { schedules })?.followingSlot).toBeNull();
  });

  test('the next site follows the last logged one', () => {
    const logs = [buildLog({ siteId: 'thigh-L' })];
    expect(getFirstItem('01-05 09:00', {}, { logs })).toMatchObject({
      lastSite: { id: 'thigh-L' },
      nextSite: { id: 'thigh-R' },
    });
  });

  test.each([
    ['01-04 08:29', Date.parse('2027-01-04T07:30Z')],
    ['01-04 08:30', null],
  ])('at %s a snooze until 08:30 is reported as %s', (dateTime, expectedMs) => {
    const snoozedUntil = toBerlinTimestamp('01-04 08:30');
    const snoozedSlots = [{ scheduleId: 'schedule-1', slotKey: '2027-01-04#0', snoozedUntil }];
    expect(getFirstItem(dateTime, { snoozedSlots })?.snoozedUntilMs).toBe(expectedMs);
  });

  test('a compound without a schedule is as needed', () => {
    expect(getPlan('01-04 07:00', { schedules: [] })).toMatchObject({
      dueItems: [],
      asNeededItems: [{ compound: { id: 'compound-1' } }],
      hasInactiveSchedule: false,
    });
  });

  test('a paused schedule has no item', () => {
    expect(getPlan('01-04 07:00', { schedules: [buildSchedule({}, { active: false })] })).toEqual({
      dueItems: [],
      asNeededItems: [],
      hasInactiveSchedule: true,
      onlyCompoundId: null,
    });
  });

  test('the last slot of an ended schedule stays overdue', () => {
    const schedules = [buildSchedule({ endDate: '2027-01-04' })];
    expect(getFirstItem('01-06 07:00', { schedules })?.urgency).toBe('overdue');
  });

  test('an archived compound has no item', () => {
    const compounds = [buildHormone({ archivedAt: toBerlinTimestamp('01-02 08:00') })];
    expect(getPlan('01-04 07:00', { compounds, schedules: [] }).asNeededItems).toEqual([]);
  });
});

test('the countdown rounds up to a whole minute', () => {
  expect(getCountdownMs(1_000_001, 1_000_000)).toBe(60_000);
});

test.each([
  ['01-04 08:59', 3_540_000],
  ['01-04 10:59', 7_200_000],
  ['01-06 07:59', 86_400_000],
])('at %s a slot of 08:00 is overdue by %d ms', (dateTime, expectedMs) => {
  expect(getElapsedDurationMs(toInstantMs('01-04 08:00'), toInstantMs(dateTime))).toBe(expectedMs);
});

test.each([
  [1, '2027-01-11'],
  [6, '2027-01-16'],
  [7, '2027-01-17'],
] as const)('with first weekday %d the week of Sunday 17 January starts on %s', (weekday, date) => {
  expect(getWeekStartDate('2027-01-17', weekday)).toBe(date);
});
