import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { createHash } from 'node:crypto';

import { COLLECTION_NAMES } from '../domain/records/collections';
import { FORMAT_VERSION } from '../domain/records/migrations/migrations';
import { describeSchemas } from '../scripts/describeSchemas';
import { parseValidBackup } from './helpers/backupFixture';
import { startStore } from './helpers/startStore';

const readFixture = (name, version) => require(`./fixtures/${name}-v${version}.json`);

test.each([
  ['backup', 1, 'ce4dfd4ab362208e'],
  ['backup', 2, 'bb115c5f95d27087'],
  ['schemas', 2, '1c6b1717c590e2cf'],
  ['storage', 1, 'b16aabea7e73e69b'],
  ['storage', 2, 'bae7b19c2f72b469'],
])('the frozen %s fixture of format %i is unchanged', (name, version, expectedHash) => {
  const hash = createHash('sha256').update(JSON.stringify(readFixture(name, version)));
  expect(hash.digest('hex').slice(0, 16)).toBe(expectedHash);
});

test('the schemas change only with a new format version', () => {
  expect(describeSchemas()).toEqual(readFixture('schemas', FORMAT_VERSION));
});

test.each(COLLECTION_NAMES)('the current fixtures hold a record of %s', (name) => {
  expect(readFixture('backup', FORMAT_VERSION)[name].length).toBeGreaterThan(0);
});

describe.each(range(1, FORMAT_VERSION + 1))('format %i', (version) => {
  const backupFile = readFixture('backup', version);

  const listRecordIds = (collections) =>
    COLLECTION_NAMES.filter((name) => name in backupFile).map((name) =>
      collections[name].map(({ id }) => id),
    );

  async function openStorage() {
    const storedValues = mapValues(readFixture('storage', version), (value) =>
      JSON.stringify(value),
    );
    return (await startStore({ storedValues })).getState();
  }

  test('its storage opens without a problem', async () => {
    expect((await openStorage()).storageProblems).toEqual([]);
  });

  test('its storage opens with every record', async () => {
    expect(listRecordIds(await openStorage())).toEqual(listRecordIds(backupFile));
  });

  test('its backup opens with every record', async () => {
    const backup = await parseValidBackup(JSON.stringify(backupFile));

    expect(listRecordIds(backup)).toEqual(listRecordIds(backupFile));
  });
});
