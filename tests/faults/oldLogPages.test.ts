import times from 'lodash/times';

import { createFakeServices } from '../../dev/fakeServices';
import { buildHormone, buildLog, buildMeasurement } from '../../dev/sampleData/recordBuilders';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { yieldToUi } from '../../domain/records/mapInChunks';
import { createAppStore } from '../../store/createAppStore';

/** Stops where the first frame is drawn. */
async function loadRecords(records) {
  const services = createFakeServices();
  services.lifecycle.waitUntilIdle = yieldToUi;
  await seedStorage(services.storage, { compounds: [buildHormone()], ...records });
  const { actions, state } = createAppStore(services);
  await actions.reloadRecords();
  return { actions, getState: state.getState };
}

/** Two pages of records, of which the first record has `fields`. */
const buildTwoPages = (buildRecord, fields) =>
  times(300, (index) => buildRecord({ id: `record-${index}`, ...(index === 0 && fields) }));

const loadWithOldLog = (fields) => loadRecords({ logs: buildTwoPages(buildLog, fields) });

const loadWithOldMeasurement = (fields) =>
  loadRecords({ measurements: buildTwoPages(buildMeasurement, fields) });

test.each([
  { takenAt: 'yesterday' },
  { takenAt: undefined },
  { compoundId: null },
  { volumeMl: '0.5' },
  { note: { text: 'Sore' } },
  { route: 'IV' },
])('an old log with %j is left out before the first frame', async (fields) => {
  const { getState } = await loadWithOldLog(fields);

  expect(getState().logs.length).toBe(299);
});

test('the first frame does not wait for the validation of an old page', async () => {
  const { actions, getState } = await loadWithOldLog({ amountMg: -1 });

  expect(getState().storageProblems).toEqual([]);
  await actions.waitForValidation();
});

test('an invalid log in an old page is reported after the first frame', async () => {
  const { actions, getState } = await loadWithOldLog({ amountMg: -1 });

  await actions.waitForValidation();

  expect(getState().storageProblems).toMatchObject([
    { kind: 'invalidRecords', collection: 'logs' },
  ]);
});

test('an invalid log in an old page leaves the index after the first frame', async () => {
  const { actions, getState } = await loadWithOldLog({ createdAt: '2027-02-30T07:00:00.000Z' });

  await actions.waitForValidation();

  expect(getState().logIndex.all.length).toBe(299);
});

test('an old measurement whose value is text is left out before the first frame', async () => {
  const { getState } = await loadWithOldMeasurement({ value: '82' });

  expect(getState().measurements.length).toBe(299);
});

test('an invalid measurement in an old page is reported after the first frame', async () => {
  const { actions, getState } = await loadWithOldMeasurement({ id: '' });

  await actions.waitForValidation();

  expect(getState().storageProblems).toMatchObject([
    { kind: 'invalidRecords', collection: 'measurements' },
  ]);
});
