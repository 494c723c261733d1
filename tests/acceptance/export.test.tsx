import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { STORED_VALUES } from '../helpers/backupFixture';
import { pickDateTime } from '../helpers/pickDateTime';
import type { PrepareOptions } from '../helpers/prepareServices';
import { renderApp } from '../helpers/renderApp';
import { pressFileButton } from '../helpers/userSteps/dataFiles';
import { openSettingsRow } from '../helpers/userSteps/settings';

async function openExport(options: PrepareOptions = { storedValues: STORED_VALUES }) {
  const app = await renderApp(options);
  await openSettingsRow('Export log');
  return app;
}

async function pickFirstDate(date: string) {
  await userEvent.press(screen.getByRole('button', { name: /^From/ }));
  await pickDateTime(date);
}

test('the whole log is exported as CSV unless the user chooses otherwise', async () => {
  const app = await openExport();
  expect(screen.getByText('6 entries in these dates')).toBeOnTheScreen();
  await pressFileButton(app, 'Export CSV');
  expect(app.services.files.sharedFiles).toMatchObject([
    { baseName: 'pinwheel-2027-01-04-2027-01-14', type: 'csv' },
  ]);
});

test('a PDF covers the chosen compound and dates', async () => {
  const app = await openExport();
  fireEvent(screen.getByLabelText('Compound'), 'valueChange', 'testosterone', 0);
  await pickFirstDate('2027-01-10');
  await userEvent.press(screen.getByRole('radio', { name: /^PDF report/ }));
  await pressFileButton(app, 'Export PDF');
  expect(app.services.files.sharedFiles[0]?.text).toContain(
    '10 Jan 2027 to 14 Jan 2027 · Testosterone cypionate · 1 entry',
  );
});

test('dates without entries are explained and cannot be exported', async () => {
  await openExport();
  await pickFirstDate('2027-01-12');
  expect(screen.getByText(/^No entries in these dates/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('a failed export says so', async () => {
  const app = await openExport();
  app.services.files.setFailing(true);
  await pressFileButton(app, 'Export CSV');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be made or shared/);
});

test('without entries there is nothing to export', async () => {
  await openExport({ scenario: 'empty' });
  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
