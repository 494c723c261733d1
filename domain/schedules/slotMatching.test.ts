import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import {
  buildContext,
  buildSlotLog,
  DAILY,
  toBerlinTimestamp,
  toInstantMs,
  TWICE_DAILY,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';
import { pauseSchedule } from './scheduleRevision';
import { isTooFarInFuture, matchLogToSlots } from './slotMatching';

const MONDAY = '2027-01-04#0';
const NEXT_MONDAY = '2027-01-11#0';
const MONDAY_LOG = buildSlotLog(MONDAY, '01-04 08:04');

/** Matches against a schedule that is due on Mondays at 08:00, unless `options` differ. */
function matchLog(takenAt, options = {}) {
  const { now = takenAt, schedules = [buildSchedule()], openedKey, editedLog = null } = options;
  const request = {
    schedules,
    takenAtMs: toInstantMs(takenAt),
    isTimeEdited: options.isTimeEdited ?? false,
    openedSlot: openedKey ? { scheduleId: 'schedule-1', slotKey: openedKey } : null,
    editedLog,
  };
  const match = matchLogToSlots(request, buildContext(now, options));
  return {
    ...match,
    matchedKey: match.matchedSlot?.key ?? null,
    candidateKeys: match.candidateSlots.map(({ key }) => key),
  };
}

describe('the nearest slot', () => {
  test.each([
    ['five minutes early', '01-04 07:55', MONDAY],
    ['on Wednesday', '01-06 12:00', MONDAY],
    ['exactly between two slots', '01-07 20:00', MONDAY],
    ['a minute past the middle', '01-07 20:01', NEXT_MONDAY],
  ])('a log %s', (_name, takenAt, expected) => {
    expect(matchLog(takenAt).matchedKey).toBe(expected);
  });

  test.each([
    ['01-05 20:00', '2027-01-04#0'],
    ['01-05 20:01', '2027-01-07#0'],
    ['01-09 08:00', '2027-01-07#0'],
    ['01-09 08:01', '2027-01-11#0'],
  ])('twice weekly splits each actual gap in half: %s counts for %s', (takenAt, expected) => {
    const schedules = [buildSchedule(TWICE_WEEKLY)];

    expect(matchLog(takenAt, { schedules }).matchedKey).toBe(expected);
  });

  test("an afternoon log counts for the day's second time", () => {
    const schedules = [buildSchedule(TWICE_DAILY)];

    expect(matchLog('01-04 14:01', { schedules }).matchedKey).toBe('2027-01-04#1');
  });

  test('a log more than half an interval before the first slot is unscheduled', () => {
    const schedules = [buildSchedule({ firstDate: '2027-01-11' })];

    expect(matchLog('01-07 19:59', { schedules }).matchedKey).toBeNull();
  });

  test('the last slot matches for as long as it is overdue', () => {
    const schedules = [buildSchedule({ endDate: '2027-01-04' })];

    expect(matchLog('01-10 12:00', { schedules }).matchedKey).toBe(MONDAY);
  });

  test('a log deep in a pause has no slot to count for', () => {
    const schedules = [pauseSchedule(buildSchedule(), buildContext('01-05 12:00'))];

    expect(matchLog('02-01 08:00', { schedules })).toMatchObject({
      matchedKey: null,
      candidateKeys: [],
    });
  });

  test('a log of an as-needed compound is unscheduled', () => {
    expect(matchLog('01-04 08:00', { schedules: [] })).toMatchObject({
      matchedKey: null,
      allowsUnscheduled: true,
    });
  });

  test('a log near a skipped slot counts for it', () => {
    expect(matchLog('01-05 08:00', { skippedKeys: [MONDAY] }).matchedKey).toBe(MONDAY);
  });
});

describe('a late log', () => {
  const bothChoices = { candidateKeys: [MONDAY, NEXT_MONDAY], isAmbiguous: true };

  test('from the overdue card shows both choices and selects the overdue slot', () => {
    expect(matchLog('01-08 18:00', { openedKey: MONDAY })).toMatchObject({
      ...bothChoices,
      matchedKey: MONDAY,
    });
  });

  test('from the add button shows both choices and selects the nearest slot', () => {
    expect(matchLog('01-08 18:00')).toMatchObject({ ...bothChoices, matchedKey: NEXT_MONDAY });
  });

  test('that is nearest to the overdue slot leaves the choices folded', () => {
    expect(matchLog('01-06 12:00').isAmbiguous).toBe(false);
  });

  test("13 hours late from a daily reminder leaves tomorrow's slot open", () => {
    const options = { schedules: [buildSchedule(DAILY)], openedKey: MONDAY };

    expect(matchLog('01-04 21:00', options).matchedKey).toBe(MONDAY);
  });

  test('keeps the opened slot when its time is corrected within the overdue period', () => {
    const options = { openedKey: MONDAY, isTimeEdited: true };

    expect(matchLog('01-08 17:00', options).matchedKey).toBe(MONDAY);
  });

  test('matches again when its time moves out of the overdue period', () => {
    const options = { now: '01-12 12:00', openedKey: NEXT_MONDAY, isTimeEdited: true };

    expect(matchLog('01-05 08:00', options).matchedKey).toBe(MONDAY);
  });

  test('opened for a missed slot selects that slot', () => {
    expect(matchLog('01-20 12:00', { openedKey: MONDAY }).matchedKey).toBe(MONDAY);
  });
});

describe('"Extra"', () => {
  test('is offered while no slot is overdue', () => {
    expect(matchLog('01-04 07:55').allowsUnscheduled).toBe(true);
  });

  test('is not offered while a slot is overdue', () => {
    expect(matchLog('01-06 12:00').allowsUnscheduled).toBe(false);
  });

  test('is not offered for a log dated just before a slot that is overdue now', () => {
    const options = { now: '01-04 12:00', isTimeEdited: true };

    expect(matchLog('01-04 07:55', options).allowsUnscheduled).toBe(false);
  });

  test('is selected where the nearest slot is logged, and names that log', () => {
    expect(matchLog('01-05 08:00', { logs: [MONDAY_LOG] })).toMatchObject({
      matchedKey: null,
      conflictingLog: MONDAY_LOG,
    });
  });

  test('leaves the next open slot as a choice', () => {
    expect(matchLog('01-05 08:00', { logs: [MONDAY_LOG] }).candidateKeys).toEqual([NEXT_MONDAY]);
  });

  test('is selected where the opened slot is already logged', () => {
    expect(
      matchLog('01-04 09:00', { logs: [MONDAY_LOG], openedKey: MONDAY }).matchedKey,
    ).toBeNull();
  });
});

describe('an edited log', () => {
  const lateLog = buildSlotLog(MONDAY, '01-08 18:00');
  const options = { now: '01-12 12:00', logs: [lateLog], editedLog: lateLog };

  test('keeps its slot while its time is unchanged', () => {
    expect(matchLog('01-08 18:00', options)).toMatchObject({
      matchedKey: MONDAY,
      isAmbiguous: false,
    });
  });

  test('matches again when its time changes', () => {
    expect(matchLog('01-11 09:00', { ...options, isTimeEdited: true }).matchedKey).toBe(
      NEXT_MONDAY,
    );
  });

  test('does not conflict with itself', () => {
    expect(matchLog('01-04 09:00', { ...options, isTimeEdited: true }).conflictingLog).toBeNull();
  });

  test('stays unscheduled while its time is unchanged', () => {
    const editedLog = buildLog({ takenAt: toBerlinTimestamp('01-04 08:00') });

    expect(matchLog('01-04 08:00', { logs: [editedLog], editedLog }).matchedKey).toBeNull();
  });

  test('that has been deleted meanwhile frees no other slot', () => {
    const logs = [buildSlotLog(NEXT_MONDAY)];

    expect(matchLog('01-11 09:00', { ...options, logs, isTimeEdited: true }).matchedKey).toBeNull();
  });
});

test.each([
  ['01-04 08:05', false],
  ['01-04 08:06', true],
])('at 08:00, %s is too far in the future: %s', (takenAt, expected) => {
  expect(isTooFarInFuture(toInstantMs(takenAt), toInstantMs('01-04 08:00'))).toBe(expected);
});

describe('after last night’s injection was logged this morning', () => {
  const lateLog = buildSlotLog('2027-01-04#1', '01-05 07:45');
  const options = {
    schedules: [buildSchedule(TWICE_DAILY)],
    logs: [lateLog],
    openedKey: '2027-01-05#0',
  };

  test('the morning’s overdue slot reports that log', () => {
    expect(matchLog('01-05 08:01', options).conflictingLog).toBe(lateLog);
  });

  test('that log is no longer reported half a gap later', () => {
    expect(matchLog('01-05 13:45', options).conflictingLog).toBeNull();
  });
});

test('an unscheduled log shortly before a slot is reported for that slot', () => {
  const log = buildLog({ takenAt: toBerlinTimestamp('01-04 07:45') });

  expect(matchLog('01-04 08:01', { logs: [log], openedKey: MONDAY }).conflictingLog).toBe(log);
});
