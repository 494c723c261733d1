import range from 'lodash/range';

import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import {
  buildContext,
  buildSlotLog,
  EVERY_5_DAYS_COUNTED,
  toBerlinTimestamp,
  toInstantMs,
} from '../../tests/helpers/slotFixtures';
import { addDays } from '../time/localTime';
import { previewSchedule } from './schedulePreview';
import { selectSlot } from './slotSelection';
import { listPendingSlots } from './slotStatus';

const WEEKLY_AT_22 = { reminderTime: '22:00', countsFromLastLog: true };
const EXTRA = { scheduleId: null, slotKey: null };

/** Every 5 days from 4 January, logged on time that day, and on 11 January for the 9th. */
async function startLateUser(options = EVERY_5_DAYS_COUNTED) {
  const user = await startScheduleUser(options, '01-04 08:00');
  await user.log();
  await user.openAt('01-11 09:00');
  await user.log();
  return user;
}

describe('every 5 days, logged on 11 January for the 9th', () => {
  test('the next is on 16 January', async () => {
    const user = await startLateUser();

    expect(user.listReminders(2)).toEqual(['01-16 08:00', '01-21 08:00']);
  });

  test('the logged slot keeps its key', async () => {
    const user = await startLateUser();

    expect(user.listStatuses('01-05', '01-15')).toEqual(['01-09#0 08:00 logged']);
  });

  test('the log stores no revision', async () => {
    const user = await startLateUser();

    expect(user.getSchedule()).toMatchObject({ revisions: [], anchorDate: '2027-01-04' });
  });

  test('after deleting that log the next is on 14 January', async () => {
    const user = await startLateUser();
    await user.deleteLastLog();

    expect(user.listStatuses('01-05', '01-16')).toEqual([
      '01-09#0 08:00 overdue',
      '01-14#0 08:00 upcoming',
    ]);
  });

  test('redating that log can put the next slot in the past', async () => {
    const user = await startLateUser();
    await user.openAt('01-15 12:00');
    await user.redateLastLog('01-09 09:00');

    expect(user.listStatuses('01-10', '01-16')).toEqual(['01-14#0 08:00 overdue']);
  });

  test('an extra log moves nothing', async () => {
    const user = await startLateUser();
    await user.openAt('01-13 09:00');
    await user.log(EXTRA);

    expect(user.listReminders()).toEqual(['01-16 08:00']);
  });

  test('later slots follow an unlogged one at the interval', async () => {
    const user = await startLateUser();
    await user.openAt('01-22 09:00');

    expect(user.listStatuses('01-12', '01-27')).toEqual([
      '01-16#0 08:00 missed',
      '01-21#0 08:00 overdue',
      '01-26#0 08:00 upcoming',
    ]);
  });

  test('a skipped slot keeps its key, and stands for the one that an edit shifts', async () => {
    const user = await startLateUser();
    await user.skip();
    await user.redateLastLog('01-10 09:00');

    expect(user.listStatuses('01-12', '01-21')).toEqual([
      '01-16#0 08:00 skipped',
      '01-20#0 08:00 upcoming',
    ]);
  });

  test('a slot that an edit brings forward is reminded after a change of time', async () => {
    const user = await startLateUser();
    await user.edit({ reminderTime: '20:00' });
    await user.redateLastLog('01-10 09:00');

    expect(user.listReminders()).toEqual(['01-15 20:00']);
  });

  test('a chosen date holds until its injection is logged', async () => {
    const user = await startLateUser();
    await user.edit({ firstDate: '2027-01-18' });
    await user.redateLastLog('01-10 09:00');

    expect(user.listReminders()).toEqual(['01-18 08:00']);
  });

  test('a moved slot does not return when the log before it is redated', async () => {
    const user = await startLateUser();
    await user.openAt('01-16 12:00');
    await user.edit({ firstDate: '2027-01-18' });
    await user.redateLastLog('01-10 09:00');

    expect(user.listStatuses('01-12', '01-17')).toEqual(['01-16#0 08:00 moved']);
  });

  test('a log dated a year ahead moves nothing', async () => {
    const user = await startLateUser();
    await user.openAt('2028-01-11 09:00');
    await user.log();
    await user.openAt('01-11 10:00');

    expect(user.listReminders()).toEqual(['01-16 08:00']);
  });

  test('a log for the next slot that is dated ahead moves no later slot', async () => {
    const user = await startLateUser();
    await user.openAt('01-18 09:00');
    await user.log();
    await user.openAt('01-11 10:00');

    expect(user.listReminders(2)).toEqual(['01-16 08:00', '01-21 08:00']);
  });

  test('switching the count off keeps the next date', async () => {
    const user = await startLateUser();
    await user.edit({ countsFromLastLog: false });

    expect(user.listReminders()).toEqual(['01-16 08:00']);
  });
});

describe('weekly on Monday at 22:00', () => {
  test.each([
    ['01-05 00:30', '01-11 22:00'],
    ['01-05 04:00', '01-11 22:00'],
    ['01-05 04:01', '01-12 22:00'],
    ['01-06 12:00', '01-13 22:00'],
  ])('logged at %s, the next is at %s', async (time, expected) => {
    const user = await startScheduleUser(WEEKLY_AT_22, time);
    await user.log();

    expect(user.listReminders()).toEqual([expected]);
  });

  test('a log after midnight keeps its slot’s date through a change of time', async () => {
    const user = await startScheduleUser(WEEKLY_AT_22, '01-05 00:30');
    await user.log();
    await user.edit({ reminderTime: '08:00' });

    expect(user.listReminders()).toEqual(['01-11 08:00']);
  });

  test('a flight does not change the date that a log counts from', async () => {
    const user = await startScheduleUser(WEEKLY_AT_22, '01-06 20:00');
    await user.log();
    await user.openAt('01-09 12:00', 'Pacific/Auckland');

    expect(user.listReminders()).toEqual(['01-13 22:00']);
  });
});

test('a late log for an older slot is the last injection', async () => {
  const user = await startScheduleUser(EVERY_5_DAYS_COUNTED, '01-09 08:00');
  await user.log();
  await user.openAt('01-12 08:00');
  await user.log({ slotKey: '2027-01-04#0' });

  expect(user.listReminders()).toEqual(['01-17 08:00']);
});

describe('resuming', () => {
  test('counts from a log that was taken in the pause', async () => {
    const user = await startLateUser();
    await user.pause();
    await user.openAt('01-18 09:00');
    await user.log(EXTRA);
    await user.resume();

    expect(user.listReminders(2)).toEqual(['01-23 08:00', '01-28 08:00']);
  });

  test('does not count from an extra log before the pause', async () => {
    const user = await startLateUser();
    await user.openAt('01-12 09:00');
    await user.log(EXTRA);
    await user.openAt('01-12 10:00');
    await user.pause();
    await user.resume();

    expect(user.listReminders()).toEqual(['01-16 08:00']);
  });
});

describe('switching the count on', () => {
  const EVERY_5_DAYS = { ...EVERY_5_DAYS_COUNTED, countsFromLastLog: false };

  test('starts from the latest log', async () => {
    const user = await startLateUser(EVERY_5_DAYS);
    await user.edit({ countsFromLastLog: true });

    expect(user.listReminders(2)).toEqual(['01-16 08:00', '01-21 08:00']);
  });

  test('starts from a log that has no slot', async () => {
    const user = await startScheduleUser({ firstDate: '2027-01-20' }, '01-10 12:00');
    await user.log({ ...EXTRA, takenAt: toBerlinTimestamp('01-08 12:00') });
    await user.edit({ countsFromLastLog: true });

    expect(user.listReminders(2)).toEqual(['01-15 08:00', '01-22 08:00']);
  });

  test('follows a later edit of that log', async () => {
    const user = await startLateUser(EVERY_5_DAYS);
    await user.edit({ countsFromLastLog: true });
    await user.redateLastLog('01-10 09:00');

    expect(user.listReminders()).toEqual(['01-15 08:00']);
  });

  test('counts from the log before once that one is deleted', async () => {
    const user = await startLateUser(EVERY_5_DAYS);
    await user.edit({ countsFromLastLog: true });
    await user.deleteLastLog();

    expect(user.listReminders()).toEqual(['01-14 08:00']);
  });

  test('follows the log that replaces that one', async () => {
    const user = await startLateUser(EVERY_5_DAYS);
    await user.edit({ countsFromLastLog: true });
    await user.deleteLastLog();
    await user.openAt('01-13 09:00');
    await user.log();

    expect(user.listReminders()).toEqual(['01-18 08:00']);
  });

  test('leaves an overdue slot open where the count has passed too', async () => {
    const user = await startScheduleUser({ firstDate: '2027-01-11' }, '01-04 12:00');
    await user.log({ ...EXTRA, takenAt: toBerlinTimestamp('01-02 12:00') });
    await user.openAt('01-12 12:00');
    await user.edit({ countsFromLastLog: true });

    expect(user.listStatuses('01-09', '01-16')).toEqual([
      '01-11#0 08:00 overdue',
      '01-16#0 08:00 upcoming',
    ]);
  });

  test('previews a counted day that has passed', () => {
    const schedule = buildSchedule({ firstDate: '2027-01-20' });
    const context = buildContext('01-12 12:00', {
      logs: [buildLog({ takenAt: toBerlinTimestamp('01-02 12:00') })],
    });
    const startLog = { id: 'log-1', date: '2027-01-02' };
    const timing = { ...schedule, countsFromLastLog: true, anchorDate: '2027-01-09', startLog };

    expect(previewSchedule(timing, { compoundId: 'compound-1', schedule }, context)).toMatchObject({
      startLogDate: '2027-01-02',
      passedDate: '2027-01-09',
    });
  });
});

test('each answer to "Which injection was this?" names the reminder counted from the log', () => {
  const { questionAnswers } = selectSlot(
    {
      schedules: [buildSchedule(EVERY_5_DAYS_COUNTED)],
      snoozedSlots: [],
      settings: { lastTimeZoneChange: null },
      takenAtMs: toInstantMs('01-08 12:00'),
      openedSlot: null,
      editedLog: null,
      answerId: null,
    },
    buildContext('01-08 12:00'),
  );

  expect(questionAnswers.map(({ slot, nextReminderAtMs }) => [slot.key, nextReminderAtMs])).toEqual(
    [
      ['2027-01-04#0', toInstantMs('01-13 08:00')],
      ['2027-01-09#0', toInstantMs('01-13 08:00')],
    ],
  );
});

test('the next slots after 2,000 logs are found without reading the history', () => {
  const firstDate = addDays('2027-01-04', -2000 * 5);
  const readLogIds = new Set();
  const logs = range(2001).map((index) => {
    const date = addDays(firstDate, index * 5);
    const log = { ...buildSlotLog(`${date}#0`, '01-01 00:00'), takenAt: `${date}T08:00:00.000Z` };
    return new Proxy(log, { get: (target, key) => readLogIds.add(index) && target[key] });
  });
  const context = buildContext('01-05 12:00', { logs });
  readLogIds.clear();

  const slots = listPendingSlots(buildSchedule({ ...EVERY_5_DAYS_COUNTED, firstDate }), 2, context);

  expect(slots.map(({ key }) => key)).toEqual(['2027-01-09#0', '2027-01-14#0']);
  expect(readLogIds.size).toBeLessThan(30);
});
