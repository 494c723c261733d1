import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildHormone, buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from '../../dev/sampleData/seedStorage';
import { renderApp } from '../helpers/renderApp';
import { buildSlotLog, DAILY, EVERY_3_5_DAYS, TWICE_WEEKLY } from '../helpers/slotFixtures';
import { chooseOption, pressButton, setPickerRow } from '../helpers/userSteps/controls';
import { selectOption } from '../helpers/userSteps/logForm';
import { chooseRoutineAction, closeRoutine, openRoutine } from '../helpers/userSteps/routines';

const NAME = 'Testosterone cypionate';

/** Weekly on Monday at 08:00, unless `records` differ. Today is Thursday 14 January. */
const renderRoutine = (records: SampleRecords = {}) =>
  renderApp({
    permission: 'granted',
    seed: ({ storage }) =>
      seedStorage(storage, {
        compounds: [buildHormone()],
        schedules: [buildSchedule()],
        logs: [buildSlotLog('2027-01-11#0')],
        ...records,
      }),
  });

describe('the page', () => {
  test('states the week, the logged share and the next injection', async () => {
    await renderRoutine();
    await openRoutine(NAME);
    for (const text of ['Week 1', 'since 11 Jan', '1 of 2 logged', '1 missed', 'next, 08:00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("lists a peptide's amounts as runs of identical text", async () => {
    const logs = ['2.5 mg', '2.5 mg', '2.50 mg'].map((amountText, index) =>
      buildLog({
        id: `log-${index}`,
        takenAt: `2027-01-1${index}T07:00:00.000Z`,
        amountMg: null,
        amountText,
      }),
    );
    await renderRoutine({ compounds: [buildHormone({ kind: 'peptide' })], logs });
    await openRoutine(NAME);
    expect(screen.getByText('2.5 mg × 2')).toBeOnTheScreen();
    expect(screen.getByText('10 Jan – 11 Jan')).toBeOnTheScreen();
    expect(screen.getByText('2.50 mg × 1')).toBeOnTheScreen();
  });

  test('its Sites row opens the Sites tab at that routine', async () => {
    await renderApp({ scenario: 'mixed' });
    await openRoutine('BPC-157');
    await pressButton(/^Sites, /);
    expect(await screen.findByRole('radio', { name: 'BPC-157' })).toBeChecked();
  });
});

describe('the menu', () => {
  test('pausing cancels the reminders', async () => {
    const app = await renderRoutine();
    await chooseRoutineAction(NAME, 'Pause routine');
    await app.runTimers();
    expect(app.services.notifications.getPendingRequests()).toEqual([]);
  });

  test('Undo makes a paused routine active again', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Pause routine');
    await pressButton('Undo');
    expect(await screen.findByText('next, 08:00')).toBeOnTheScreen();
  });

  test('deleting the schedule leaves an as-needed routine', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Delete schedule');
    await pressButton('Delete');
    expect(await screen.findByText('As needed')).toBeOnTheScreen();
  });

  test('a deleted routine keeps its name in History', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Delete routine');
    await pressButton('Delete');
    await screen.findByText('No routines yet');
    await userEvent.press(screen.getByRole('tab', { name: 'History' }));
    expect(screen.getAllByText(NAME)[0]).toBeOnTheScreen();
  });
});

describe('the compound form', () => {
  test('a changed concentration shows on the card', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Edit details');
    fireEvent.changeText(screen.getByLabelText('Concentration'), '250');
    await pressButton('Save');
    expect(await screen.findByText('250 mg/ml · IM · 1 ml syringe')).toBeOnTheScreen();
  });

  test('the kind cannot be changed once there are logs', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Edit details');
    expect(screen.queryByRole('radio', { name: 'Peptide' })).toBeNull();
  });

  test('a resting site is marked among the chosen ones', async () => {
    await renderRoutine({ compounds: [buildHormone({ restingSiteIds: ['thigh-R'] })] });
    await chooseRoutineAction(NAME, 'Edit details');
    expect(screen.getByRole('checkbox', { name: 'Right thigh · resting' })).toBeChecked();
  });

  test('the subcutaneous route offers the belly first', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Edit details');
    selectOption('Route', 'SC');
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Lower left belly');
  });

  test('a chosen colour is kept', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Edit details');
    await chooseOption('Teal');
    await pressButton('Save');
    await chooseRoutineAction(NAME, 'Edit details');
    expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  });

  test('a compound whose record was lost can be filled in again', async () => {
    await renderRoutine({ compounds: [], logs: [buildLog()] });
    await chooseRoutineAction('Unknown compound', 'Edit details');
    await chooseOption('Estradiol valerate');
    await pressButton('Save');
    expect(await screen.findByText('Estradiol valerate')).toBeOnTheScreen();
  });
});

describe('the schedule form', () => {
  test('a date that is not a chosen weekday is refused with the weekdays', async () => {
    await renderRoutine({ schedules: [buildSchedule(TWICE_WEEKLY)] });
    await chooseRoutineAction(NAME, 'Edit schedule');
    await setPickerRow('Next injection', '2027-01-20');
    await pressButton('Save');
    expect(screen.getByText(/^This schedule plans Monday and Thursday/)).toBeOnTheScreen();
  });

  test('choosing another date and then the original one leaves a cycle as it was', async () => {
    const cycle = { onDayCount: 5, offDayCount: 2 };
    const app = await renderRoutine({ schedules: [buildSchedule({ ...DAILY, cycle })] });
    await chooseRoutineAction(NAME, 'Edit schedule');
    await setPickerRow('Next injection', '2027-01-20');
    await setPickerRow('Next injection', '2027-01-14');
    await pressButton('Save');
    await app.runTimers();
    expect(app.services.notifications.getPendingRequests().map(({ id }) => id)).not.toContain(
      'reminder/schedule-1/2027-01-16#0',
    );
  });

  test('an overdue injection that is moved reads "Moved" in History', async () => {
    await renderRoutine({ logs: [] });
    await chooseRoutineAction(NAME, 'Edit schedule');
    await setPickerRow('Next injection', '2027-01-15');
    await pressButton('Save');
    await closeRoutine();
    await userEvent.press(await screen.findByRole('tab', { name: 'History' }));
    expect(screen.getByText('Moved')).toBeOnTheScreen();
  });

  test('a changed reminder time shows on the card', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Edit schedule');
    await setPickerRow('Reminder', '19:30');
    await pressButton('Save');
    expect(await screen.findByText('Weekly · Mon 19:30')).toBeOnTheScreen();
  });

  test('saving without a change writes nothing', async () => {
    const { services } = await renderRoutine();
    await chooseRoutineAction(NAME, 'Edit schedule');
    const writeCount = services.storage.writeLog.length;
    await pressButton('Save');
    expect(services.storage.writeLog).toHaveLength(writeCount);
  });

  test('confirming the next date keeps the times of a half-day interval', async () => {
    await renderRoutine({ schedules: [buildSchedule(EVERY_3_5_DAYS)] });
    await chooseRoutineAction(NAME, 'Edit schedule');
    await setPickerRow('Next injection', '2027-01-14');
    await pressButton('Save');
    expect(await screen.findByText('Mon 08:00 and Thu 20:00')).toBeOnTheScreen();
  });

  test('closing after a change asks first', async () => {
    await renderRoutine();
    await chooseRoutineAction(NAME, 'Edit schedule');
    await chooseOption('Daily');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an edited paused schedule stays paused', async () => {
    await renderRoutine({ schedules: [buildSchedule({}, { active: false })] });
    await chooseRoutineAction(NAME, 'Edit schedule');
    await chooseOption('Daily');
    await pressButton('Save');
    await closeRoutine();
    expect(
      await screen.findByRole('button', { name: /, Paused, Daily · 08:00,/ }),
    ).toBeOnTheScreen();
  });

  test('resuming on a chosen date moves the weekday', async () => {
    await renderRoutine({ schedules: [buildSchedule({}, { active: false })] });
    await chooseRoutineAction(NAME, 'Resume routine');
    await setPickerRow('Next injection', '2027-01-20');
    await pressButton('Resume');
    await closeRoutine();
    expect(
      await screen.findByRole('button', { name: /cypionate, Weekly · Wed 08:00,/ }),
    ).toBeOnTheScreen();
  });

  test('resuming is refused while the end date is in the past', async () => {
    await renderRoutine({
      schedules: [buildSchedule({ endDate: '2027-01-12' }, { active: false })],
    });
    await chooseRoutineAction(NAME, 'Resume routine');
    await pressButton('Resume');
    expect(screen.getByText(/^This date has passed/)).toBeOnTheScreen();
  });

  test('a restart says that an injection logged today covers today', async () => {
    await renderRoutine({ logs: [buildSlotLog('2027-01-11#0', '01-14 07:00')] });
    await chooseRoutineAction(NAME, 'Restart schedule from…');
    expect(screen.getByText(/already logged covers today/)).toBeOnTheScreen();
  });

  test('adding a schedule asks for notification permission', async () => {
    const { services } = await renderApp({
      seed: ({ storage }) => seedStorage(storage, { compounds: [buildHormone()] }),
    });
    await chooseRoutineAction(NAME, 'Add schedule');
    await pressButton('Start schedule');
    expect(services.notifications.getCallCount('requestPermission')).toBe(1);
  });
});
