import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { pressFileButton } from '../helpers/userSteps/dataFiles';
import { openSettingsRow } from '../helpers/userSteps/settings';

async function crashApp(scenario = 'hormone') {
  const app = await renderApp({ scenario: `${scenario},paywallCrashes` });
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

test('a backup can be made after a crash', async () => {
  const app = await crashApp();
  await pressFileButton(app, 'Make a backup');
  expect(app.services.files.sharedFiles[0].text).toContain('Testosterone cypionate');
});

test('all data can be deleted after a crash', async () => {
  const app = await crashApp();
  await pressFileButton(app, 'Delete all data');
  await pressFileButton(app, 'Delete everything');
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('the app lock also covers the backup on the error screen', async () => {
  const app = await crashApp('hormone,locked');
  app.services.authentication.setResult('failure');
  await app.moveToBackground();
  await app.moveToForeground();
  expect(screen.queryByRole('button', { name: 'Make a backup' })).toBeNull();
});
