import { createScheduleHistory } from '../../tests/helpers/scheduleHistory';
import { DAILY, TWICE_DAILY, TWICE_WEEKLY } from '../../tests/helpers/slotFixtures';

describe('an edit', () => {
  test('applies from that moment on', () => {
    const history = createScheduleHistory(DAILY);
    history.edit('01-05 12:00', { reminderTime: '20:00' });

    expect(history.listStatuses('01-04', '01-06')).toEqual([
      '01-04#0 08:00 missed',
      '01-05#0 08:00 moved',
      '01-05#1 20:00 upcoming',
      '01-06#0 20:00 upcoming',
    ]);
  });

  test.each(['07:40', '20:00'])('to %s keeps today logged and moves tomorrow', (reminderTime) => {
    const history = createScheduleHistory(DAILY);
    history.log('01-05#0');
    history.edit('01-05 12:00', { reminderTime });

    expect(history.listStatuses('01-05', '01-06')).toEqual([
      '01-05#0 08:00 logged',
      `01-06#0 ${reminderTime} upcoming`,
    ]);
  });

  test('keeps today skipped', () => {
    const history = createScheduleHistory(DAILY);
    history.skip('01-05#0');
    history.edit('01-05 12:00', { reminderTime: '20:00' });

    expect(history.listPending(1)).toEqual(['01-06#0 20:00']);
  });

  test('keeps a slot that was logged ahead of its day', () => {
    const history = createScheduleHistory();
    history.log('01-11#0', '01-09 08:00');
    history.edit('01-09 12:00', { reminderTime: '20:00' });

    expect(history.listPending(1)).toEqual(['01-18#0 20:00']);
  });

  test('of the frequency keeps the slots of earlier days', () => {
    const history = createScheduleHistory();
    history.edit('01-13 07:00', DAILY);

    expect(history.listStatuses('01-04', '01-14')).toEqual([
      '01-04#0 08:00 missed',
      '01-11#0 08:00 moved',
      '01-13#0 08:00 upcoming',
      '01-14#0 08:00 upcoming',
    ]);
  });

  test('to an end date in the past removes no earlier slot', () => {
    const history = createScheduleHistory(DAILY);
    history.edit('01-07 07:00', { endDate: '2027-01-04' });

    expect(history.listStatuses('01-05', '01-08')).toEqual([
      '01-05#0 08:00 missed',
      '01-06#0 08:00 overdue',
    ]);
  });

  test('keeps both slots of its day where a clock change skipped the first', () => {
    const history = createScheduleHistory({
      ...DAILY,
      reminderTime: '02:30',
      extraReminderTimes: ['03:00'],
    });
    history.edit('03-28 12:00', { extraReminderTimes: [] });

    expect(history.listStatuses('03-28')).toEqual([
      '03-28#0 01:59 missed',
      '03-28#1 03:00 overdue',
    ]);
  });

  test('replaces an earlier edit of the same day', () => {
    const history = createScheduleHistory(DAILY);
    ['09:00', '10:00', '11:00'].forEach((time) =>
      history.edit('01-05 07:00', { reminderTime: time }),
    );

    expect(history.getSchedule().revisions).toMatchObject([
      { reminderTime: '08:00', lastSlotKey: '2027-01-04#0' },
    ]);
  });

  test('after a flight back across the date line keeps the logged day', () => {
    const history = createScheduleHistory(DAILY);
    history.log('01-05#0');
    history.log('01-06#0');
    history.travel('Pacific/Honolulu');
    history.edit('01-05 23:00', { reminderTime: '20:00' });

    expect(history.listPending(1)).toEqual(['01-07#0 20:00']);
  });

  test('after travel keeps the weekday', () => {
    const history = createScheduleHistory();
    history.log('01-04#0');
    history.travel('Pacific/Auckland');
    history.edit('01-06 12:00', { reminderTime: '23:00' });

    expect(history.listPending(1)).toEqual(['01-11#0 23:00']);
  });
});

describe('a pause', () => {
  test('has no slots, and the resumed schedule continues its cadence', () => {
    const history = createScheduleHistory();
    history.pause('01-06 12:00');
    history.resume('01-20 12:00');

    expect(history.listStatuses('01-04', '01-25')).toEqual([
      '01-04#0 08:00 missed',
      '01-25#0 08:00 upcoming',
    ]);
  });

  test("removes today's open slot and keeps today's logged one", () => {
    const history = createScheduleHistory(TWICE_DAILY);
    history.log('01-05#0');
    history.pause('01-05 12:00');

    expect(history.listStatuses('01-05', '01-06')).toEqual(['01-05#0 08:00 logged']);
  });

  test("ended on the same day brings today's open slot back", () => {
    const history = createScheduleHistory(TWICE_DAILY);
    history.log('01-05#0');
    history.pause('01-05 12:00');
    history.resume('01-05 13:00');

    expect(history.listPending(2)).toEqual(['01-05#1 20:00', '01-06#0 08:00']);
  });

  test("ended on the same day at a later time leaves today's injection logged", () => {
    const history = createScheduleHistory(DAILY);
    history.log('01-05#0');
    history.pause('01-05 12:00');
    history.resume('01-05 13:00', { reminderTime: '20:00' });

    expect(history.listPending(1)).toEqual(['01-06#0 20:00']);
  });

  test('outlasts an edit', () => {
    const history = createScheduleHistory(DAILY);
    history.pause('01-05 07:00');
    history.edit('01-07 07:00', { reminderTime: '20:00' });

    expect(history.listStatuses('01-05', '01-20')).toEqual([]);
  });

  test('ends with the timing that was edited during it', () => {
    const history = createScheduleHistory(DAILY);
    history.pause('01-05 07:00');
    history.edit('01-07 07:00', TWICE_WEEKLY);
    history.resume('01-12 07:00');

    expect(history.listStatuses('01-05', '01-15')).toEqual(['01-14#0 08:00 upcoming']);
  });

  test('does not end with a slot for an injection logged during it', () => {
    const history = createScheduleHistory();
    history.pause('01-05 07:00');
    history.logUnscheduled('01-18 07:00');
    history.resume('01-18 07:30');

    expect(history.listPending(1)).toEqual(['01-25#0 08:00']);
  });

  test('before the first slot leaves no revision', () => {
    const history = createScheduleHistory();
    history.pause('01-02 12:00');

    expect(history.getSchedule().revisions).toEqual([]);
  });
});

test('an ended schedule that is resumed has no slots for the days between', () => {
  const history = createScheduleHistory({ ...DAILY, endDate: '2027-01-05' });
  history.resume('01-10 07:00', { endDate: null });

  expect(history.listStatuses('01-05', '01-10')).toEqual([
    '01-05#0 08:00 missed',
    '01-10#0 08:00 upcoming',
  ]);
});

describe('a deleted schedule', () => {
  function createDeletedSchedule() {
    const history = createScheduleHistory();
    history.log('01-04#0');
    history.archive('01-20 12:00');
    return history;
  }

  test('keeps its past slots', () => {
    expect(createDeletedSchedule().listStatuses('01-04', '02-28').slice(0, 2)).toEqual([
      '01-04#0 08:00 logged',
      '01-11#0 08:00 missed',
    ]);
  });

  test('has no further slots', () => {
    expect(createDeletedSchedule().listStatuses('01-20', '02-28')).toEqual([]);
  });
});
