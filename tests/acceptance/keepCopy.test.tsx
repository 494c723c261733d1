import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_BACKUP_KEY } from '../../dev/scenarios';
import { buildLog } from '../../dev/sampleData/recordBuilders';
import { createFakeCipher } from '../../dev/fakeCipher';
import { encryptBackup } from '../../domain/backup/encryptedBackup';
import { BACKUP_TEXT } from '../helpers/backupFixture';
import { renderApp } from '../helpers/renderApp';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { chooseOption, pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { chooseBackupFile, pressFileButton } from '../helpers/userSteps/dataFiles';
import { openHistory } from '../helpers/userSteps/history';
import { openSettingsRow } from '../helpers/userSteps/settings';

const encryptFixture = () =>
  encryptBackup(BACKUP_TEXT, (text) => createFakeCipher().encryptText(text, SAMPLE_BACKUP_KEY));

async function openFirstBackup(scenario = 'hormone') {
  const app = await renderApp({ scenario });
  await openSettingsRow('Back up and restore');
  await pressButton('Make a backup');
  return app;
}

async function enterKey(keyText) {
  fireEvent.changeText(screen.getByLabelText('Recovery key'), keyText);
  await pressButton('Open backup');
}

describe('the recovery key', () => {
  test('the first backup is encrypted only once the user confirms that the key is saved', async () => {
    const app = await openFirstBackup();
    await chooseOption(/^Encrypt my backups/);
    await pressFileButton(app, 'Make a backup');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Save your key first/);
    expect(app.services.files.sharedFiles).toEqual([]);

    await pressButton('Copy key');
    await toggleSwitch(/saved my key/);
    await pressFileButton(app, 'Make a backup');
    await screen.findByText('Did you save the backup?');
    const { data } = JSON.parse(app.services.files.sharedFiles[0].text);
    const copiedKey = app.services.getCopiedText().replaceAll(' ', '');
    expect(await app.services.cipher.decryptText(data, copiedKey)).toContain('"logs"');
  });

  test('a user who leaves before confirming sees the same key again', async () => {
    const app = await openFirstBackup();
    await chooseOption(/^Encrypt my backups/);
    await pressButton('Copy key');
    const firstKey = app.services.getCopiedText();
    await pressButton('Back');
    await pressButton('Make a backup');
    await chooseOption(/^Encrypt my backups/);
    await pressButton('Copy key');
    expect(app.services.getCopiedText()).toBe(firstKey);
  });

  test('storage that cannot keep the choice does not prevent the backup', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await openFirstBackup('hormone,writesFail');
    await chooseOption(/^Don’t encrypt/);
    await pressFileButton(app, 'Make a backup');
    expect(app.services.files.sharedFiles).toHaveLength(1);
  });

  test('a new phone refuses a wrong key and accepts the right one in any case', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettingsRow('Back up and restore');
    await chooseBackupFile(app, await encryptFixture());
    await enterKey('0'.repeat(32));
    expect(await screen.findByText(/^That isn’t the key for this backup/)).toBeOnTheScreen();
    await enterKey(SAMPLE_BACKUP_KEY.toUpperCase());
    expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });

  test('the right key for a damaged file says that the file is damaged', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettingsRow('Back up and restore');
    await chooseBackupFile(app, (await encryptFixture()).replace('"data":"', '"data":"AAAA'));
    await enterKey(SAMPLE_BACKUP_KEY);
    expect(await screen.findByText(/^This backup is cut off or damaged/)).toBeOnTheScreen();
  });
});

test('a backup that was not saved on the way to Delete all data is not recorded', async () => {
  const app = await renderApp({ scenario: 'hormone,plainBackups' });
  await openSettingsRow('Delete all data');
  await pressButton('Back up first');
  await pressFileButton(app, 'Make a backup');
  await pressButton('No');
  expect(screen.getByText('No backup made yet')).toBeOnTheScreen();
});

describe('the reminder on Today', () => {
  test('ends with a saved backup', async () => {
    const app = await renderApp({ scenario: 'hormone,plainBackups' });
    await pressButton('Back up now');
    await pressFileButton(app, 'Make a backup');
    await pressButton('Yes, it’s saved');
    await pressButton('Back');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('can be put off', async () => {
    await renderApp({ scenario: 'hormone' });
    await pressButton('Not now');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('the safety copy', () => {
  test('is offered in place of Welcome, and restoring it ends on Today', async () => {
    const app = await renderApp({ scenario: 'hormone,snapshot,storageWiped' });
    await pressFileButton(app, 'Restore my records');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByText('Testosterone cypionate')).toBeOnTheScreen();
    expect(screen.queryByText('Lost records can be brought back')).toBeNull();
  });

  test('stays behind the app lock', async () => {
    await renderApp({ scenario: 'hormone,locked,snapshot,storageWiped,authenticationFails' });
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore my records' })).toBeNull();
  });

  test('is deleted by starting fresh', async () => {
    const app = await renderApp({ scenario: 'hormone,snapshot,storageWiped' });
    await pressButton('Start fresh');
    await pressFileButton(app, 'Delete');
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(app.services.snapshotFiles.textsByName.size).toBe(0);
  });

  test('is offered on the Storage notice', async () => {
    await renderApp({ scenario: 'hormone,snapshot,corruptLogs' });
    await pressButton(/^Some records couldn’t be read/);
    await pressButton(/^Lost records can be brought back/);
    expect(screen.getByRole('button', { name: 'See what it brings back' })).toBeOnTheScreen();
  });

  test('brings damaged entries back from a notice on Today', async () => {
    const app = await renderApp({ scenario: 'hormone,snapshot,corruptLogs' });
    await pressButton(/^Lost records can be brought back/);
    await pressFileButton(app, 'See what it brings back');
    await pressFileButton(app, 'Restore');
    expect(screen.queryByText('Lost records can be brought back')).toBeNull();
    await openHistory();
    expect(screen.getAllByLabelText(/, Logged, /)).not.toEqual([]);
  });
});

test('History notes the time of an entry that was made in another zone', async () => {
  const log = buildLog({ takenAt: '2027-01-12T23:00:00.000Z', timeZone: 'America/New_York' });
  await renderAppWithRecords({ logs: [log] });
  await openHistory();
  expect(await screen.findByText(/12 Jan.*18:00 New York time/)).toBeOnTheScreen();
});
