import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { pressFileButton } from '../helpers/userSteps/dataFiles';

const BANNER_NAME = /^Some records couldn’t be read/;

async function openStorageNotice(fault: string) {
  const app = await renderApp({ scenario: `hormone,${fault}` });
  await userEvent.press(screen.getByRole('button', { name: BANNER_NAME }));
  return app;
}

test('the recovery copy holds the damaged text exactly', async () => {
  const app = await openStorageNotice('corruptLogs');
  await pressFileButton(app, 'Share recovery copy, Entries');
  expect(app.services.files.sharedFiles).toEqual([
    { baseName: 'pinwheel-recovery-logs', type: 'txt', text: '{"version":1,"records":[{"id' },
  ]);
});

test('continuing removes the banner from Today', async () => {
  const app = await openStorageNotice('corruptLogs');
  await pressFileButton(app, 'Continue');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
});

test('trying again says so while the records stay unreadable', async () => {
  const app = await openStorageNotice('unreadableLogs');
  await pressFileButton(app, 'Try again, Entries');
  expect(screen.getByRole('alert')).toHaveTextContent(/still can’t be read/);
});

test('trying again ends the notice once the records can be read', async () => {
  const app = await openStorageNotice('unreadableLogs');
  app.services.storage.clearFailures();
  await pressFileButton(app, 'Try again, Entries');
  expect(screen.getByText('Nothing needs your attention')).toBeOnTheScreen();
});

test('unreadable records are deleted only after a confirmation', async () => {
  const app = await openStorageNotice('unreadableLogs');
  await pressFileButton(app, 'Give up these records, Entries');
  expect(app.services.storage.values.has('pinwheel:logs:0')).toBe(true);
  await pressFileButton(app, 'Delete for good');
  expect(app.services.storage.values.has('pinwheel:logs:0')).toBe(false);
});

test('records of a newer version ask for an update and cannot be given up', async () => {
  await openStorageNotice('newerLogs');
  expect(screen.getByText(/Update Pinwheel in your phone’s app store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Give up/ })).toBeNull();
});
