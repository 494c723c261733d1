import { screen, userEvent } from '@testing-library/react-native';

import { BACKUP_TEXT } from '../helpers/backupFixture';
import { renderApp } from '../helpers/renderApp';
import {
  chooseBackupFile,
  makeFirstBackup,
  openBackup,
  pressFileButton,
  restoreBackupFile,
} from '../helpers/userSteps/dataFiles';

test('making a backup shares one file and shows when it was made', async () => {
  const app = await openBackup({ scenario: 'hormone' });
  await makeFirstBackup(app);
  expect(app.services.files.sharedFiles).toMatchObject([
    { baseName: 'pinwheel-backup-2027-01-14', type: 'json' },
  ]);
  expect(screen.getByText('Last backup: today, 07:20')).toBeOnTheScreen();
});

test('an incomplete backup is made only after a warning', async () => {
  const app = await openBackup({ scenario: 'hormone,plainBackups,unreadableLogs' });
  await pressFileButton(app, 'Make a backup');
  expect(screen.getByText('This backup would be incomplete')).toBeOnTheScreen();
  expect(app.services.files.sharedFiles).toEqual([]);
  await pressFileButton(app, 'Back up the rest');
  expect(app.services.files.sharedFiles).toHaveLength(1);
});

test('restoring from the first question of Setup ends on Today', async () => {
  const app = await renderApp();
  await pressFileButton(app, 'I understand');
  await userEvent.press(await screen.findByRole('button', { name: 'Restore from a backup' }));
  await restoreBackupFile(app, BACKUP_TEXT);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getAllByText('BPC-157')[0]).toBeOnTheScreen();
});

test('a file with an impossible date is refused with the entry that has it', async () => {
  const app = await openBackup({ scenario: 'empty' });
  await chooseBackupFile(
    app,
    BACKUP_TEXT.replace('"takenAt":"2027-01-05', '"takenAt":"2027-02-30'),
  );
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Entry 4 in this backup has a date that doesn’t exist, in “takenAt”. Nothing was changed. Choose another backup.',
  );
});

test('a file over 40 MB is refused with its size', async () => {
  const app = await openBackup({ scenario: 'empty' });
  await chooseBackupFile(app, BACKUP_TEXT, 150_000_000);
  expect(screen.getByRole('alert')).toHaveTextContent(/over 40 MB/);
});

test('a restore that cannot be saved keeps the preview, and a second try finishes it', async () => {
  const app = await openBackup({ scenario: 'empty' });
  app.services.storage.failNthWrite(4);
  await restoreBackupFile(app, BACKUP_TEXT);
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  await pressFileButton(app, 'Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('restoring is unavailable, with the reason, while records are unreadable', async () => {
  await openBackup({ scenario: 'hormone,unreadableLogs' });
  expect(screen.getByText('Restoring isn’t possible right now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a backup file' })).toBeDisabled();
});
