import times from 'lodash/times';

import { buildLog } from '../../dev/sampleData/recordBuilders';
import backupFile from '../../tests/fixtures/backup-v1.json';
import {
  BACKUP,
  BACKUP_TEXT,
  parseBackupText,
  parseValidBackup,
  parseWithValue,
} from '../../tests/helpers/backupFixture';
import { serializeBackup } from './backup';

describe('parseBackup', () => {
  test('migrates the format 1 fixture', async () => {
    expect(await parseBackupText(BACKUP_TEXT)).toEqual({ ok: true, backup: BACKUP });
  });

  test.each([
    ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    ['CRLF line breaks', JSON.stringify(backupFile, null, 2).replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backupFile, null, '\t')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupFile).reverse()))],
  ])('reads a file that was saved again with %s', async (_change, text) => {
    expect(await parseValidBackup(text)).toEqual(BACKUP);
  });

  test.each([
    ['no text', 'empty', ''],
    ['only a byte order mark and white space', 'empty', '\uFEFF \r\n'],
    ['half of a backup', 'truncated', BACKUP_TEXT.slice(0, 4000)],
    ['the first characters of a backup', 'truncated', '{\n  "format": "pinw'],
    ['a CSV export', 'foreign', 'Date and time,Compound\r\n'],
    ['the JSON of another app', 'foreign', '{"version":2,"medications":[]}'],
    ['null', 'foreign', 'null'],
    ['a newer version', 'newerVersion', '{"format":"pinwheel-backup","version":99}'],
  ])('reports %s as %s', async (_content, errorCode, text) => {
    expect(await parseBackupText(text)).toEqual({ ok: false, errorCode });
  });

  test.each([
    ['vials', undefined],
    ['preferences.colorScheme', 'blue'],
    ['createdAt', '2027-02-30T00:00:00.000Z'],
  ])('names the invalid section %s', async (fieldPath, value) => {
    expect(await parseWithValue(fieldPath, value)).toEqual({
      ok: false,
      errorCode: 'invalidSection',
      fieldPath,
    });
  });

  test('names the record and the field that is invalid', async () => {
    expect(await parseWithValue('logs.2.amountMg', -1)).toEqual({
      ok: false,
      errorCode: 'invalidRecord',
      collection: 'logs',
      recordIndex: 2,
      fieldPath: 'amountMg',
    });
  });

  test('names the second of two records with one id', async () => {
    expect(await parseWithValue('logs.4.id', 'log-1')).toMatchObject({
      errorCode: 'duplicateId',
      collection: 'logs',
      recordIndex: 4,
    });
  });

  test.each([
    ['logs.0.takenAt', '2027-02-30T07:00:00.000Z'],
    ['vials.0.expiresAt', '2027-02-29'],
    ['skippedSlots.0.slotKey', '2027-04-31#0'],
    ['schedules.0.revisions.0.lastSlotKey', '2027-02-30#0'],
  ])('refuses an impossible date in %s', async (path, value) => {
    expect(await parseWithValue(path, value)).toMatchObject({ errorCode: 'impossibleDate' });
  });

  test('accepts 29 February of a leap year', async () => {
    expect(await parseWithValue('vials.0.expiresAt', '2028-02-29')).toMatchObject({ ok: true });
  });

  test('ignores a Pro status that was written into the file', async () => {
    expect(await parseWithValue('preferences.isPro', true)).not.toHaveProperty(
      'backup.preferences.isPro',
    );
  });
});

describe('serializeBackup', () => {
  test.each([0, 1, 500, 1001])('writes %i logs so that they read back', async (logCount) => {
    const logs = times(logCount, (index) => buildLog({ id: `log-${index}` }));
    const backup = { ...BACKUP, logs };
    expect(await parseValidBackup(serializeBackup(backup))).toEqual(backup);
  });
});
