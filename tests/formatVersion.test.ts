import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import { COLLECTION_NAMES } from '../domain/records/collections';
import { FORMAT_VERSION } from '../domain/records/migrations/migrations';
import { describeSchemas } from '../scripts/describeSchemas';
import { parseValidBackup } from './helpers/backupFixture';
import { startStore } from './helpers/startStore';

const readFixture = (name, version) => require(`./fixtures/${name}-v${version}.json`);

const listRecordIds = (collections) =>
  ['compounds', 'schedules', 'sites', 'vials', 'logs'].map((name) =>
    collections[name].map(({ id }) => id),
  );

test('the schemas change only with a new format version', () => {
  expect(describeSchemas()).toEqual(readFixture('schemas', FORMAT_VERSION));
});

test.each(COLLECTION_NAMES)('the current fixtures hold a record of %s', (name) => {
  expect(readFixture('backup', FORMAT_VERSION)[name].length).toBeGreaterThan(0);
});

describe.each(range(1, FORMAT_VERSION + 1))('format %i', (version) => {
  const backupFile = readFixture('backup', version);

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
