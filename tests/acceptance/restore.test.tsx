import { screen, userEvent } from '@testing-library/react-native';

import { seedStorage } from '../../dev/sampleData/seedStorage';
import { serializeBackup } from '../../domain/backup/backup';
import { BACKUP, BACKUP_TEXT, STORED_VALUES } from '../helpers/backupFixture';
import { toggleSwitch } from '../helpers/userSteps/controls';
import {
  chooseBackupFile,
  openBackup,
  pressFileButton,
  restoreBackupFile,
} from '../helpers/userSteps/dataFiles';

test('the preview counts the changes and writes nothing', async () => {
  const app = await openBackup({ scenario: 'empty' });
  const storedValues = new Map(app.services.storage.values);
  await chooseBackupFile(app, BACKUP_TEXT);
  expect(screen.getByText('6 to add')).toBeOnTheScreen();
  expect(app.services.storage.values).toEqual(storedValues);
});

test('a backup that the phone already holds offers nothing to restore', async () => {
  const app = await openBackup({ storedValues: STORED_VALUES });
  await chooseBackupFile(app, BACKUP_TEXT);
  expect(screen.getByText('Nothing to change')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('a routine of the same name with another schedule is restored only after a choice', async () => {
  const app = await openBackup({ scenario: 'hormone' });
  await restoreBackupFile(app, BACKUP_TEXT.replaceAll('"testosterone"', '"other-id"'));
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose how Testosterone cypionate continues.',
  );
  await userEvent.press(screen.getByRole('radio', { name: /^As in the backup/ }));
  await pressFileButton(app, 'Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('a deleted entry comes back only with the switch', async () => {
  const tombstones = [{ id: 'logs:log-1', updatedAt: '2027-01-14T06:19:00.000Z' }];
  const app = await openBackup({
    seed: ({ storage }) => seedStorage(storage, { tombstones }),
  });
  await chooseBackupFile(app, BACKUP_TEXT);
  expect(screen.getByText('5 to add')).toBeOnTheScreen();
  await toggleSwitch('Bring back what I deleted since');
  expect(screen.getByText('6 to add')).toBeOnTheScreen();
});

test('Undo removes what the restore added', async () => {
  const app = await openBackup({ scenario: 'empty' });
  await restoreBackupFile(app, BACKUP_TEXT);
  await pressFileButton(app, 'Undo');
  expect(screen.getByText('Restore undone')).toBeOnTheScreen();
  expect(screen.queryByText('BPC-157')).toBeNull();
});

test('a lock that was on is offered at once', async () => {
  const app = await openBackup({ scenario: 'empty' });
  const preferences = { ...BACKUP.preferences, appLockEnabled: true };
  await restoreBackupFile(app, serializeBackup({ ...BACKUP, preferences }));
  await pressFileButton(app, 'Turn on');
  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

async function restoreBeforeInjection() {
  const app = await openBackup({ scenario: 'empty' });
  const [schedule] = BACKUP.schedules;
  const records = { schedules: [schedule], logs: [], skippedSlots: [], snoozedSlots: [] };
  const createdAt = '2027-01-10T12:00:00.000Z';
  await restoreBackupFile(app, serializeBackup({ ...BACKUP, ...records, createdAt }));
  return app;
}

test('the question about an injection from after the backup offers no "Log now"', async () => {
  await restoreBeforeInjection();
  expect(screen.queryByRole('button', { name: 'Log now: Testosterone cypionate' })).toBeNull();
});

test('an injection from after the backup is asked about, and is overdue after "No"', async () => {
  const app = await restoreBeforeInjection();
  expect(screen.queryByText(/overdue/i)).toBeNull();
  await pressFileButton(app, /^No, not yet/);
  expect(screen.getAllByText(/overdue/i)[0]).toBeOnTheScreen();
});
