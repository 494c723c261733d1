import { screen, userEvent } from '@testing-library/react-native';

import { buildSchedule, buildVial } from '../../dev/sampleData/recordBuilders';
import type { SampleRecords } from '../../dev/sampleData/seedStorage';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { buildSlotLog } from '../helpers/slotFixtures';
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

describe('on Friday, from the overdue card', () => {
  test('both choices show with their next reminder, and last Monday is selected', async () => {
    await renderWeeklySchedule(FRIDAY_MORNING);
    await pressButton(/^Log now/);
    const [earlier, later, extra] = screen.getAllByRole('radio');
    expect(earlier).toHaveAccessibleName(/4 Jan, 08:00, Overdue, Next reminder .*11 Jan, 08:00$/);
    expect(earlier).toBeChecked();
    expect(later).toHaveAccessibleName(/11 Jan, 08:00, Planned, Next reminder .*18 Jan, 08:00$/);
    expect(extra).toBeUndefined();
  });

  test("saving keeps next Monday's reminder", async () => {
    const app = await renderWeeklySchedule(FRIDAY_MORNING);
    await pressButton(/^Log now/);
    await saveAmount('100');
    expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
    expect(app.getFirstReminderTarget()).toMatchObject({ slotKey: NEXT_MONDAY });
  });
});

describe('on Friday, from the add button', () => {
  test('next Monday is selected, and the form says that last Monday will be missed', async () => {
    await renderWeeklySchedule(FRIDAY_MORNING);
    openLogForm();
    expect(screen.getByRole('radio', { name: /Planned/ })).toBeChecked();
    expect(screen.getByText(/4 Jan, 08:00 will be marked missed\.$/)).toBeOnTheScreen();
  });

  test('last Monday can be chosen instead', async () => {
    const app = await renderWeeklySchedule(FRIDAY_MORNING);
    openLogForm();
    await userEvent.press(screen.getByRole('radio', { name: /Overdue/ }));
    await saveAmount('100');
    expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
  });

  test('changing the time to Tuesday matches again', async () => {
    const app = await renderWeeklySchedule(FRIDAY_MORNING);
    openLogForm();
    pickLogTime('2027-01-05', '09:00');
    await saveAmount('100');
    expect(app.listSlotKeys()).toEqual([LAST_MONDAY]);
  });
});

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
