import mapValues from 'lodash/mapValues';
import { readFileSync, writeFileSync } from 'node:fs';

import { createFakeServices } from './fakeServices';
import { FIXTURE_RECORDS } from './sampleData/fixtureRecords';
import { seedStorage } from './sampleData/seedStorage';
import { createBackup, serializeBackup } from '../domain/backup/backup';
import { mapCollections, type RecordOf } from '../domain/records/collections';
import { FORMAT_VERSION } from '../domain/records/migrations/migrations';
import { createAppStore } from '../store/createAppStore';
import { describeSchemas } from '../scripts/describeSchemas';

/** Raise it before the release that first writes a format, whose fixtures are then final. */
const LAST_FROZEN_VERSION = 2;

const getFixturePath = (name: string, version: number) => `tests/fixtures/${name}-v${version}.json`;

const writeFixture = (name: string, value: unknown) =>
  writeFileSync(getFixturePath(name, FORMAT_VERSION), JSON.stringify(value));

/** Migrates the previous format's storage fixture, adds `FIXTURE_RECORDS` and writes the result. */
async function writeFixtures(): Promise<void> {
  if (FORMAT_VERSION <= LAST_FROZEN_VERSION) {
    throw new Error(`Format ${FORMAT_VERSION} is frozen. Add a migration to raise the version.`);
  }
  const previousValues: Record<string, unknown> = JSON.parse(
    readFileSync(getFixturePath('storage', FORMAT_VERSION - 1), 'utf8'),
  );
  const services = createFakeServices({
    storedValues: mapValues(previousValues, (value) => JSON.stringify(value)),
  });
  const { actions, state } = createAppStore(services);
  await actions.reloadRecords();
  const collections = mapCollections(
    (name) =>
      [...state.getState()[name], ...(FIXTURE_RECORDS[name] ?? [])] as RecordOf<typeof name>[],
  );
  await seedStorage(services.storage, collections);
  await actions.reloadRecords();

  const storedValues = Object.fromEntries(services.storage.values);
  const backup = createBackup(state.getState(), services.clock.getNowMs());
  writeFixture(
    'storage',
    mapValues(storedValues, (text): unknown => JSON.parse(text)),
  );
  writeFixture('backup', JSON.parse(serializeBackup(backup)));
  writeFixture('schemas', describeSchemas());
}

void writeFixtures();
