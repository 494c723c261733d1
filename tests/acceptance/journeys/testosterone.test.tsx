import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../helpers/renderApp';
import { chooseOption, pressButton } from '../../helpers/userSteps/controls';
import { makeFirstBackup, restoreBackupFile } from '../../helpers/userSteps/dataFiles';
import { listEntryNames, openHistory } from '../../helpers/userSteps/history';
import { pressSave, saveAmount } from '../../helpers/userSteps/logForm';
import {
  chooseRoutineAction,
  closeRoutine,
  openTimingQuestion,
} from '../../helpers/userSteps/routines';
import { openSettingsRow } from '../../helpers/userSteps/settings';
import { chooseCardAction, pressLogNow } from '../../helpers/userSteps/today';
import { chooseVialAction, openFinishedVials, openVials } from '../../helpers/userSteps/vials';
import { addVial, type App, listReminderTimes, logNextReminders, openToday } from './journeySteps';

const COMPOUND_NAME = 'Testosterone cypionate';

/** Every 3.5 days from Monday 4 January at 08:00, with a 10 ml vial and the first 100 mg logged. */
async function startRoutine(): Promise<App> {
  const app = await renderApp({ time: '2027-01-04T07:20:00+01:00' });
  await openTimingQuestion();
  await chooseOption('Every 3.5 days');
  await pressButton('Start my routine');
  await app.runTimers();
  await addVial('Total volume', '10');
  await logNextReminders(app, { count: 1, amountText: '100' });
  return app;
}

/** Logs the injection of Thursday evening on Sunday morning. */
async function logLateInjection(app: App): Promise<void> {
  await app.setTime('2027-01-10T09:00:00+01:00');
  await pressLogNow(COMPOUND_NAME);
  await saveAmount('100');
  await pressButton(/^Thu 7 Jan, 20:00/);
}

async function changeTimeZone(app: App, timeZone: string): Promise<void> {
  await app.moveToBackground();
  app.services.clock.setTimeZone(timeZone);
  await app.moveToForeground();
}

/** Archives the 200 mg/ml vial and opens one of 250 mg/ml. */
async function changeConcentration(): Promise<void> {
  await chooseVialAction(/^Testosterone cypionate, /, 'Archive');
  await chooseRoutineAction(COMPOUND_NAME, 'Edit details');
  fireEvent.changeText(screen.getByLabelText('Concentration'), '250');
  await pressSave();
  await closeRoutine();
  await addVial('Total volume', '10');
}

async function restoreOnNewPhone(oldApp: App): Promise<App> {
  await openSettingsRow('Back up and restore');
  await makeFirstBackup(oldApp);
  const [backupFile] = oldApp.services.files.sharedFiles;
  screen.unmount();

  const app = await renderApp({ time: new Date(oldApp.services.clock.getNowMs()).toISOString() });
  await pressButton('I understand');
  await pressButton('Restore from a backup');
  await restoreBackupFile(app, backupFile.text);
  return app;
}

describe('testosterone every 3.5 days from a 10 ml vial', () => {
  test('a late injection leaves the next reminder as planned', async () => {
    const app = await startRoutine();
    await logLateInjection(app);
    expect(listReminderTimes(app)[0]).toBe('2027-01-11T07:00Z');
  });

  test('a restart after a late injection counts the interval from that day', async () => {
    const app = await startRoutine();
    await logLateInjection(app);
    await chooseCardAction(COMPOUND_NAME, 'Restart schedule from…', 'Restart');
    await app.runTimers();
    expect(listReminderTimes(app).slice(0, 2)).toEqual(['2027-01-13T19:00Z', '2027-01-17T07:00Z']);
  });

  test('a flight west moves the reminders to local time without repeating the logged one', async () => {
    const app = await startRoutine();
    await changeTimeZone(app, 'America/Los_Angeles');
    expect(listReminderTimes(app).slice(0, 2)).toEqual(['2027-01-08T04:00Z', '2027-01-11T16:00Z']);
  });

  test('a new concentration applies to new entries only', async () => {
    const app = await startRoutine();
    await changeConcentration();
    await logNextReminders(app, { count: 1, amountText: '100' });
    await openHistory();
    expect(listEntryNames()).toEqual([
      'Testosterone cypionate, Logged, 20:00, 100 mg, 0.40 ml at 250 mg/ml, Right thigh',
      'Testosterone cypionate, Logged, 08:00, 100 mg, 0.50 ml at 200 mg/ml, Left thigh',
    ]);
  });

  test('a new phone continues where three months of use ended', async () => {
    const oldApp = await startRoutine();
    await logLateInjection(oldApp);
    await changeTimeZone(oldApp, 'America/Los_Angeles');
    await logNextReminders(oldApp, { count: 4, amountText: '100' });
    await changeTimeZone(oldApp, 'Europe/Berlin');
    await logNextReminders(oldApp, { count: 12, amountText: '100' });
    await changeConcentration();
    await logNextReminders(oldApp, { count: 9, amountText: '100' });
    openToday();

    const app = await restoreOnNewPhone(oldApp);

    expect(listReminderTimes(app).slice(0, 2)).toEqual(['2027-04-08T18:00Z', '2027-04-12T06:00Z']);
    expect(screen.getByText('Right thigh')).toBeOnTheScreen();
    openVials();
    expect(screen.getByLabelText(/^Testosterone cypionate, 6.40 ml left/)).toBeOnTheScreen();
    await openFinishedVials();
    expect(screen.getByLabelText(/, Archived, 1.00 ml left/)).toBeOnTheScreen();
  });
});
