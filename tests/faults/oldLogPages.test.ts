import times from 'lodash/times';

import { createFakeServices } from '../../dev/fakeServices';
import { buildHormone, buildLog } from '../../dev/sampleData/recordBuilders';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { createAppStore } from '../../store/createAppStore';

/** Loads 300 logs, of which the first has `fields`, and stops where the first frame is drawn. */
async function loadWithOldLog(fields) {
  const services = createFakeServices();
  const logs = times(300, (index) => buildLog({ id: `log-${index}`, ...(index === 0 && fields) }));
  await seedStorage(services.storage, { compounds: [buildHormone()], logs });
  const { actions, state } = createAppStore(services);
  await actions.reloadRecords();
  return { actions, getState: state.getState };
}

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
