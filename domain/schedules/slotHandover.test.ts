import { createScheduleHistory } from '../../tests/helpers/scheduleHistory';
import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import { DAILY, EVERY_3_5_DAYS, TWICE_DAILY, TWICE_WEEKLY } from '../../tests/helpers/slotFixtures';

describe('every 3.5 days, moved from Mon 08:00 and Thu 20:00 to Mon 20:00 and Fri 08:00', () => {
  test.each(['01-06 12:00', '01-07 12:00'])('on %s the open injection moves to Friday', (now) => {
    const history = createScheduleHistory(EVERY_3_5_DAYS);
    history.log('01-04#0');
    history.edit(now, { reminderTime: '20:00' });

    expect(history.listPending(2)).toEqual(['01-08#0 08:00', '01-11#0 20:00']);
  });

  test.each(['01-07 21:00', '01-08 07:00'])('on %s a logged Thursday opens no Friday', (now) => {
    const history = createScheduleHistory(EVERY_3_5_DAYS);
    history.log('01-07#0', '01-07 20:00');
    history.edit(now, { reminderTime: '20:00' });

    expect(history.listPending(1)).toEqual(['01-11#0 20:00']);
  });

  test('a skipped Thursday opens no Friday', () => {
    const history = createScheduleHistory(EVERY_3_5_DAYS);
    history.skip('01-07#0');
    history.edit('01-07 21:00', { reminderTime: '20:00' });

    expect(history.listPending(1)).toEqual(['01-11#0 20:00']);
  });

  test('on Friday an open Thursday moves and is not repeated', () => {
    const history = createScheduleHistory(EVERY_3_5_DAYS);
    history.edit('01-08 07:00', { reminderTime: '20:00' });

    expect(history.listPending(2)).toEqual(['01-08#0 08:00', '01-11#0 20:00']);
  });

  test('a second edit opens no Friday either', () => {
    const history = createScheduleHistory(EVERY_3_5_DAYS);
    history.log('01-07#0', '01-07 20:00');
    history.edit('01-07 21:00', { reminderTime: '20:00' });
    history.edit('01-07 21:05', { reminderTime: '21:00' });

    expect(history.listPending(1)).toEqual(['01-11#0 21:00']);
  });
});

describe('every 3.5 days, moved from Mon 20:00 and Fri 08:00 to Mon 08:00 and Thu 20:00', () => {
  function createEveningHistory() {
    const history = createScheduleHistory({ ...EVERY_3_5_DAYS, reminderTime: '20:00' });
    history.log('01-04#0', '01-04 20:00');
    return history;
  }

  test.each(['01-06 12:00', '01-07 12:00'])('on %s the injection moves to Thursday', (now) => {
    const history = createEveningHistory();
    history.edit(now, { reminderTime: '08:00' });

    expect(history.listPending(2)).toEqual(['01-07#0 20:00', '01-11#0 08:00']);
  });

  test('on Friday the open injection keeps its slot', () => {
    const history = createEveningHistory();
    history.edit('01-08 07:00', { reminderTime: '08:00' });

    expect(history.listPending(2)).toEqual(['01-08#0 08:00', '01-11#0 08:00']);
  });

  test('on Friday the open injection keeps its slot through a second edit', () => {
    const history = createEveningHistory();
    history.edit('01-08 07:00', { reminderTime: '08:00' });
    history.edit('01-08 07:05', { reminderTime: '09:00' });

    expect(history.listPending(2)).toEqual(['01-08#0 08:00', '01-11#0 09:00']);
  });

  test('on Friday an end date of Thursday removes the open injection', () => {
    const history = createEveningHistory();
    history.edit('01-08 07:00', { reminderTime: '08:00', endDate: '2027-01-07' });

    expect(history.listPending(1)).toEqual([]);
  });

  test('a Friday that was logged early opens no Thursday', () => {
    const history = createEveningHistory();
    history.log('01-08#0', '01-07 12:00');
    history.edit('01-07 13:00', { reminderTime: '08:00' });

    expect(history.listPending(1)).toEqual(['01-11#0 08:00']);
  });
});

describe('a second time', () => {
  test('added before a logged time leaves nothing open today', () => {
    const history = createScheduleHistory({ ...DAILY, reminderTime: '20:00' });
    history.log('01-05#0', '01-05 20:00');
    history.edit('01-05 21:00', { extraReminderTimes: ['08:00'] });

    expect(history.listStatuses('01-05', '01-06')).toEqual([
      '01-05#0 20:00 logged',
      '01-06#0 08:00 upcoming',
      '01-06#1 20:00 upcoming',
    ]);
  });

  test('added after a logged time is open today', () => {
    const history = createScheduleHistory(DAILY);
    history.log('01-05#0');
    history.edit('01-05 12:00', { extraReminderTimes: ['20:00'] });

    expect(history.listPending(1)).toEqual(['01-05#1 20:00']);
  });

  test('added and removed on one day leaves only the logged slot', () => {
    const history = createScheduleHistory(DAILY);
    history.log('01-05#0');
    history.edit('01-05 12:00', { extraReminderTimes: ['20:00'] });
    history.edit('01-05 12:05', { extraReminderTimes: [] });

    expect(history.listStatuses('01-05')).toEqual(['01-05#0 08:00 logged']);
  });

  test('stays open today when the logged first time is removed', () => {
    const history = createScheduleHistory(TWICE_DAILY);
    history.log('01-05#0');
    history.edit('01-05 12:00', { reminderTime: '20:00', extraReminderTimes: [] });

    expect(history.listPending(2)).toEqual(['01-05#1 20:00', '01-06#0 20:00']);
  });

  test('stays logged when it is removed', () => {
    const history = createScheduleHistory(TWICE_DAILY);
    history.log('01-05#1', '01-05 20:00');
    history.edit('01-05 21:00', { extraReminderTimes: [] });

    expect(history.listStatuses('01-05')).toEqual(['01-05#0 08:00 missed', '01-05#1 20:00 logged']);
  });

  test('moves today while it is open', () => {
    const history = createScheduleHistory(TWICE_DAILY);
    history.log('01-05#0');
    history.edit('01-05 12:00', { extraReminderTimes: ['21:00'] });

    expect(history.listPending(1)).toEqual(['01-05#1 21:00']);
  });

  test('moved to before the logged first time keeps its old time today', () => {
    const history = createScheduleHistory(TWICE_DAILY);
    history.log('01-05#0');
    history.edit('01-05 12:00', { extraReminderTimes: ['06:00'] });

    expect(history.listPending(2)).toEqual(['01-05#1 20:00', '01-06#0 06:00']);
  });
});

describe('a restart or a change of days', () => {
  test.each([
    ['within half an interval of the last log starts a week later', '01-05', '01-12#0 08:00'],
    ['half an interval after the last log starts on that date', '01-08', '01-08#0 08:00'],
  ])('%s', (_name, firstDate, expected) => {
    const history = createScheduleHistory();
    history.log('01-04#0');
    history.edit('01-05 07:00', { firstDate: `2027-${firstDate}` });

    expect(history.listPending(1)).toEqual([expected]);
  });

  test('from the day of a late log does not ask for that injection again', () => {
    const history = createScheduleHistory();
    history.log('01-04#0', '01-08 07:00');
    history.edit('01-08 07:05', { firstDate: '2027-01-08' });

    expect(history.listPending(1)).toEqual(['01-15#0 08:00']);
  });

  test('from Mon and Thu to Tue and Fri opens no Friday after a logged Thursday', () => {
    const history = createScheduleHistory(TWICE_WEEKLY);
    history.log('01-07#0');
    history.edit('01-07 12:00', { weekdays: [2, 5] });

    expect(history.listPending(1)).toEqual(['01-12#0 08:00']);
  });

  test('from weekly to daily opens the day after the logged one', () => {
    const history = createScheduleHistory();
    history.log('01-04#0');
    history.edit('01-04 12:00', DAILY);

    expect(history.listPending(1)).toEqual(['01-05#0 08:00']);
  });

  test("keeps today's slot after yesterday's was logged past midnight", () => {
    const history = createScheduleHistory(DAILY);
    history.log('01-04#0', '01-05 00:30');
    history.edit('01-05 07:00', { reminderTime: '20:00' });

    expect(history.listPending(1)).toEqual(['01-05#0 20:00']);
  });
});

describe('where an early log is deleted during a pause', () => {
  async function pauseAndDeleteLog() {
    const user = await startScheduleUser({}, '01-04 07:00');
    await user.log();
    await user.pause();
    await user.store.actions.deleteLog(user.store.getState().logs[0].id);
    return user;
  }

  test('its slot is not missed', async () => {
    const user = await pauseAndDeleteLog();
    await user.openAt('01-20 08:00');

    expect(user.listStatuses('01-04', '01-20')).toEqual([]);
  });

  test('its slot is reminded after a resume that precedes it', async () => {
    const user = await pauseAndDeleteLog();
    await user.resume();

    expect(user.listReminders()).toEqual(['01-04 08:00']);
  });
});
