import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  pressButton,
  setPickerRow,
  toggleSwitch,
} from '../helpers/userSteps/controls';
import { openRoutines, openTimingQuestion } from '../helpers/userSteps/routines';
import { openSettings } from '../helpers/userSteps/settings';

const enterText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function openMoreOptions(pattern: string) {
  const app = await renderApp();
  await openTimingQuestion();
  await pressButton('More options');
  await chooseOption(pattern);
  return app;
}

async function finishSetup() {
  await pressButton('Start my routine');
  await openRoutines();
}

describe('Setup', () => {
  test('takes an interval in months that counts from the last injection', async () => {
    await openMoreOptions('Longer interval');
    await chooseOption('Months');
    enterText('Months between injections', '3');
    await toggleSwitch(/^Count from my last injection/);
    await finishSetup();

    expect(screen.getByText('Every 3 months · 08:00 · from the last injection')).toBeOnTheScreen();
  });

  test('refuses an advance reminder that is longer than the interval, and keeps the text', async () => {
    await openMoreOptions('Longer interval');
    enterText('Weeks between injections', '2');
    enterText('Advance reminder, days before', '20');
    await pressButton('Start my routine');

    expect(screen.getByText(/^Enter a number of days from 1 to 13/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Advance reminder, days before')).toHaveDisplayValue('20');
  });

  test('takes a single date', async () => {
    await openMoreOptions('Once');
    await setPickerRow('Date', '2027-02-01');
    await finishSetup();

    expect(screen.getByText('Once · 1 Feb 2027 · 08:00')).toBeOnTheScreen();
  });

  test('takes four times a day and another time on Saturday', async () => {
    await openMoreOptions('Daily');
    await setPickerRow('Second time', '12:00');
    await setPickerRow('Third time', '16:00');
    await setPickerRow('Fourth time', '20:00');
    await toggleSwitch(/^Different time on some days/);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Saturday' }));
    await setPickerRow('Saturday', '10:00');
    await finishSetup();

    expect(
      screen.getByText('4 times daily · 08:00, 12:00, 16:00 and 20:00 · Sat 10:00'),
    ).toBeOnTheScreen();
  });

  test('takes a cycle that is already running, whose week the card then names', async () => {
    await openMoreOptions('Weekly');
    await toggleSwitch('Weeks on and off');
    enterText('Weeks on', '8');
    enterText('Weeks off', '4');
    await setPickerRow('Week 1 starts', '2026-12-28');
    await pressButton('Start my routine');

    expect(screen.getByText('Week 3 of 8')).toBeOnTheScreen();
  });
});

test('a card in the weeks off says until when', async () => {
  await renderApp({ scenario: 'cycles,pro' });

  expect(screen.getByText('On a break until 1 Feb')).toBeOnTheScreen();
});

describe('home time', () => {
  async function flyToNewYork(app) {
    app.services.clock.setTimeZone('America/New_York');
    await app.moveToForeground();
  }

  test('kept from the banner, the card shows both times', async () => {
    await flyToNewYork(await renderApp({ scenario: 'hormone,notificationsGranted' }));
    await pressButton('Keep Berlin time');

    expect(screen.getByText('02:00 here, 08:00 Berlin time')).toBeOnTheScreen();
  });

  test('kept in Settings before a flight, Settings names the zone after it', async () => {
    const app = await renderApp({ scenario: 'hormone,notificationsGranted' });
    await openSettings();
    await pressButton(/^Keep home time/);
    await chooseOption('Berlin time');
    await flyToNewYork(app);

    expect(screen.getByRole('button', { name: 'Keep home time, Berlin time' })).toBeOnTheScreen();
  });
});
