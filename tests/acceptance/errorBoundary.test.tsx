import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { openSettingsRow } from '../helpers/userSteps/settings';

async function crashApp() {
  const app = await renderApp({ scenario: 'hormone,paywallCrashes' });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openSettingsRow('See Pro');
  consoleError.mockRestore();
  return app;
}

test('a crash in a screen says that the records are safe', async () => {
  await crashApp();
  expect(screen.getByText(/^Your saved records are safe/)).toBeOnTheScreen();
});

test('a crash in a screen is reported once', async () => {
  const app = await crashApp();
  expect(app.services.telemetry.errors).toEqual([new Error('Simulated crash in the Paywall')]);
});

test('trying again returns to Today with the records', async () => {
  await crashApp();
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Testosterone cypionate')).toBeOnTheScreen();
});

test('an uncaught error is reported', async () => {
  const app = await renderApp({ scenario: 'empty' });
  app.services.lifecycle.emitUncaughtError(new TypeError('Uncaught'));
  expect(app.services.telemetry.errors).toEqual([new TypeError('Uncaught')]);
});
