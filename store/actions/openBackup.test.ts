import { createDecipheriv } from 'node:crypto';

import { BACKUP_TEXT, STORED_VALUES } from '../../tests/helpers/backupFixture';
import { startStore } from '../../tests/helpers/startStore';

const KEY = '00112233445566778899aabbccddeeff';
const OTHER_KEY = 'ffeeddccbbaa99887766554433221100';

async function shareBackupText(backupKey) {
  const { actions, services } = await startStore({ storedValues: STORED_VALUES });
  await actions.updateSettings({ backupKey: KEY, isBackupEncrypted: backupKey !== null });
  await actions.shareBackup();
  return services.files.sharedFiles[0].text;
}

async function pickFile(text, backupKey = null) {
  const store = await startStore({ scenario: 'empty' });
  await store.actions.updateSettings({ backupKey });
  store.services.files.setNextPickedFile({ name: 'backup.json', text });
  return { store, result: await store.actions.pickBackup() };
}

function changeCharacter(fileText, field, index) {
  const file = JSON.parse(fileText);
  const characters = [...file[field]];
  characters[index] = characters[index] === 'A' ? 'B' : 'A';
  return JSON.stringify({ ...file, [field]: characters.join('') });
}

test("Node's crypto decrypts the file to the plain backup, as docs/data-formats.md describes", async () => {
  const data = Buffer.from(JSON.parse(await shareBackupText(KEY)).data, 'base64');
  const decipher = createDecipheriv('aes-128-gcm', Buffer.from(KEY, 'hex'), data.subarray(0, 12));
  decipher.setAuthTag(data.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(data.subarray(12, -16)), decipher.final()]);
  expect(plaintext.toString()).toBe(await shareBackupText(null));
});

test('an encrypted file shows nothing but its format', async () => {
  expect(JSON.parse(await shareBackupText(KEY))).toEqual({
    format: 'pinwheel-encrypted-backup',
    version: 1,
    keyCheck: expect.stringMatching(/^[A-Za-z0-9+/]+=*$/),
    data: expect.stringMatching(/^[A-Za-z0-9+/]+=*$/),
  });
});

test('a plain backup does not hold the key', async () => {
  expect(await shareBackupText(null)).not.toContain(KEY);
});

test('a phone that has the key opens the file without asking', async () => {
  const { result } = await pickFile(await shareBackupText(KEY), KEY);
  expect(result.backup.logs).toHaveLength(JSON.parse(BACKUP_TEXT).logs.length);
});

test.each([null, OTHER_KEY])('a phone with the key %s asks for one', async (backupKey) => {
  const { result } = await pickFile(await shareBackupText(KEY), backupKey);
  expect(result.errorCode).toBe('keyRequired');
});

test('a phone without a key keeps the one that opened a file', async () => {
  const { store, result } = await pickFile(await shareBackupText(KEY));
  await store.actions.openEncryptedBackup(result.envelope, KEY);
  expect(store.getState().settings).toMatchObject({ backupKey: KEY, isBackupEncrypted: null });
});

test('a phone with a key of its own keeps it after opening a file with another', async () => {
  const { store, result } = await pickFile(await shareBackupText(KEY), OTHER_KEY);
  await store.actions.openEncryptedBackup(result.envelope, KEY);
  expect(store.getState().settings.backupKey).toBe(OTHER_KEY);
});

test.each([
  ['a wrong key', (text) => text, OTHER_KEY, 'keyRequired'],
  ['a changed nonce', (text) => changeCharacter(text, 'data', 3), KEY, 'truncated'],
  ['changed ciphertext', (text) => changeCharacter(text, 'data', 500), KEY, 'truncated'],
  ['data that is not base64', (text) => text.replace('"data":"', '"data":"*'), KEY, 'truncated'],
])('%s is reported and writes nothing', async (_name, changeText, backupKey, errorCode) => {
  const { store, result } = await pickFile(changeText(await shareBackupText(KEY)));
  const storedValues = new Map(store.services.storage.values);
  const opened = await store.actions.openEncryptedBackup(result.envelope, backupKey);
  expect(opened.errorCode).toBe(errorCode);
  expect(store.services.storage.values).toEqual(storedValues);
});

test('a damaged key check alone loses nothing', async () => {
  const { result } = await pickFile(
    changeCharacter(await shareBackupText(KEY), 'keyCheck', 3),
    KEY,
  );
  expect(result.ok).toBe(true);
});

test.each([
  ['truncated', (text) => text.slice(0, 500)],
  ['newerVersion', (text) => text.replace('"version":1', '"version":2')],
])('%s is reported before a key is asked for', async (errorCode, changeText) => {
  const { result } = await pickFile(changeText(await shareBackupText(KEY)));
  expect(result).toEqual({ ok: false, errorCode });
});

test('the file that a new phone restores counts as its last backup', async () => {
  const { store, result } = await pickFile(BACKUP_TEXT);
  await store.actions.restoreBackup(result.backup);
  expect(store.getState().settings.lastBackupAt).toBe(result.backup.createdAt);
});

test('a backup in a Markdown code block opens', async () => {
  const { result } = await pickFile('```json\n' + BACKUP_TEXT + '\n```\n');
  expect(result).toMatchObject({ ok: true });
});
