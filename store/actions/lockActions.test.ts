import { HOUR_MS } from '../../constants/time';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const startLockedStore = () => startStoreWithRecords({ settings: { appLockEnabled: true } });
const isLocked = (store) => store.getState().isLocked;

async function startUnlockedStore() {
  const store = await startLockedStore();
  await store.actions.unlockApp('Unlock');
  return store;
}

test('a launch with the lock on starts locked', async () => {
  expect(isLocked(await startLockedStore())).toBe(true);
});

test('with the lock off the background does not lock', async () => {
  const store = await startStoreWithRecords();

  await store.moveToBackground();

  expect(isLocked(store)).toBe(false);
});

test.each([
  ['success', false],
  ['failure', true],
  ['notEnrolled', false],
])('after the result %s, isLocked is %s', async (result, expected) => {
  const store = await startLockedStore();
  store.services.authentication.setResult(result);

  await store.actions.unlockApp('Unlock');

  expect(isLocked(store)).toBe(expected);
});

test('the background locks the app', async () => {
  const store = await startUnlockedStore();

  await store.moveToBackground();

  expect(isLocked(store)).toBe(true);
});

test('becoming inactive does not lock the app', async () => {
  const store = await startUnlockedStore();

  store.services.lifecycle.emitState('inactive');

  expect(isLocked(store)).toBe(false);
});

test.each([
  [60_000, false],
  [60_001, true],
])('after %i ms behind a system dialog, isLocked is %s', async (durationMs, expected) => {
  const store = await startUnlockedStore();

  await store.actions.runWithSystemUi(async () => {
    await store.moveToBackground();
    store.services.clock.advanceTime(durationMs);
  });

  expect(isLocked(store)).toBe(expected);
});

test('the background locks again after a system dialog has failed', async () => {
  const store = await startUnlockedStore();
  await store.actions.runWithSystemUi(() => Promise.reject(new Error('Failed'))).catch(() => {});

  await store.moveToBackground();

  expect(isLocked(store)).toBe(true);
});

describe('with a pending call', () => {
  const createPendingPromise = () => new Promise(() => {});

  async function returnAfter(store, durationMs) {
    await store.moveToBackground();
    store.services.clock.advanceTime(durationMs);
    await store.moveToForeground();
  }

  test('a restore of purchases that ends in the background locks 8 hours later', async () => {
    const store = await startUnlockedStore();
    void store.actions.restorePurchases();
    await store.moveToBackground();
    await store.runTimers(1000);

    await returnAfter(store, 8 * HOUR_MS);

    expect(isLocked(store)).toBe(true);
  });

  test('a purchase that never answers leaves later backgrounds locking', async () => {
    const store = await startUnlockedStore();
    store.services.billing.purchase = createPendingPromise;
    void store.actions.purchasePlan('yearly');
    await store.advanceTime(61_000);

    await returnAfter(store, 1000);

    expect(isLocked(store)).toBe(true);
  });

  test('a sheet that stays open for 8 hours locks without a return', async () => {
    const store = await startUnlockedStore();
    void store.actions.runWithSystemUi(createPendingPromise);
    await store.moveToBackground();

    await store.advanceTime(8 * HOUR_MS);

    expect(isLocked(store)).toBe(true);
  });

  test('setting the clock back locks', async () => {
    const store = await startUnlockedStore();
    void store.actions.runWithSystemUi(createPendingPromise);

    await returnAfter(store, -HOUR_MS);

    expect(isLocked(store)).toBe(true);
  });
});

test('turning the lock on hides the app in the app switcher', async () => {
  const { actions, services } = await startStoreWithRecords();

  await actions.updateSettings({ appLockEnabled: true });

  expect(services.authentication.isAppSwitcherProtected()).toBe(true);
});

test('the response that launched a locked app is kept until a screen handles it', async () => {
  const response = { action: 'skip', target: { type: 'slot', scheduleId: 'a', slotKey: 'b' } };
  const seed = ({ notifications }) => notifications.emitResponse(response);

  const store = await startStoreWithRecords({ settings: { appLockEnabled: true } }, { seed });

  expect(store.getState()).toMatchObject({ isLocked: true, notificationResponse: response });
});
