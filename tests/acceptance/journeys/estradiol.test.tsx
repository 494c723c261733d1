import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pickDateTime } from '../../helpers/pickDateTime';
import { renderApp } from '../../helpers/renderApp';
import { chooseOption, pressButton, toggleSwitch } from '../../helpers/userSteps/controls';
import { type App, logNextReminders } from './journeySteps';

const openTab = (name: string) => userEvent.press(screen.getByRole('tab', { name }));

const logInjections = (app: App, count: number) =>
  logNextReminders(app, {
    count,
    amountText: '4,5',
    labels: { amount: 'Menge', save: 'Speichern' },
  });

async function completeSetup(app: App): Promise<void> {
  await toggleSwitch('Anonyme Nutzungs- und Absturzberichte teilen');
  await pressButton('Verstanden');
  await pressButton('Weiter');
  await chooseOption('Estradiolvalerat');
  await pressButton('Weiter');
  await chooseOption('Eigener Abstand');
  fireEvent.changeText(screen.getByLabelText('Tage zwischen Injektionen'), '5');
  await pressButton(/^Erinnerung, /);
  pickDateTime('21:30', 'Fertig');
  await pressButton('Routine starten');
  await app.runTimers();
}

async function addVial(app: App): Promise<void> {
  await openTab('Ampullen');
  await pressButton('Neue Ampulle');
  fireEvent.changeText(screen.getByLabelText('Gesamtvolumen'), '2,2');
  await pressButton('Speichern');
  await app.runTimers();
  await openTab('Heute');
}

async function enableAppLock(): Promise<void> {
  await pressButton('Einstellungen');
  await toggleSwitch('App-Sperre');
  await pressButton('Zurück');
}

/** Every 5 days from 4 January at 21:30, with a 2.2 ml vial, the app lock on and analytics off. */
async function startRoutine(): Promise<App> {
  const app = await renderApp({
    time: '2027-01-04T19:00:00+01:00',
    locale: { languageTags: ['de-DE'], decimalSeparator: ',' },
  });
  await completeSetup(app);
  await addVial(app);
  await enableAppLock();
  return app;
}

describe('estradiol every 5 days, in German and hidden from others', () => {
  test('an entry shows its amount and volume with decimal commas', async () => {
    const app = await startRoutine();
    await logInjections(app, 1);
    await openTab('Verlauf');
    expect(
      screen.getByLabelText(
        'Estradiolvalerat, Eingetragen, 21:30, 4,5 mg, 0,11 ml bei 40 mg/ml, Oberschenkel links',
      ),
    ).toBeOnTheScreen();
  });

  test('a reminder opened without authentication shows only the lock screen', async () => {
    const app = await startRoutine();
    const [{ target }] = app.services.notifications.getPendingRequests();
    await app.moveToBackground();
    await app.setTime('2027-01-04T21:30:00+01:00');
    app.services.authentication.setResult('failure');
    await app.moveToForeground();
    await app.respondToNotification({ action: 'open', target });
    expect(screen.getByRole('button')).toHaveAccessibleName('Entsperren');
  });

  test('using the app sends no telemetry', async () => {
    const app = await startRoutine();
    await logInjections(app, 1);
    expect(app.services.telemetry.events).toEqual([]);
  });

  test('three months of notifications, up to a low vial, hold only neutral text', async () => {
    const app = await startRoutine();
    await logInjections(app, 19);
    expect(screen.getByText('Ampulle Estradiolvalerat: 0,11 ml übrig')).toBeOnTheScreen();

    const firedRequests = app.services.notifications.getFiredRequests();
    expect(new Set(firedRequests.map(({ title, body }) => `${title}: ${body}`))).toEqual(
      new Set([
        'Erinnerung: Geplant für 21:30',
        'Hinweis: Öffne Pinwheel, um zu sehen, was ansteht.',
      ]),
    );
  });
});
