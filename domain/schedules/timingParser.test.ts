import { buildTiming, type TimingOptions } from '../../dev/sampleData/recordBuilders';
import {
  BERLIN,
  DAILY,
  EVERY_3_5_DAYS,
  toInstantMs,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';
import type { Weekday } from '../../types/schedule';
import {
  NEW_TIMING_DRAFT,
  type TimingDraft,
  type TimingDraftContext,
  toTimingDraft,
} from './timingDraft';
import { parseTimingDraft } from './timingParser';

const CONTEXT: TimingDraftContext = {
  nowMs: toInstantMs('01-12 07:00'),
  scheduleTimeZone: BERLIN,
  decimalSeparator: '.',
  previous: null,
  lastLog: null,
};

const parseNewDraft = (fields: Partial<TimingDraft>) =>
  parseTimingDraft({ ...NEW_TIMING_DRAFT, ...fields }, CONTEXT);

/** Edits a timing anchored on 4 January whose next slot is on 14 January. */
function parseEdit(options: TimingOptions, changes: Partial<TimingDraft>) {
  const timing = buildTiming(options);
  const context = {
    ...CONTEXT,
    previous: { timing, nextDate: '2027-01-14', hasLogInPause: false },
  };
  return parseTimingDraft({ ...toTimingDraft(timing, '.'), ...changes }, context);
}

describe('a new timing', () => {
  it('is anchored at the first date and reminder time in the current zone', () => {
    expect(parseNewDraft({ pattern: 'every3_5' })).toEqual({
      ok: true,
      timing: buildTiming({ ...EVERY_3_5_DAYS, firstDate: '2027-01-12' }),
    });
  });

  it.each([
    ['an interval after the last log', 'weekly', '2027-01-08', '2027-01-15'],
    ['four days after the last log for every 3.5 days', 'every3_5', '2027-01-11', '2027-01-15'],
    ['today where the last log is longer ago', 'weekly', '2027-01-01', '2027-01-12'],
  ])('starts %s', (_name, pattern, date, anchorDate) => {
    const context = { ...CONTEXT, lastLog: { id: 'log-1', date } };
    expect(parseTimingDraft({ ...NEW_TIMING_DRAFT, pattern }, context)).toMatchObject({
      timing: { anchorDate },
    });
  });

  it('is null for "as needed"', () => {
    expect(parseNewDraft({ pattern: 'asNeeded' })).toEqual({ ok: true, timing: null });
  });

  it.each([
    ['1', 24],
    ['2.5', 60],
    [' 2,5 ', 60],
    ['30', 720],
  ])('reads the interval "%s" as %i hours', (intervalDaysText, intervalHours) => {
    expect(parseNewDraft({ pattern: 'custom', intervalDaysText })).toMatchObject({
      timing: { intervalHours },
    });
  });

  it.each(['', '0.5', '2.25', '30.5', '-2', 'ten'])(
    'refuses the interval "%s"',
    (intervalDaysText) => {
      expect(parseNewDraft({ pattern: 'custom', intervalDaysText })).toEqual({
        ok: false,
        errors: { interval: 'intervalRange' },
      });
    },
  );

  it.each<[Weekday[], number]>([
    [[1], 168],
    [[1, 3, 5], 60],
    [[1, 2, 3, 4, 5], 36],
    [[1, 2, 3, 4, 5, 6, 7], 24],
  ])('gives the weekdays %j a nominal interval of %i hours', (weekdays, intervalHours) => {
    expect(parseNewDraft({ pattern: 'weekdays', weekdays })).toMatchObject({
      timing: { intervalHours },
    });
  });

  it('stores a cycle as a daily timing', () => {
    expect(parseNewDraft({ pattern: 'cycle', onDaysText: '5', offDaysText: '2' })).toMatchObject({
      timing: { frequency: 'daily', intervalHours: 24, cycle: { onDayCount: 5, offDayCount: 2 } },
    });
  });

  it('drops the second time of a pattern that has none', () => {
    expect(parseNewDraft({ pattern: 'weekly', extraReminderTimes: ['20:00'] })).toMatchObject({
      timing: { extraReminderTimes: [] },
    });
  });

  it('accepts an end date on the first date', () => {
    expect(parseNewDraft({ firstDate: '2027-01-20', endDate: '2027-01-20' }).ok).toBe(true);
  });

  it.each<[Partial<TimingDraft>, object]>([
    [{ pattern: 'twiceWeekly', weekdays: [1, 3, 5] }, { weekdays: 'pairRequired' }],
    [{ pattern: 'weekdays', weekdays: [] }, { weekdays: 'weekdayRequired' }],
    [{ pattern: 'cycle', onDaysText: '1.5', offDaysText: '2' }, { onDays: 'cycleRange' }],
    [{ pattern: 'cycle', onDaysText: '5', offDaysText: '366' }, { offDays: 'cycleRange' }],
    [{ pattern: 'daily', extraReminderTimes: ['08:00'] }, { extraTimes: 'sameTime' }],
    [{ firstDate: '2027-01-20', endDate: '2027-01-19' }, { endDate: 'endBeforeStart' }],
    [{ firstDate: '2027-01-04', endDate: '2027-01-11' }, { endDate: 'endPassed' }],
  ])('refuses %j', (fields, errors) => {
    expect(parseNewDraft(fields)).toEqual({ ok: false, errors });
  });
});

describe('an edited timing', () => {
  const storedAnchor = { timing: { anchorDate: '2027-01-04' } };

  it('keeps the anchor of a half-day interval when the time changes', () => {
    expect(parseEdit(EVERY_3_5_DAYS, { reminderTime: '20:00' })).toMatchObject(storedAnchor);
  });

  it('keeps the anchor of a cycle when the time changes', () => {
    const options = { ...DAILY, cycle: { onDayCount: 5, offDayCount: 2 } };
    expect(parseEdit(options, { reminderTime: '20:00' })).toMatchObject(storedAnchor);
  });

  it('keeps the anchor when the weekdays change', () => {
    expect(parseEdit(TWICE_WEEKLY, { weekdays: [1, 3] })).toMatchObject(storedAnchor);
  });

  it('starts a new interval on the next date', () => {
    expect(parseEdit(EVERY_3_5_DAYS, { pattern: 'weekly' })).toMatchObject({
      timing: { anchorDate: '2027-01-14' },
    });
  });

  it('starts on a chosen date', () => {
    expect(parseEdit(EVERY_3_5_DAYS, { firstDate: '2027-01-16' })).toMatchObject({
      timing: { anchorDate: '2027-01-16' },
    });
  });

  it('may end before its next slot', () => {
    expect(parseEdit(EVERY_3_5_DAYS, { endDate: '2027-01-12' }).ok).toBe(true);
  });
});
