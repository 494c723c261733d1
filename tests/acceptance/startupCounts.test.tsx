import { screen } from '@testing-library/react-native';
import sumBy from 'lodash/sumBy';

import { createFakeServices } from '../../dev/fakeServices';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import { renderApp } from '../helpers/renderApp';

/**
 * One user's routines with the latest `logCount` logs. The generator runs on its own copies of the
 * modules, because it would fill the app's caches.
 */
async function generateStoredValues(logCount: number, timeZone: string) {
  const { clock, storage } = createFakeServices({ timeZone });
  let records;
  jest.isolateModules(() => {
    records = require('../../dev/sampleData/sampleUsers').createLargeHistory(clock, 20_000, 1);
  });
  const logs = records.logs.slice(-logCount);
  const vials = records.vials.filter(({ createdAt }) => createdAt >= logs[0].takenAt);
  await seedStorage(storage, { ...records, logs, vials });
  return Object.fromEntries(storage.values);
}

async function countIntlCalls(logCount: number, timeZone: string) {
  const storedValues = await generateStoredValues(logCount, timeZone);
  const spies = [
    jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts'),
    jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get'),
    jest.spyOn(Intl.NumberFormat.prototype, 'format', 'get'),
  ];
  await renderApp({ storedValues, timeZone, permission: 'granted' });
  screen.getByRole('button', { name: 'Log now: BPC-157' });
  screen.unmount();
  const callCount = sumBy(spies, (spy) => spy.mock.calls.length);
  spies.forEach((spy) => spy.mockRestore());
  return callCount;
}

test('starting to Today makes as many Intl calls at 20,000 logs as at 200', async () => {
  // Offsets are cached by zone, so each start has its own of two zones with the same rules.
  const smallCallCount = await countIntlCalls(200, 'Europe/Paris');
  const largeCallCount = await countIntlCalls(20_000, 'Europe/Rome');

  expect(smallCallCount).toBeGreaterThan(0);
  expect(largeCallCount).toBe(smallCallCount);
});
