import fc from 'fast-check';

import { parseBackup } from '../../domain/backup/backup';
import backupFile from '../fixtures/backup-v1.json';
import { BACKUP_TEXT, parseWithValue } from '../helpers/backupFixture';

const listPaths = (value: unknown, path: string[] = []): string[] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [...path, key].join('.'),
        ...listPaths(child, [...path, key]),
      ])
    : [];

test('parseBackup never throws on a backup with one replaced value', () => {
  const paths = fc.constantFrom(...listPaths(backupFile));
  fc.assert(
    fc.property(paths, fc.jsonValue(), (path, value) => {
      expect(() => parseWithValue(path, value)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('parseBackup never throws on a backup with a replaced run of characters', () => {
  const startIndexes = fc.nat(BACKUP_TEXT.length);
  fc.assert(
    fc.property(startIndexes, fc.nat(20), fc.string({ unit: 'binary' }), (index, length, run) => {
      const text = BACKUP_TEXT.slice(0, index) + run + BACKUP_TEXT.slice(index + length);
      expect(() => parseBackup(text)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
