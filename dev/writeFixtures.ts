import mapValues from 'lodash/mapValues';
import { readFileSync, writeFileSync } from 'node:fs';

import { createFakeServices } from './fakeServices';
import { buildMeasurement, buildNote, buildSupply } from './sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from './sampleData/seedStorage';
import { createBackup, serializeBackup } from '../domain/backup/backup';
import { FORMAT_VERSION } from '../domain/records/migrations/migrations';
import { createAppStore } from '../store/createAppStore';
import { describeSchemas } from '../scripts/describeSchemas';

/** Raise it with the release that first writes a format, whose fixtures are then final. */
const LAST_RELEASED_VERSION = 1;

/** Records for the collections that the previous format lacks. */
const ADDED_RECORDS: SampleRecords = {
  supplies: [buildSupply({ uses: [{ compoundId: 'testosterone', countPerInjection: 1 }] })],
  measurements: [buildMeasurement()],
  notes: [buildNote()],
  tombstones: [{ id: 'logs:deleted-log', updatedAt: '2027-01-12T07:00:00.000Z' }],
};

const getFixturePath = (name: string, version: number) => `tests/fixtures/${name}-v${version}.json`;

const writeFixture = (name: string, value: unknown) =>
  writeFileSync(getFixturePath(name, FORMAT_VERSION), JSON.stringify(value));

/** Migrates the previous format's storage fixture, adds `ADDED_RECORDS` and writes the result. */
async function writeFixtures(): Promise<void> {
  if (FORMAT_VERSION <= LAST_RELEASED_VERSION) {
    throw new Error(`Format ${FORMAT_VERSION} is released. Add a migration to raise the version.`);
  }
  const previousValues: Record<string, unknown> = JSON.parse(
    readFileSync(getFixturePath('storage', FORMAT_VERSION - 1), 'utf8'),
  );
  const services = createFakeServices({
    storedValues: mapValues(previousValues, (value) => JSON.stringify(value)),
  });
  const { actions, state } = createAppStore(services);
  await actions.reloadRecords();
  await seedStorage(services.storage, ADDED_RECORDS);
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
