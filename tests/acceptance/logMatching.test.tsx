import { screen, userEvent, within } from '@testing-library/react-native';

import { buildSchedule, buildVial } from '../../dev/sampleData/recordBuilders';
import type { SampleRecords } from '../../dev/sampleData/seedStorage';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { buildSlotLog, EVERY_3_5_DAYS } from '../helpers/slotFixtures';
import { pressButton } from '../helpers/userSteps/controls';
import { openLogForm, pickLogTime, saveAmount } from '../helpers/userSteps/logForm';

const LAST_MONDAY = '2027-01-04#0';
const NEXT_MONDAY = '2027-01-11#0';
const FRIDAY_MORNING = '2027-01-08T09:00';

/** The schedule is weekly on Monday at 08:00 from 2027-01-04. */
async function renderWeeklySchedule(localTime: string, records: SampleRecords = {}) {
  const schedule = buildSchedule({}, { createdAt: '2027-01-01T00:00:00.000Z' });
  const app = await renderAppWithRecords(
    { schedules: [schedule], ...records },
    `${localTime}:00+01:00`,
  );
  const getFirstReminderTarget = () => app.services.notifications.getPendingRequests()[0]?.target;
  const listSlotKeys = () => app.readStoredLogs().map((log) => log.slotKey);
  return { ...app, getFirstReminderTarget, listSlotKeys };
}

test("a log on Monday at 07:55 counts for that day and cancels only that day's reminder", async () => {
  const app = await renderWeeklySchedule('2027-01-04T07:55');
  await pressButton(/^Log now/);
  await saveAmount('100');
  expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
  expect(app.getFirstReminderTarget()).toMatchObject({ slotKey: NEXT_MONDAY });
});

test('a log on Wednesday counts for last Monday', async () => {
  const app = await renderWeeklySchedule('2027-01-06T09:00');
  openLogForm();
  await saveAmount('100');
  expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
});

describe('on Friday, with last Monday overdue', () => {
  async function saveOnFriday() {
    const app = await renderWeeklySchedule(FRIDAY_MORNING);
    await pressButton(/^Log now/);
    await saveAmount('100');
    return app;
  }

  test('Save asks which injection it was, and stores nothing yet', async () => {
    const app = await saveOnFriday();
    const sheet = within(screen.getByLabelText('Which injection was this?'));
    const [earlier, later, restart, extra] = sheet.getAllByRole('button');
    expect(earlier).toHaveAccessibleName('Mon 4 Jan, 08:00, Next reminder Mon 11 Jan, 08:00');
    expect(later).toHaveAccessibleName(/^Mon 11 Jan, 08:00, Next reminder Mon 18 Jan.* missed$/);
    expect(restart).toHaveAccessibleName(/^Count from today, Next reminder Fri 15 Jan, 08:00/);
    expect(extra).toBeUndefined();
    expect(app.listSlotKeys()).toEqual([]);
  });

  test("one tap on last Monday saves, and keeps next Monday's reminder", async () => {
    const app = await saveOnFriday();
    await pressButton(/^Mon 4 Jan/);
    expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
    expect(app.getFirstReminderTarget()).toMatchObject({ slotKey: NEXT_MONDAY });
  });

  test('"Count from today" moves the next reminder to next Friday', async () => {
    const app = await saveOnFriday();
    await pressButton(/^Count from today/);
    expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
    expect(app.getFirstReminderTarget()).toMatchObject({ slotKey: '2027-01-15#0' });
  });

  test('Undo after "Count from today" brings back the schedule', async () => {
    const app = await saveOnFriday();
    await pressButton(/^Count from today/);
    await pressButton('Undo');
    expect(app.getFirstReminderTarget()).toMatchObject({ slotKey: NEXT_MONDAY });
    expect(screen.getByText('4 days overdue')).toBeOnTheScreen();
  });

  test('an answer under "Counts for" is not asked again', async () => {
    const app = await renderWeeklySchedule(FRIDAY_MORNING);
    openLogForm();
    await pressButton('Counts for, Choose');
    await userEvent.press(screen.getByRole('radio', { name: /^Mon 11 Jan/ }));
    await saveAmount('100');
    expect(app.listSlotKeys()).toEqual([NEXT_MONDAY]);
  });

  test('an entry dated Tuesday saves at once', async () => {
    const app = await renderWeeklySchedule(FRIDAY_MORNING);
    openLogForm();
    pickLogTime('2027-01-05', '09:00');
    await saveAmount('100');
    expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
  });
});

test.each([/^Mon 4 Jan/, /^Today, 20:00/])(
  "after Monday's old reminder is answered with %s on Thursday, nothing is urged",
  async (answerName) => {
    const schedules = [buildSchedule(EVERY_3_5_DAYS)];
    const app = await renderAppWithRecords({ schedules }, '2027-01-07T20:10:00+01:00');
    const target = { type: 'slot', scheduleId: 'schedule-1', slotKey: LAST_MONDAY } as const;
    await app.respondToNotification({ action: 'open', target });
    await saveAmount('100');
    await pressButton(answerName);
    await app.setTime('2027-01-08T07:10:00+01:00');
    expect(screen.getByText('Last logged 11 h ago')).toBeOnTheScreen();
    expect(screen.queryByText(/overdue/i)).toBeNull();
  },
);

describe('after a log on Monday at 08:04', () => {
  const logs = [buildSlotLog(LAST_MONDAY, '01-04 08:04')];

  test('the form says so before saving', async () => {
    await renderWeeklySchedule('2027-01-04T12:00', { logs });
    openLogForm();
    expect(screen.getByText('Already logged today at 08:04')).toBeOnTheScreen();
  });

  test('a log on Tuesday is extra, and next Monday stays open', async () => {
    const app = await renderWeeklySchedule('2027-01-05T09:00', { logs });
    openLogForm();
    await saveAmount('100');
    expect(app.listSlotKeys()).toEqual([LAST_MONDAY, null]);
    expect(app.getFirstReminderTarget()).toMatchObject({ slotKey: NEXT_MONDAY });
  });
});

test('a missed injection is logged from History at its planned time', async () => {
  const app = await renderWeeklySchedule('2027-01-12T09:00');
  await userEvent.press(screen.getByRole('tab', { name: 'History' }));
  await pressButton(/, Missed, /);
  await saveAmount('100');
  expect(app.readStoredLogs()).toMatchObject([
    { slotKey: LAST_MONDAY, takenAt: '2027-01-04T07:00:00.000Z' },
  ]);
});

test('after a skip is undone the slot is open again and the vial is unchanged', async () => {
  await renderWeeklySchedule('2027-01-04T09:00', { vials: [buildVial()] });
  await pressButton(/^More actions/);
  await pressButton('Skip this one');
  await pressButton('Undo');
  await pressButton(/^Log now/);
  expect(screen.getByRole('button', { name: 'Counts for, Today, 08:00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Vial, 10 doses left' })).toBeOnTheScreen();
});

test('a compound without a schedule has no "Counts for" row', async () => {
  await renderAppWithRecords();
  openLogForm();
  expect(screen.getByText('When')).toBeOnTheScreen();
  expect(screen.queryByText('Counts for')).toBeNull();
});
