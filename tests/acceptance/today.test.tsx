import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../constants/time';
import {
  buildLog,
  buildMeasurement,
  buildNote,
  buildSchedule,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { pickDateTime } from '../helpers/pickDateTime';
import { renderApp } from '../helpers/renderApp';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { buildSlotLog } from '../helpers/slotFixtures';
import { chooseOption, pressButton } from '../helpers/userSteps/controls';
import { pressSave, saveAmount } from '../helpers/userSteps/logForm';
import { chooseCardAction, pressLogNow } from '../helpers/userSteps/today';

const TESTOSTERONE = 'Testosterone cypionate';
const TODAY_REMINDER_ID = 'reminder/testosterone-schedule/2027-01-14#0';

const renderHormoneUser = () => renderApp({ scenario: 'hormone,notificationsGranted' });

describe('the cards', () => {
  test('the countdown follows the clock', async () => {
    const app = await renderHormoneUser();
    await app.advanceTime(MINUTE_MS);
    expect(screen.getByText('In 39 min')).toBeOnTheScreen();
  });

  test('beyond a week the countdown is in calendar days', async () => {
    const schedule = buildSchedule({ firstDate: '2027-03-25', reminderTime: '06:00' });
    await renderAppWithRecords({ schedules: [schedule] });
    expect(screen.getByText('In 70 days')).toBeOnTheScreen();
  });

  test('after logging, the hero leads with that entry and names the next injection', async () => {
    await renderHormoneUser();
    await pressLogNow(TESTOSTERONE);
    await saveAmount('100');
    expect(screen.getByText('Nothing more due today')).toBeOnTheScreen();
    expect(screen.getByText('Last logged just now')).toBeOnTheScreen();
    expect(screen.getByText('Planned for Sun 17 Jan, 20:00')).toBeOnTheScreen();
  });

  test('a late log from the overdue card keeps the next reminder', async () => {
    const app = await renderHormoneUser();
    await app.setTime('2027-01-17T08:00:00+01:00');
    await pressLogNow(TESTOSTERONE);
    await saveAmount('100');
    await pressButton(/^Thu 14 Jan, 08:00, Next reminder today, 20:00/);
    expect(screen.getByText('Planned for today, 20:00')).toBeOnTheScreen();
  });

  test('a second log on the same day does not use up the next injection', async () => {
    await renderHormoneUser();
    await pressLogNow(TESTOSTERONE);
    await saveAmount('100');
    await pressLogNow(TESTOSTERONE);
    await saveAmount('100');
    expect(screen.getByText('Planned for Sun 17 Jan, 20:00')).toBeOnTheScreen();
  });

  test('at its time an injection is due now, in green', async () => {
    const app = await renderHormoneUser();
    await app.setTime('2027-01-14T09:59:00+01:00');
    expect(screen.getByText('Due now')).toBeOnTheScreen();
    expect(screen.getByText('Today, 08:00')).toHaveStyle({ color: '#2D6A28' });
  });

  test('an entry made under a wrong clock is redated from its card', async () => {
    const app = await renderHormoneUser();
    await app.setTime('2028-01-13T08:00:00+01:00');
    await pressLogNow(TESTOSTERONE);
    await saveAmount('100');
    await app.setTime('2027-01-14T12:00:00+01:00');
    expect(screen.getByText(/^An entry is dated 13 Jan 2028, 08:00/)).toBeOnTheScreen();

    await pressButton(`Set date and time: ${TESTOSTERONE}`);
    pickDateTime('2027-01-14');
    pickDateTime('08:00');
    await pressSave();
    expect(screen.getByText('Last logged 4 h ago')).toBeOnTheScreen();
  });

  test('redating an entry of the future can be undone', async () => {
    const logs = [buildLog({ takenAt: '2028-01-13T07:00:00.000Z' })];
    await renderAppWithRecords({ logs });
    await pressButton(`Set date and time: ${TESTOSTERONE}`);
    pickDateTime('2027-01-13');
    pickDateTime('08:00');
    await pressSave();
    await pressButton('Undo');
    expect(screen.getByText('When was this taken?')).toBeOnTheScreen();
  });

  test('an as-needed compound can be logged', async () => {
    await renderApp({ scenario: 'peptides' });
    await pressLogNow('PT-141');
    await saveAmount('1 mg');
    expect(screen.getByText('Last logged today, 07:20')).toBeOnTheScreen();
  });

  test('nothing is overdue while a notice about lost logs is unanswered', async () => {
    await renderApp({ scenario: 'overdue,corruptLogs' });
    expect(screen.getByText('Planned')).toBeOnTheScreen();
    expect(screen.queryByText(/overdue/)).toBeNull();
  });

  test('an ended schedule leaves nothing planned', async () => {
    await renderApp({ scenario: 'endedSchedule' });
    expect(screen.getByRole('heading', { name: 'Nothing is planned' })).toBeOnTheScreen();
  });

  test.each(['Add routine', 'Add your first routine'])('"%s" opens Setup', async (buttonName) => {
    await renderApp({ scenario: 'empty' });
    await pressButton(buttonName);
    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });
});

describe('the layout', () => {
  const listHeadings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

  test('one routine shows its vial, the latest measurement and its progress', async () => {
    await renderAppWithRecords({
      schedules: [buildSchedule()],
      vials: [buildVial({ totalMl: 10 })],
      logs: [buildSlotLog('2027-01-11#0')],
      measurements: [buildMeasurement()],
    });
    expect(screen.getByRole('button', { name: 'Vial, 10.00 ml left' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Total testosterone, 712 ng/ })).toBeOnTheScreen();
    await pressButton('Week 1, 1 of 2 logged in the last 12 weeks');
    expect(screen.getByRole('heading', { name: 'Last 12 weeks' })).toBeOnTheScreen();
  });

  test('several routines show no vial tile', async () => {
    await renderApp({ scenario: 'mixed' });
    expect(screen.queryByRole('button', { name: /^Vial, / })).toBeNull();
  });

  test('"Done today" stands above what is coming', async () => {
    await renderApp({ scenario: 'mixed' });
    await pressLogNow(TESTOSTERONE);
    await saveAmount('100');
    expect(listHeadings().slice(0, 4)).toEqual(['Today', 'BPC-157', 'Done today', 'Coming up']);
    expect(screen.getByText('Just logged · next in 3 days')).toBeOnTheScreen();
  });

  test('a note of today is listed without reading as done', async () => {
    await renderAppWithRecords({ notes: [buildNote({ takenAt: '2027-01-14T06:00:00.000Z' })] });
    expect(listHeadings()).toContain('Today so far');
    expect(screen.getByText('Slept well')).toBeOnTheScreen();
  });

  test('a row counts the calendar days to its injection', async () => {
    await renderApp({ scenario: 'peptides' });
    expect(screen.getByText(/^In 2 days · /)).toBeOnTheScreen();
  });
});

describe('the card menu', () => {
  test('skipping cancels the reminder', async () => {
    const app = await renderHormoneUser();
    await chooseCardAction(TESTOSTERONE, 'Skip this one');
    await app.runTimers();
    expect(app.services.notifications.getPendingRequests()[0]?.id).toBe(
      'reminder/testosterone-schedule/2027-01-17#0',
    );
  });

  test('Undo reopens a skipped injection', async () => {
    await renderHormoneUser();
    await chooseCardAction(TESTOSTERONE, 'Skip this one');
    await pressButton('Undo');
    expect(await screen.findByText('In 40 min')).toBeOnTheScreen();
  });

  test('a skip that cannot be saved says so', async () => {
    const app = await renderHormoneUser();
    app.services.storage.failAllWrites();
    await chooseCardAction(TESTOSTERONE, 'Skip this one');
    expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  });

  test('snoozing moves the reminder, and the card says when', async () => {
    const app = await renderHormoneUser();
    await chooseCardAction(TESTOSTERONE, 'Snooze reminder…', '2 hours');
    await app.runTimers();
    expect(screen.getByText('Reminder moved to 10:00')).toBeOnTheScreen();
    expect(app.services.notifications.getPendingRequests()[0]).toMatchObject({
      id: TODAY_REMINDER_ID,
      fireAtMs: Date.parse('2027-01-14T09:00Z'),
    });
  });

  test('restarting opens the schedule form', async () => {
    await renderHormoneUser();
    await chooseCardAction(TESTOSTERONE, 'Restart schedule from…');
    expect(screen.getByRole('heading', { name: 'Restart schedule' })).toBeOnTheScreen();
  });
});

describe('the week strip', () => {
  test('starts on the first weekday of the phone', async () => {
    await renderApp({ scenario: 'hormone', locale: { firstWeekday: 7 } });
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Sunday 10 January, Logged');
  });

  test('a day shows its planned injections', async () => {
    await renderHormoneUser();
    await chooseOption('Sunday 17 January, Planned');
    expect(screen.getByLabelText(`${TESTOSTERONE}, Planned, 20:00`)).toBeOnTheScreen();
  });

  test('"Previous week" shows the entries of that week', async () => {
    await renderHormoneUser();
    await chooseOption('Sunday 17 January, Planned');
    await pressButton('Previous week');
    expect(screen.getByRole('button', { name: /^Testosterone cypionate, Logged/ })).toBeVisible();
  });

  test('"Back to today" shows the cards again', async () => {
    await renderHormoneUser();
    await chooseOption('Friday 15 January');
    await pressButton('Back to today');
    expect(screen.getByText('In 40 min')).toBeOnTheScreen();
  });

  test('a day whose injection was logged later says when', async () => {
    const app = await renderHormoneUser();
    await app.setTime('2027-01-15T09:00:00+01:00');
    await pressLogNow(TESTOSTERONE);
    await saveAmount('100');
    await chooseOption('Thursday 14 January');
    expect(screen.getByText('Planned · logged today, 09:00')).toBeOnTheScreen();
  });

  test('"+" on a past day opens the form on that day', async () => {
    await renderHormoneUser();
    await chooseOption('Tuesday 12 January');
    await pressButton('Log an injection');
    expect(screen.getByRole('button', { name: 'When, Tue 12 Jan, 07:20' })).toBeOnTheScreen();
  });

  test('moves on at midnight', async () => {
    const app = await renderApp({ scenario: 'hormone', time: '2027-01-17T23:59:00+01:00' });
    await app.advanceTime(MINUTE_MS);
    expect(screen.getByRole('radio', { name: 'Monday 18 January, Today' })).toBeChecked();
  });

  test('returns to today after days in the background', async () => {
    const app = await renderHormoneUser();
    await chooseOption('Friday 15 January');
    await app.moveToBackground();
    app.services.clock.setTime('2027-01-20T09:00:00+01:00');
    await app.moveToForeground();
    expect(screen.getByText('Due Sun 17 Jan, 20:00')).toBeOnTheScreen();
  });
});

describe('the banners', () => {
  test('"Turn on" asks for permission and sets the reminders', async () => {
    const app = await renderApp({ scenario: 'hormone' });
    await pressButton(/^Reminders are off/);
    await app.runTimers();
    expect(app.services.notifications.getPendingRequests()[0]?.id).toBe(TODAY_REMINDER_ID);
  });

  test('a dismissed time-zone notice stays away after a relaunch', async () => {
    const app = await renderHormoneUser();
    app.services.clock.setTimeZone('America/New_York');
    await app.moveToForeground();
    await pressButton('Got it');
    await app.relaunch();
    expect(screen.queryByText('Your time zone changed')).toBeNull();
  });

  test('a vial warning opens that vial', async () => {
    await renderApp({ scenario: 'vials' });
    await pressButton('BPC-157 vial: expires Sat 16 Jan');
    expect(screen.getByRole('button', { name: /^Correct what’s left/ })).toBeOnTheScreen();
  });
});
