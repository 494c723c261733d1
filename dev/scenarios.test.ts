import { createFakeServices } from './fakeServices';
import { applyScenarios } from './scenarios';

test('applies every scenario of a comma-separated list', async () => {
  const services = createFakeServices();
  await applyScenarios(services, new URLSearchParams('scenario=pro,notificationsDenied'));
  expect((await services.billing.getStatus()).isPro).toBe(true);
  expect(await services.notifications.getPermission()).toBe('denied');
});

test('names an unknown scenario in its error', async () => {
  const result = applyScenarios(createFakeServices(), new URLSearchParams('scenario=missing'));
  await expect(result).rejects.toThrow('Unknown scenario "missing"');
});
