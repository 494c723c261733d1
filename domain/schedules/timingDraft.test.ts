import { buildTiming } from '../../dev/sampleData/recordBuilders';
import { BERLIN, toInstantMs, TWICE_WEEKLY } from '../../tests/helpers/slotFixtures';
import {
  NEW_TIMING_DRAFT,
  resolveFirstDate,
  resolveWeekdays,
  type TimingDraft,
  type TimingDraftContext,
  toRestartDraft,
  toTimingDraft,
} from './timingDraft';

const buildDraft = (fields: Partial<TimingDraft> = {}) => ({ ...NEW_TIMING_DRAFT, ...fields });

/** 12 January 2027 is a Tuesday. */
const buildDraftContext = (time = '07:00'): TimingDraftContext => ({
  nowMs: toInstantMs(`01-12 ${time}`),
  scheduleTimeZone: BERLIN,
  decimalSeparator: '.',
  previous: null,
  lastLog: null,
});

describe('resolveFirstDate', () => {
  it('is today before the reminder time', () => {
    expect(resolveFirstDate(buildDraft(), buildDraftContext('07:59'))).toBe('2027-01-12');
  });

  it('is tomorrow from the reminder time on', () => {
    expect(resolveFirstDate(buildDraft(), buildDraftContext('08:00'))).toBe('2027-01-13');
  });

  it('is tomorrow once an earlier second time has passed', () => {
    const draft = buildDraft({ pattern: 'daily', extraReminderTimes: ['06:00'] });
    expect(resolveFirstDate(draft, buildDraftContext())).toBe('2027-01-13');
  });

  it('moves to the next Monday or Thursday for twice weekly', () => {
    const draft = buildDraft({ pattern: 'twiceWeekly' });
    expect(resolveFirstDate(draft, buildDraftContext())).toBe('2027-01-14');
  });

  it('keeps a chosen date for twice weekly', () => {
    const draft = buildDraft({ pattern: 'twiceWeekly', firstDate: '2027-01-13' });
    expect(resolveFirstDate(draft, buildDraftContext())).toBe('2027-01-13');
  });
});

describe('resolveWeekdays', () => {
  it('is Monday and Thursday while no date is chosen', () => {
    expect(resolveWeekdays(buildDraft(), buildDraftContext())).toEqual([1, 4]);
  });

  it('is the weekday of a chosen date and three days later', () => {
    const draft = buildDraft({ firstDate: '2027-01-13' });
    expect(resolveWeekdays(draft, buildDraftContext())).toEqual([3, 6]);
  });

  it('sorts chosen weekdays', () => {
    expect(resolveWeekdays(buildDraft({ weekdays: [7, 2] }), buildDraftContext())).toEqual([2, 7]);
  });
});

describe('toTimingDraft', () => {
  it('writes a custom interval in days with the given separator', () => {
    const timing = buildTiming({ frequency: 'custom', intervalHours: 60 });
    expect(toTimingDraft(timing, ',').intervalDaysText).toBe('2,5');
  });
});

describe('toRestartDraft', () => {
  it('moves the default pair with the restart date', () => {
    const draft = toRestartDraft(buildTiming(TWICE_WEEKLY), '2027-01-12', '.');
    expect(resolveWeekdays(draft, buildDraftContext())).toEqual([2, 5]);
  });

  it('keeps a pair that the user chose', () => {
    const timing = buildTiming({ ...TWICE_WEEKLY, weekdays: [1, 5] });
    expect(toRestartDraft(timing, '2027-01-12', '.').weekdays).toEqual([1, 5]);
  });
});
