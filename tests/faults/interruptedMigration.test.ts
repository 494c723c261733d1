import range from 'lodash/range';

import { createFakeServices } from '../../dev/fakeServices';
import { buildLog } from '../../dev/sampleData/recordBuilders';
import { mapCollections } from '../../domain/records/collections';
import { FORMAT_VERSION } from '../../domain/records/migrations/migrations';
import { createAppStore } from '../../store/createAppStore';
import { STORED_VALUES } from '../helpers/backupFixture';

const LOGS_KEY = 'pinwheel:logs:0';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

const createFormat1Services = (values = {}) =>
  createFakeServices({ storedValues: { ...STORED_VALUES, ...values } });

async function loadStore(services) {
  const store = createAppStore(services);
  await store.actions.reloadRecords();
  return store;
}

function getRecords(store) {
  const state = store.state.getState();
  const { settings, storageProblems } = state;
  return { ...mapCollections((name) => state[name]), settings, storageProblems };
}

const listStoredVersions = ({ storage }) => [
  ...new Set([...storage.values.values()].map((text) => JSON.parse(text).version)),
];

async function migrateWithoutFailures() {
  const services = createFormat1Services();
  const expectedRecords = getRecords(await loadStore(services));
  const { values, writeLog } = services.storage;
  return { expectedRecords, expectedValues: values, writeIndexes: range(writeLog.length) };
}

test('the first launch stores every key in the current format', async () => {
  const services = createFormat1Services();

  await loadStore(services);

  expect(listStoredVersions(services)).toEqual([FORMAT_VERSION]);
});

describe.each([
  ['a kill', (storage, writeIndex) => storage.killAfterWrites(writeIndex)],
  ['a failure', (storage, writeIndex) => storage.failNthWrite(writeIndex + 1)],
])('with %s at any write', (_fault, addFault) => {
  test('the records open whole at once', async () => {
    const { expectedRecords, writeIndexes } = await migrateWithoutFailures();
    for (const writeIndex of writeIndexes) {
      const services = createFormat1Services();
      addFault(services.storage, writeIndex);

      expect(getRecords(await loadStore(services))).toEqual(expectedRecords);
    }
  });

  test('the next launch finishes the migration', async () => {
    const { expectedRecords, expectedValues, writeIndexes } = await migrateWithoutFailures();
    for (const writeIndex of writeIndexes) {
      const services = createFormat1Services();
      addFault(services.storage, writeIndex);
      await loadStore(services);
      services.storage.clearFailures();

      expect(getRecords(await loadStore(services))).toEqual(expectedRecords);
      expect(services.storage.values).toEqual(expectedValues);
    }
  });
});

test('no format 1 value is overwritten before every replacement is stored', async () => {
  const services = createFormat1Services();

  await loadStore(services);

  const keys = services.storage.writeLog.map(({ key }) => key);
  const firstOverwriteIndex = keys.findIndex((key) => key in STORED_VALUES);
  expect(keys.slice(0, firstOverwriteIndex)).toEqual(
    expect.arrayContaining(Object.keys(STORED_VALUES).map((key) => `pinwheel:staged:${key}`)),
  );
});

test('a save stores a migration that could not be written at launch', async () => {
  const services = createFormat1Services();
  services.storage.failAllWrites();
  const { actions } = await loadStore(services);
  services.storage.clearFailures();

  await actions.saveLogs([{ input: buildLog({ id: 'new-log', compoundId: 'testosterone' }) }]);

  expect(listStoredVersions(services)).toEqual([FORMAT_VERSION]);
});

test('nothing is migrated in storage while a key is unreadable', async () => {
  const services = createFormat1Services();
  services.storage.failReads(LOGS_KEY);
  const { actions } = await loadStore(services);

  const saving = actions.updateSettings({ colorScheme: 'light' });

  await expect(saving).rejects.toMatchObject({ code: 'storageBlocked' });
  expect(Object.fromEntries(services.storage.values)).toEqual(STORED_VALUES);
});

test('a retry that reads the key migrates it with the others', async () => {
  const { expectedRecords } = await migrateWithoutFailures();
  const services = createFormat1Services();
  services.storage.failReads(LOGS_KEY);
  const store = await loadStore(services);
  services.storage.clearFailures();

  await store.actions.reloadRecords();

  expect(getRecords(store)).toEqual(expectedRecords);
});

test.each([
  ['corrupt', STORED_VALUES[LOGS_KEY].slice(0, -20)],
  ['invalidRecords', STORED_VALUES[LOGS_KEY].replace('"records":[', '"records":[null,{"id":7},')],
])('a format 1 value that is %s keeps its text under a recovery key', async (kind, text) => {
  const services = createFormat1Services({ [LOGS_KEY]: text });

  await loadStore(services);

  const { storageProblems } = getRecords(await loadStore(services));
  expect(storageProblems).toMatchObject([{ kind, collection: 'logs' }]);
  expect(services.storage.values.get(storageProblems[0].storageKey)).toBe(text);
});
