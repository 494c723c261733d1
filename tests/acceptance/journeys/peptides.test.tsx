import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../helpers/renderApp';
import { chooseOption, pressButton, setPickerRow } from '../../helpers/userSteps/controls';
import { listEntryNames, openHistory } from '../../helpers/userSteps/history';
import { saveAmount } from '../../helpers/userSteps/logForm';
import { chooseRoutineAction, openRoutines } from '../../helpers/userSteps/routines';
import { pressLogNow } from '../../helpers/userSteps/today';
import { type App, listReminderTimes, logNextReminders, openToday } from './journeySteps';

const PURCHASE_DURATION_MS = 500;

/** Answers the three questions of Setup, which must be open. */
async function completeSetup(app: App, name: string, enterTiming: () => Promise<void>) {
  await chooseOption('Peptide');
  await pressButton('Continue');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Continue');
  await pressButton('More options');
  await enterTiming();
  await pressButton('Start my routine');
  await app.runTimers();
}

async function pressAddRoutine(): Promise<void> {
  await openRoutines();
  await pressButton('Add routine');
}

/** From Monday 4 January: 08:00 and 20:00; 22:00 on five days of seven; Mondays 09:00; as needed. */
async function startRoutines(): Promise<App> {
  const app = await renderApp({ time: '2027-01-04T07:20:00+01:00' });
  await pressButton('I understand');
  await completeSetup(app, 'BPC-157', async () => {
    await chooseOption('Daily');
    await setPickerRow('Second time', '20:00');
  });

  await pressAddRoutine();
  await app.runTimers();
  await pressButton('Start free trial');
  await app.runTimers(PURCHASE_DURATION_MS);
  await completeSetup(app, 'Ipamorelin', async () => {
    await chooseOption('Days on and off');
    fireEvent.changeText(screen.getByLabelText('Days on'), '5');
    fireEvent.changeText(screen.getByLabelText('Days off'), '2');
    await setPickerRow('Reminder', '22:00');
  });

  await pressAddRoutine();
  await completeSetup(app, 'TB-500', async () => {
    await chooseOption('Weekly');
    await setPickerRow('Reminder', '09:00');
  });

  await pressAddRoutine();
  await completeSetup(app, 'PT-141', () => chooseOption('As needed'));
  openToday();
  return app;
}

/** Reopens the app on Saturday 3 April, after the subscription ended. */
const relaunchAfterLapse = (app: App) =>
  app.relaunch(({ billing, clock }) => {
    clock.setTime('2027-04-03T07:00:00+02:00');
    billing.lapseSubscription();
  });

describe('four peptides with a subscription that lapses', () => {
  test('each entry of the first day keeps its amount as typed', async () => {
    const app = await startRoutines();
    await logNextReminders(app, { count: 1, amountText: '250 mcg ' });
    await logNextReminders(app, { count: 1, amountText: '2,5mg' });
    await logNextReminders(app, { count: 2, amountText: '10 units' });
    await app.setTime('2027-01-04T23:00:00+01:00');
    await pressLogNow('PT-141');
    await saveAmount('1/2 vial');
    await openHistory();
    expect(listEntryNames()).toEqual([
      'PT-141, Logged, 23:00, 1/2 vial, Lower left belly',
      'Ipamorelin, Logged, 22:00, 10 units, Lower right belly',
      'BPC-157, Logged, 20:00, 10 units, Lower left belly',
      'TB-500, Logged, 09:00, 2,5mg, Lower right belly',
      'BPC-157, Logged, 08:00, 250 mcg, Lower left belly',
    ]);
  });

  test('after the lapse every schedule reminds in its own pattern', async () => {
    const app = await startRoutines();
    await relaunchAfterLapse(app);
    expect(listReminderTimes(app).slice(0, 8)).toEqual([
      '2027-04-03T06:00Z',
      '2027-04-03T18:00Z',
      '2027-04-04T06:00Z',
      '2027-04-04T18:00Z',
      '2027-04-05T06:00Z',
      '2027-04-05T07:00Z',
      '2027-04-05T18:00Z',
      '2027-04-05T20:00Z',
    ]);
  });

  test('after the lapse a schedule for the as-needed peptide needs Pro', async () => {
    const app = await startRoutines();
    await relaunchAfterLapse(app);
    await chooseRoutineAction('PT-141', 'Add schedule');
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});
