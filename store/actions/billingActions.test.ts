import { buildHormone, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const grantPro = ({ billing }) => billing.grantSubscription('monthly');
const getSettings = (store) => store.getState().settings;

/** Resolves with the result of `transaction`, or with its error. */
async function waitForTransaction(store, transaction) {
  const outcome = transaction.catch((error) => error);
  await store.runTimers(4000);
  return outcome;
}

async function lapseSubscription(store) {
  store.services.billing.lapseSubscription();
  await store.moveToForeground();
}

test('a purchase is cached with its expiry', async () => {
  const store = await startStoreWithRecords();

  await waitForTransaction(store, store.actions.purchasePlan('yearly'));

  expect(getSettings(store)).toMatchObject({
    isPro: true,
    proExpiresAt: '2027-01-21T06:20:00.000Z',
  });
});

test.each(['cancelled', 'pending', 'timeout', 'unavailable'])(
  'a purchase that ends as %s changes nothing',
  async (code) => {
    const store = await startStoreWithRecords();
    const settings = getSettings(store);
    store.services.billing.setFailure(code);

    const error = await waitForTransaction(store, store.actions.purchasePlan('monthly'));

    expect([error.code, getSettings(store)]).toEqual([code, settings]);
  },
);

test('a purchase holds although it cannot be cached', async () => {
  const store = await startStoreWithRecords();
  store.services.storage.failAllWrites();

  await waitForTransaction(store, store.actions.purchasePlan('monthly'));

  expect(getSettings(store).isPro).toBe(true);
});

test('restoring finds an earlier purchase', async () => {
  const store = await startStoreWithRecords();
  store.services.billing.addRestorablePurchase('yearly');

  await waitForTransaction(store, store.actions.restorePurchases());

  expect(getSettings(store).isPro).toBe(true);
});

test('an unavailable store keeps Pro, also past the cached expiry', async () => {
  const store = await startStoreWithRecords({}, { seed: grantPro });
  store.services.billing.setFailure('unavailable');
  store.services.clock.setTime('2027-06-01T12:00:00Z');

  expect(getSettings(await store.restart()).isPro).toBe(true);
});

test("the store's answer on a foreground ends Pro and records when", async () => {
  const store = await startStoreWithRecords({}, { seed: grantPro });

  await lapseSubscription(store);

  expect(getSettings(store)).toMatchObject({
    isPro: false,
    proExpiresAt: null,
    proEndedAt: '2027-01-14T06:20:00.000Z',
  });
});

test('a slow status answer from before a purchase does not end Pro', async () => {
  const store = await startStoreWithRecords();
  const staleStatus = { isPro: false, expiresAt: null };
  jest
    .spyOn(store.services.billing, 'getStatus')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 2000, staleStatus)));

  void store.actions.refreshBillingStatus();
  await waitForTransaction(store, store.actions.purchasePlan('monthly'));

  expect(getSettings(store).isPro).toBe(true);
});

test('after a lapse every schedule keeps reminding', async () => {
  const records = {
    compounds: ['a', 'b'].map((id) => buildHormone({ id })),
    schedules: ['a', 'b'].map((id) => buildSchedule({}, { id, compoundId: id })),
  };
  const store = await startStoreWithRecords(records, { seed: grantPro });

  await lapseSubscription(store);

  expect(store.services.notifications.getPendingRequests()[0].target.slots).toEqual([
    { scheduleId: 'a', slotKey: '2027-01-18#0' },
    { scheduleId: 'b', slotKey: '2027-01-18#0' },
  ]);
});

test('a user who never had Pro has no date on which it ended', async () => {
  const store = await startStoreWithRecords();

  await store.actions.refreshBillingStatus();

  expect(getSettings(store).proEndedAt).toBeNull();
});

test('the date on which Pro ended stays when the status is read again', async () => {
  const store = await startStoreWithRecords({}, { seed: grantPro });
  await lapseSubscription(store);
  await store.setTime('2027-02-01T08:00:00+01:00');

  await store.actions.refreshBillingStatus();

  expect(getSettings(store).proEndedAt).toBe('2027-01-14T06:20:00.000Z');
});

test('an approved pending purchase grants Pro while the app is open', async () => {
  const store = await startStoreWithRecords();

  store.services.billing.approvePendingPurchase('yearly');
  await store.waitUntilIdle();

  expect(store.getState().settings.isPro).toBe(true);
});
