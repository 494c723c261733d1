import range from 'lodash/range';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { buildHormone, buildLog } from '../../dev/sampleData/recordBuilders';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { parsePageKey } from '../../store/persistence/storageKeys';
import { startStore } from '../helpers/startStore';
import { listLogs } from '../../domain/logs/logGroup';

const buildLogs = (logCount, note = '') =>
  range(logCount).map((index) => buildLog({ id: `log-${index}`, note }));

const startWithLogs = (logs) =>
  startStore({
    seed: ({ storage }) => seedStorage(storage, { compounds: [buildHormone()], logs }),
  });

async function listWrittenKeys(store, runAction) {
  const { writeLog } = store.services.storage;
  writeLog.length = 0;
  await runAction();
  await store.waitUntilIdle();
  return writeLog.map(({ key }) => key);
}

test('20,000 logs with the longest notes in four-byte characters save and load', async () => {
  const note = '💉'.repeat(MAX_NOTE_LENGTH);
  const store = await startWithLogs(buildLogs(19_999, note));
  await store.actions.saveLogs([{ input: buildLog({ id: 'last-log', note }) }]);

  const { logIndex } = (await store.restart()).getState();

  expect(listLogs(logIndex.all).filter((log) => log.note === note).length).toBe(20_000);
}, 60_000);

test('a full key of the longest notes in characters that JSON escapes can be read back', async () => {
  const store = await startWithLogs(buildLogs(250, '\u0001'.repeat(MAX_NOTE_LENGTH)));

  expect(listLogs(store.getState().logIndex.all).length).toBe(250);
});

test('the 251st log goes to a further key', async () => {
  const store = await startWithLogs(buildLogs(250));

  const keys = await listWrittenKeys(store, () =>
    store.actions.saveLogs([{ input: buildLog({ id: 'new-log' }) }]),
  );

  expect(keys).toEqual(['pinwheel:logs:1']);
});

test('editing an old log writes only the key that it was first written to', async () => {
  const store = await startWithLogs(buildLogs(600));

  const keys = await listWrittenKeys(store, () =>
    store.actions.saveLogs([
      { input: buildLog({ id: 'log-300', takenAt: '2027-01-13T07:00:00.000Z' }) },
    ]),
  );

  expect(keys).toEqual(['pinwheel:logs:1']);
});

test('deleting an old log writes only its key and its tombstone', async () => {
  const store = await startWithLogs(buildLogs(600));

  const keys = await listWrittenKeys(store, () => store.actions.deleteLog('log-3'));

  expect(keys.filter(parsePageKey)).toEqual(['pinwheel:logs:0', 'pinwheel:tombstones']);
});

test('saving a log among 20,000 writes one logs key and the notification ids', async () => {
  const store = await startStore({ scenario: 'large,notificationsGranted' });
  const slot = { scheduleId: 'bpc-schedule', slotKey: '2027-01-14#0' };

  const keys = await listWrittenKeys(store, () =>
    store.actions.saveLogs([{ input: buildLog({ id: 'new-log', compoundId: 'bpc', ...slot }) }]),
  );

  expect(keys).toEqual(['pinwheel:logs:80', 'pinwheel:schedules']);
}, 60_000);

test('a record that the next launch would reject is not confirmed', async () => {
  const store = await startWithLogs([]);

  const saving = store.actions.saveLogs([
    { input: buildLog({ note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }) },
  ]);

  await expect(saving).rejects.toMatchObject({ code: 'writeFailed' });
});

test('logs saved at the same moment are all stored', async () => {
  const store = await startWithLogs([]);

  await Promise.all(buildLogs(3).map((input) => store.actions.saveLogs([{ input }])));

  expect(listLogs((await store.restart()).getState().logIndex.all).length).toBe(3);
});

/** Counts the logs of which `runAction` reads a field. */
async function countReadLogs(store, runAction) {
  const readLogs = new Set();
  for (const log of store.getState().logs) {
    for (const [field, value] of Object.entries(log)) {
      Object.defineProperty(log, field, { get: () => readLogs.add(log) && value });
    }
  }
  await runAction(store.actions);
  return readLogs.size;
}

test.each([
  ['a new log', (actions) => actions.saveLogs([{ input: buildLog({ id: 'new-log' }) }])],
  ['an edit', (actions) => actions.saveLogs([{ input: buildLog({ id: 'log-3', note: 'Sore' }) }])],
  ['a deletion', (actions) => actions.deleteLog('log-3')],
])('%s among 2,000 logs reads little more than the logs of its page', async (_name, runAction) => {
  const store = await startWithLogs(buildLogs(2000));

  expect(await countReadLogs(store, runAction)).toBeLessThan(300);
});
