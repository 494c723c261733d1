import { createFakeServices } from './fakeServices';

beforeEach(() => jest.useFakeTimers());

test('completes a purchase after 500 ms', async () => {
  const { billing } = createFakeServices();
  void billing.purchase('monthly');
  await jest.advanceTimersByTimeAsync(499);
  expect((await billing.getStatus()).isPro).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect((await billing.getStatus()).isPro).toBe(true);
});

test.each(['cancelled', 'pending', 'unavailable', 'timeout'])(
  'rejects a purchase with the code "%s" on demand',
  async (code) => {
    const { billing } = createFakeServices();
    billing.setFailure(code);
    const result = billing.purchase('yearly').catch((error) => error.code);
    await jest.runAllTimersAsync();
    expect(await result).toBe(code);
  },
);

test('offers no trial to a former subscriber', async () => {
  const { billing } = createFakeServices();
  billing.grantSubscription('monthly');
  billing.lapseSubscription();
  expect((await billing.getPlans()).map((plan) => plan.trial)).toEqual([null, null]);
});
