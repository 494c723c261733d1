import fc from 'fast-check';

import backupFile from '../fixtures/backup-v1.json';
import { BACKUP_TEXT, parseBackupText, parseWithValue } from '../helpers/backupFixture';

const listPaths = (value: unknown, path: string[] = []): string[] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [...path, key].join('.'),
        ...listPaths(child, [...path, key]),
      ])
    : [];

test('parseBackup never rejects on a backup with one replaced value', async () => {
  const paths = fc.constantFrom(...listPaths(backupFile));
  await fc.assert(
    fc.asyncProperty(paths, fc.jsonValue(), async (path, value) => {
      expect(await parseWithValue(path, value)).toHaveProperty('ok');
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('parseBackup never rejects on a backup with a replaced run of characters', async () => {
  const startIndexes = fc.nat(BACKUP_TEXT.length);
  await fc.assert(
    fc.asyncProperty(
      startIndexes,
      fc.nat(20),
      fc.string({ unit: 'binary' }),
      async (index, length, run) => {
        const text = BACKUP_TEXT.slice(0, index) + run + BACKUP_TEXT.slice(index + length);
        expect(await parseBackupText(text)).toHaveProperty('ok');
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
