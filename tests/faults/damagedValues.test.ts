import { buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { selectSlotContext } from '../../store/selectors';
import { listPendingSlots } from '../../domain/schedules/slotStatus';
import { mutateValue, seedEveryKey, STORAGE_KEYS, WRITING_ACTIONS } from '../helpers/faultCases';
import { startStore } from '../helpers/startStore';
import { listLogs } from '../../domain/logs/logGroup';

const LOGS_KEY = 'pinwheel:logs:0';

async function startWithMutation(key, mutationName, afterMutation?) {
  let originalText;
  const store = await startStore({
    permission: 'granted',
    async seed(services) {
      await seedEveryKey(services);
      originalText = mutateValue(services, key, mutationName);
      afterMutation?.(services);
    },
  });
  return { store, originalText };
}

async function startWithFailingRead(key) {
  let originalText;
  const store = await startStore({
    permission: 'granted',
    async seed(services) {
      await seedEveryKey(services);
      originalText = services.storage.values.get(key);
      services.storage.failReads(key);
    },
  });
  return { store, originalText };
}

async function attemptEveryAction(store) {
  for (const [, runAction] of WRITING_ACTIONS) await runAction(store.actions).catch(() => {});
  await store.waitUntilIdle();
}

const getProblemKinds = (store) => store.getState().storageProblems.map(({ kind }) => kind);
const getLogIds = (store) => listLogs(store.getState().logIndex.all).map(({ id }) => id);

function getFirstSlotStatus(store) {
  const state = store.getState();
  return listPendingSlots(state.schedules[0], 1, selectSlotContext(state))[0].status;
}

describe.each(STORAGE_KEYS)('the key %s', (key) => {
  describe.each([
    ['truncated JSON', 'corrupt'],
    ['null', 'corrupt'],
    ['the wrong type', 'corrupt'],
    ['one invalid record', 'invalidRecords'],
    ['a newer version', 'newerVersion'],
  ])('with %s', (mutationName, expectedKind) => {
    test(`is reported as ${expectedKind}`, async () => {
      const { store } = await startWithMutation(key, mutationName);

      expect(getProblemKinds(store)).toEqual([expectedKind]);
    });

    test('keeps its original text through every action', async () => {
      const { store, originalText } = await startWithMutation(key, mutationName);

      await attemptEveryAction(store);

      const [{ storageKey }] = store.getState().storageProblems;
      expect(store.services.storage.values.get(storageKey)).toBe(originalText);
    });

    test('does not stop a new log from being saved', async () => {
      const { store } = await startWithMutation(key, mutationName);

      await store.actions.saveLogs([{ input: buildLog({ id: 'new-log' }) }]);

      expect(getLogIds(await store.restart())).toContain('new-log');
    });
  });

  describe('with a read that throws', () => {
    test('is reported as unreadable', async () => {
      const { store } = await startWithFailingRead(key);

      expect(getProblemKinds(store)).toEqual(['unreadable']);
    });

    test('is written by no action', async () => {
      const { store, originalText } = await startWithFailingRead(key);

      await attemptEveryAction(store);

      expect(store.services.storage.values.get(key)).toBe(originalText);
    });

    test('loads on a retry that succeeds', async () => {
      const { store } = await startWithFailingRead(key);
      store.services.storage.clearFailures();

      await store.actions.reloadRecords();

      expect(getProblemKinds(store)).toEqual([]);
    });
  });
});

test('one invalid record does not take the valid ones with it', async () => {
  const { store } = await startWithMutation(LOGS_KEY, 'one invalid record');

  expect(getLogIds(store)).toEqual(['log-1']);
});

test('a corrupt key is copied once, however often the app starts', async () => {
  const { store } = await startWithMutation(LOGS_KEY, 'truncated JSON');

  expect(getProblemKinds(await store.restart())).toEqual(['corrupt']);
});

test('a corrupt key stays untouched when its recovery copy cannot be written', async () => {
  const { store, originalText } = await startWithMutation(
    LOGS_KEY,
    'truncated JSON',
    ({ storage }) => storage.failNextWrite(),
  );

  await attemptEveryAction(store);

  expect(store.services.storage.values.get(LOGS_KEY)).toBe(originalText);
});

test('an answered notice stays answered after a restart', async () => {
  const { store } = await startWithMutation(LOGS_KEY, 'truncated JSON');

  await store.actions.acknowledgeStorageProblems();

  expect((await store.restart()).getState().storageProblems[0].isAcknowledged).toBe(true);
});

test('no slot is overdue while a notice about lost logs is unanswered', async () => {
  const { store } = await startWithMutation(LOGS_KEY, 'truncated JSON');

  expect(getFirstSlotStatus(store)).toBe('upcoming');
});

test('a slot is overdue again once the notice about lost logs is answered', async () => {
  const { store } = await startWithMutation(LOGS_KEY, 'truncated JSON');

  await store.actions.acknowledgeStorageProblems();

  expect(getFirstSlotStatus(store)).toBe('overdue');
});

test('a log saved while a logs key is unreadable joins the others after a retry', async () => {
  const { store } = await startWithFailingRead(LOGS_KEY);
  await store.actions.saveLogs([
    { input: buildLog({ id: 'new-log', takenAt: '2027-01-12T07:00:00.000Z' }) },
  ]);
  store.services.storage.clearFailures();

  await store.actions.reloadRecords();

  expect(getLogIds(store)).toEqual(['log-1', 'new-log']);
});

test('a key that vanishes after a failed read stays unreadable on a retry', async () => {
  const { store } = await startWithFailingRead(LOGS_KEY);
  store.services.storage.clearFailures();
  store.services.storage.values.delete(LOGS_KEY);

  await store.actions.reloadRecords();

  expect(getProblemKinds(store)).toEqual(['unreadable']);
});

test('an unreadable key can be written once the user gives it up', async () => {
  const { store } = await startWithFailingRead('pinwheel:compounds');
  await store.actions.discardUnreadableKey(store.getState().storageProblems[0]);

  await store.actions.addRoutine(buildPeptide({ id: 'compound-4', name: 'Semax' }), null);

  expect(store.services.storage.values.get('pinwheel:compounds')).toContain('Semax');
});

test('data of a newer version cannot be given up', async () => {
  const { store, originalText } = await startWithMutation(LOGS_KEY, 'a newer version');

  await store.actions.discardUnreadableKey(store.getState().storageProblems[0]);

  expect(store.services.storage.values.get(LOGS_KEY)).toBe(originalText);
});

test.each(['pinwheel:schedules', 'pinwheel:skippedSlots', LOGS_KEY])(
  'no reminder sync runs while %s is unreadable',
  async (key) => {
    const { store } = await startWithFailingRead(key);

    expect(store.services.notifications.getCallCount('listPending')).toBe(0);
  },
);

test('unreadable settings turn analytics off', async () => {
  const { store } = await startWithFailingRead('pinwheel:settings');

  expect(store.services.telemetry.isEnabled()).toBe(false);
});

test('unreadable settings lock the app', async () => {
  const { store } = await startWithFailingRead('pinwheel:settings');

  expect(store.getState().isLocked).toBe(true);
});

test('a lost compound that has logs is replaced by one without a concentration', async () => {
  const { store } = await startWithMutation('pinwheel:compounds', 'null');

  expect(store.getState().compounds).toContainEqual(
    expect.objectContaining({
      id: 'compound-1',
      name: '',
      kind: 'oil',
      concentrationMgPerMl: null,
    }),
  );
});
