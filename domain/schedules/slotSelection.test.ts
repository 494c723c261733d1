import { buildLog, buildSchedule, buildTiming } from '../../dev/sampleData/recordBuilders';
import {
  BERLIN,
  buildContext,
  buildSlotLog,
  DAILY,
  EVERY_3_5_DAYS,
  toBerlinTimestamp,
  toInstantMs,
  TWICE_DAILY,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';
import { getLocalDate, getLocalTime } from '../time/localTime';
import { isTooFarInFuture } from './recentLog';
import { pauseSchedule, reviseSchedule } from './scheduleRevision';
import { selectSlot } from './slotSelection';

const MONDAY = '2027-01-04#0';
const TUESDAY = '2027-01-05#0';
const NEXT_MONDAY = '2027-01-11#0';
const MONDAY_LOG = buildSlotLog(MONDAY, '01-04 08:04');

const describeTime = (instantMs) =>
  `${getLocalDate(instantMs, BERLIN).slice(5)} ${getLocalTime(instantMs, BERLIN)}`;

/** `01-04 08:00 > 01-11 08:00`: the answer, and the next reminder that follows from it. */
function describeAnswer({ slot, restart, nextReminderAtMs }) {
  const label = restart ? 'restart' : slot ? describeTime(slot.dueAtMs) : 'extra';
  return `${label} > ${nextReminderAtMs && describeTime(nextReminderAtMs)}`;
}

/** The schedule is due on Mondays at 08:00, unless `options` differ. */
function selectAt(takenAt, options = {}) {
  const { now = takenAt, timing, schedules = [buildSchedule(timing)], openedKey } = options;
  const request = {
    schedules,
    takenAtMs: toInstantMs(takenAt),
    openedSlot: openedKey ? { scheduleId: 'schedule-1', slotKey: openedKey } : null,
    editedLog: options.editedLog ?? null,
    answerId: options.answerId ?? null,
    snoozedSlots: [],
    settings: { lastTimeZoneChange: options.lastTimeZoneChange ?? null },
  };
  const selection = selectSlot(request, buildContext(now, options));
  return {
    ...selection,
    /** The slot key or "extra" where the log saves at once, or else the answers of the question. */
    outcome:
      selection.questionAnswers?.map(describeAnswer) ?? selection.selectedSlot?.slotKey ?? 'extra',
    offersExtra: selection.answers.some(({ slot }) => !slot),
  };
}

describe('a log saves at once', () => {
  test.each([
    ['two hours early', '01-04 06:00', {}],
    ['two days late', '01-06 12:00', {}],
    ['near a skipped slot', '01-05 08:00', { skippedKeys: [MONDAY] }],
    ['while the last slot is overdue', '01-10 12:00', { timing: { endDate: '2027-01-04' } }],
    ['for a missed slot at its time', '01-04 08:00', { now: '01-20 12:00', openedKey: MONDAY }],
  ])('%s', (_name, takenAt, options) => {
    expect(selectAt(takenAt, options).outcome).toBe(MONDAY);
  });
});

describe('a log is extra', () => {
  const pausedSchedule = pauseSchedule(buildSchedule(), buildContext('01-05 12:00'));

  test.each([
    [
      'more than half a gap before the first slot',
      '01-07 19:59',
      { timing: { firstDate: '2027-01-11' } },
    ],
    ['deep in a pause', '02-01 08:00', { schedules: [pausedSchedule] }],
    ['for an as-needed compound', '01-04 08:00', { schedules: [] }],
    ['where the nearest slot is logged', '01-05 08:00', { logs: [MONDAY_LOG] }],
    ['where the opened slot is logged', '01-04 09:00', { logs: [MONDAY_LOG], openedKey: MONDAY }],
  ])('%s', (_name, takenAt, options) => {
    expect(selectAt(takenAt, options).outcome).toBe('extra');
  });
});

describe('Save asks', () => {
  test('more than two hours early', () => {
    expect(selectAt('01-04 05:59').outcome).toEqual([
      '01-04 08:00 > 01-11 08:00',
      'extra > 01-04 08:00',
    ]);
  });

  test('more than half a gap before the slot that an overdue injection was moved to', () => {
    const change = { timing: buildTiming({ firstDate: '2027-01-10' }), active: true };
    const schedules = [reviseSchedule(buildSchedule(), change, buildContext('01-05 12:00'))];

    expect(selectAt('01-05 13:00', { schedules }).outcome).toEqual([
      '01-10 08:00 > 01-17 08:00',
      'extra > 01-10 08:00',
    ]);
  });

  test('from half a gap before the next slot, while one is overdue', () => {
    expect(selectAt('01-07 20:00').outcome).toEqual([
      '01-04 08:00 > 01-11 08:00',
      '01-11 08:00 > 01-18 08:00',
      'restart > 01-14 08:00',
    ]);
  });

  test("on Thursday at 20:10, from missed Monday's reminder", () => {
    expect(selectAt('01-07 20:10', { timing: EVERY_3_5_DAYS, openedKey: MONDAY }).outcome).toEqual([
      '01-04 08:00 > 01-11 08:00',
      '01-07 20:00 > 01-11 08:00',
    ]);
  });

  test("on Tuesday at 07:30 with daily Monday's unlogged, and shows the 08:00 reminder", () => {
    expect(selectAt('01-05 07:30', { timing: DAILY, openedKey: MONDAY }).outcome).toEqual([
      '01-04 08:00 > 01-05 08:00',
      '01-05 08:00 > 01-06 08:00',
      'restart > 01-06 08:00',
    ]);
  });

  test('on Tuesday at 07:00, for a daily log of yesterday at 21:00', () => {
    expect(selectAt('01-04 21:00', { timing: DAILY, now: '01-05 07:00' }).outcome).toEqual([
      '01-04 08:00 > 01-05 08:00',
      '01-05 08:00 > 01-06 08:00',
    ]);
  });

  test('on the evening before the first daily slot', () => {
    expect(selectAt('01-03 21:00', { timing: DAILY }).outcome).toEqual([
      '01-04 08:00 > 01-05 08:00',
      'extra > 01-04 08:00',
    ]);
  });

  test('with "Extra", where a backdated log precedes a slot that is overdue by now', () => {
    const options = { timing: DAILY, now: '01-05 11:00', logs: [MONDAY_LOG] };
    expect(selectAt('01-04 21:00', options).outcome).toContain('extra > 01-06 08:00');
  });
});

describe('an answer', () => {
  test('names the overdue slot that it turns missed', () => {
    expect(selectAt('01-08 09:00').questionAnswers[1].newlyMissedSlot.key).toBe(MONDAY);
  });

  test('names the slot that it leaves open', () => {
    const { questionAnswers } = selectAt('01-05 08:10', { timing: DAILY, openedKey: MONDAY });
    expect(questionAnswers[0].remainingSlot.key).toBe(TUESDAY);
  });

  test('that was already given is not asked again', () => {
    const answerId = `schedule-1/${NEXT_MONDAY}`;
    expect(selectAt('01-08 09:00', { answerId }).outcome).toBe(NEXT_MONDAY);
  });

  test('lapses when it is no longer offered', () => {
    expect(selectAt('01-05 09:00', { answerId: 'unscheduled' }).outcome).toBe(MONDAY);
  });
});

describe('"Count from today"', () => {
  const findRestart = (takenAt, options) =>
    selectAt(takenAt, options)
      .answers.map(describeAnswer)
      .find((text) => text.startsWith('restart'));

  test.each([
    ['01-06 09:00', 'restart > 01-09 20:00'],
    ['01-06 21:00', 'restart > 01-10 08:00'],
  ])('counts 3.5 days from the planned time of day nearest to %s', (takenAt, expected) => {
    expect(findRestart(takenAt, { timing: EVERY_3_5_DAYS })).toBe(expected);
  });

  test.each([
    ['it would change nothing', '01-04 21:00', { timing: DAILY }],
    ['the log is of another day', '01-06 09:00', { now: '01-07 09:00' }],
    ['weekdays decide the slots', '01-06 09:00', { timing: TWICE_WEEKLY }],
    [
      'the next slot would follow the end date',
      '01-08 09:00',
      { timing: { endDate: '2027-01-12' } },
    ],
  ])('is not offered where %s', (_name, takenAt, options) => {
    expect(findRestart(takenAt, options)).toBeUndefined();
  });
});

describe('"Extra"', () => {
  test('is offered while no slot is due', () => {
    expect(selectAt('01-04 07:55').offersExtra).toBe(true);
  });

  test('is not offered while a slot is overdue', () => {
    expect(selectAt('01-06 12:00').offersExtra).toBe(false);
  });

  test('is not offered for a log dated just before a slot that is overdue now', () => {
    expect(selectAt('01-04 07:55', { now: '01-04 12:00' }).offersExtra).toBe(false);
  });

  test('leaves the next slot as a choice', () => {
    const { answers } = selectAt('01-05 08:00', { logs: [MONDAY_LOG] });
    expect(answers.map(({ slot }) => slot?.key)).toEqual([NEXT_MONDAY, undefined]);
  });
});

describe('an edited log', () => {
  const editedLog = buildSlotLog(MONDAY, '01-06 09:00');
  const options = { timing: EVERY_3_5_DAYS, now: '01-06 12:00', editedLog };

  test('keeps its slot when only its time changes', () => {
    expect(selectAt('01-06 08:50', options).outcome).toBe(MONDAY);
  });

  test('keeps a slot whose schedule is gone', () => {
    expect(selectAt('01-06 08:50', { ...options, schedules: [] }).outcome).toBe(MONDAY);
  });

  test('matches again when its date changes', () => {
    expect(selectAt('01-11 09:00', { ...options, now: '01-12 12:00' }).outcome).toBe(NEXT_MONDAY);
  });

  test('stays extra when only its time changes', () => {
    const extraLog = buildLog({ takenAt: toBerlinTimestamp('01-04 08:00') });
    expect(selectAt('01-04 09:00', { editedLog: extraLog }).outcome).toBe('extra');
  });
});

describe('the conflicting log', () => {
  const lateLog = buildSlotLog('2027-01-04#1', '01-05 07:45');
  const options = { timing: TWICE_DAILY, logs: [lateLog], openedKey: TUESDAY };

  test('is the one that fills the nearest slot', () => {
    expect(selectAt('01-05 08:00', { logs: [MONDAY_LOG] }).conflictingLog).toEqual(MONDAY_LOG);
  });

  test('is a late one that was taken less than half a gap ago', () => {
    expect(selectAt('01-05 08:01', options).conflictingLog).toEqual(lateLog);
  });

  test('is none half a gap later', () => {
    expect(selectAt('01-05 13:45', options).conflictingLog).toBeNull();
  });
});

test.each([
  ['01-04 08:05', false],
  ['01-04 08:06', true],
])('at 08:00, %s is too far in the future: %s', (takenAt, expected) => {
  expect(isTooFarInFuture(toInstantMs(takenAt), toInstantMs('01-04 08:00'))).toBe(expected);
});

test('an answer names the reminder that a flight east makes up', () => {
  const changedAt = new Date(toInstantMs('01-11 10:00')).toISOString();
  const lastTimeZoneChange = { changedAt, offsetChangeMs: 6 * 3_600_000 };

  const { answers } = selectAt('01-04 08:00', { now: '01-11 10:00', lastTimeZoneChange });

  expect(describeAnswer(answers[0])).toBe('01-04 08:00 > 01-11 10:01');
});
