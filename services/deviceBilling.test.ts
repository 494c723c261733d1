import { createDeviceBilling } from './deviceBilling';

const MONTHLY = { productId: 'pinwheel.pro.monthly', displayPrice: '2,99 €', trialPeriod: null };
const YEARLY = { productId: 'pinwheel.pro.yearly', displayPrice: '19,99 €', trialPeriod: 'P1W' };
const ENTITLEMENT = { productId: 'pinwheel.pro.yearly', expiresAtMs: Date.UTC(2028, 0, 4) };
const PRO_STATUS = { isPro: true, expiresAt: '2028-01-04T00:00:00.000Z' };
const FREE_STATUS = { isPro: false, expiresAt: null };
const METHOD_NAMES = ['getPlans', 'getStatus', 'purchase', 'restore', 'openSubscriptionManagement'];
const TEN_MINUTES_MS = 600_000;

let store;
let billing;

const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(() => resolve(value), delayMs));

beforeEach(() => {
  jest.useFakeTimers();
  store = {
    getProducts: jest.fn(async () => [YEARLY, MONTHLY]),
    getEntitlements: jest.fn(async () => [ENTITLEMENT]),
    purchase: jest.fn(async () => 'purchased'),
    syncPurchases: jest.fn(async () => 'synced'),
    openSubscriptionManagement: jest.fn(async () => {}),
  };
  billing = createDeviceBilling(store);
});

afterEach(() => jest.useRealTimers());

describe('getPlans', () => {
  test('requests both products', async () => {
    await billing.getPlans();
    expect(store.getProducts).toHaveBeenCalledWith(['pinwheel.pro.monthly', 'pinwheel.pro.yearly']);
  });

  test("returns the monthly and the yearly plan with the store's prices", async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: '2,99 €', trial: null },
      { id: 'yearly', displayPrice: '19,99 €', trial: { count: 1, unit: 'week' } },
    ]);
  });

  test.each([
    ['P3D', { count: 3, unit: 'day' }],
    ['P1W3D', { count: 10, unit: 'day' }],
    ['P2M', { count: 2, unit: 'month' }],
    ['P1Y', { count: 1, unit: 'year' }],
    ['one week', null],
  ])('parses the trial period %s', async (trialPeriod, expectedTrial) => {
    store.getProducts.mockResolvedValue([MONTHLY, { ...YEARLY, trialPeriod }]);
    const [, yearlyPlan] = await billing.getPlans();
    expect(yearlyPlan.trial).toEqual(expectedTrial);
  });

  test('is unavailable when the store lacks a product', async () => {
    store.getProducts.mockResolvedValue([MONTHLY]);
    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('getStatus', () => {
  test('is Pro with an entitlement', async () => {
    expect(await billing.getStatus()).toEqual(PRO_STATUS);
  });

  test('is Pro with an entitlement that has no expiry', async () => {
    store.getEntitlements.mockResolvedValue([{ ...ENTITLEMENT, expiresAtMs: null }]);
    expect(await billing.getStatus()).toEqual({ isPro: true, expiresAt: null });
  });

  test('is Pro in a grace period, when the expiry has passed', async () => {
    jest.setSystemTime(Date.UTC(2028, 0, 10));
    expect(await billing.getStatus()).toEqual(PRO_STATUS);
  });

  test('is free without an entitlement', async () => {
    store.getEntitlements.mockResolvedValue([]);
    expect(await billing.getStatus()).toEqual(FREE_STATUS);
  });

  test('is free with an entitlement to another product', async () => {
    store.getEntitlements.mockResolvedValue([{ productId: 'other', expiresAtMs: null }]);
    expect(await billing.getStatus()).toEqual(FREE_STATUS);
  });

  test('does not trigger the sign-in prompt', async () => {
    await billing.getStatus();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test("purchases the plan's product", async () => {
    await billing.purchase('monthly');
    expect(store.purchase).toHaveBeenCalledWith('pinwheel.pro.monthly');
  });

  test.each(['cancelled', 'pending'])('rejects a %s purchase with that code', async (code) => {
    store.purchase.mockResolvedValue(code);
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code });
  });

  test('is pending until the store reports the entitlement', async () => {
    store.getEntitlements.mockResolvedValue([]);
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'pending' });
  });

  test('returns the status however long the purchase sheet is open', async () => {
    store.purchase.mockReturnValue(resolveAfter(TEN_MINUTES_MS, 'purchased'));
    const result = billing.purchase('yearly');
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    expect(await result).toEqual(PRO_STATUS);
  });
});

describe('restore', () => {
  test('returns the status however long the sign-in prompt is open', async () => {
    store.syncPurchases.mockReturnValue(resolveAfter(TEN_MINUTES_MS, 'synced'));
    const result = billing.restore();
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    expect(await result).toEqual(PRO_STATUS);
  });

  test('is free when there is nothing to restore', async () => {
    store.getEntitlements.mockResolvedValue([]);
    expect(await billing.restore()).toEqual(FREE_STATUS);
  });

  test('rejects when the user cancels the sign-in', async () => {
    store.syncPurchases.mockResolvedValue('cancelled');
    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test.each([
  ['getPlans', 'getProducts'],
  ['getStatus', 'getEntitlements'],
])('%s times out when the store does not answer', async (methodName, storeMethodName) => {
  store[storeMethodName].mockReturnValue(new Promise(() => {}));
  const result = billing[methodName]().catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toBe('timeout');
});

test.each(METHOD_NAMES)('%s is unavailable when the store rejects', async (methodName) => {
  Object.values(store).forEach((method) => method.mockRejectedValue(new Error('Offline')));
  await expect(billing[methodName]('yearly')).rejects.toMatchObject({ code: 'unavailable' });
});

test.each(METHOD_NAMES)('%s is unavailable without the native module', async (methodName) => {
  const result = createDeviceBilling(null)[methodName]('yearly');
  await expect(result).rejects.toMatchObject({ name: 'BillingError', code: 'unavailable' });
});

describe('subscribeToUpdates', () => {
  test("passes the listener to the module's event", () => {
    const addListener = jest.fn();
    const listener = jest.fn();
    createDeviceBilling({ addListener }).subscribeToUpdates(listener);
    expect(addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
  });

  test('removes its subscription', () => {
    const remove = jest.fn();
    createDeviceBilling({ addListener: () => ({ remove }) }).subscribeToUpdates(jest.fn())();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
