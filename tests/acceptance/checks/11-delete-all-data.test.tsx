import { screen } from '@testing-library/react-native';

import { renderApp } from '../../helpers/renderApp';
import { deleteAllData } from '../../helpers/userSteps/settings';

/** The user has records, a recovery copy, an exported file, and pending and delivered reminders. */
async function renderUsedApp(scenario = '') {
  const app = await renderApp({
    scenario: `mixed,corruptLogs,locked,${scenario}`,
    permission: 'granted',
  });
  await app.setTime('2027-01-14T08:01:00+01:00');
  await app.services.files.writeFile({ baseName: 'log', type: 'csv', text: 'BPC-157' });
  return app;
}

describe('check 11: Delete all data', () => {
  test('returns to Welcome', async () => {
    await renderUsedApp();
    await deleteAllData();
    expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  test('leaves no pending notification', async () => {
    const { services, runTimers } = await renderUsedApp();
    expect(services.notifications.getPendingRequests()).not.toEqual([]);
    await deleteAllData();
    await runTimers();
    expect(services.notifications.getPendingRequests()).toEqual([]);
  });

  test('leaves no delivered notification', async () => {
    const { services, runTimers } = await renderUsedApp();
    expect(services.notifications.getDeliveredRequests()).not.toEqual([]);
    await deleteAllData();
    await runTimers();
    expect(services.notifications.getDeliveredRequests()).toEqual([]);
  });

  test('leaves no exported file', async () => {
    const { services, runTimers } = await renderUsedApp();
    await deleteAllData();
    await runTimers();
    expect(services.files.getCachedFiles()).toEqual([]);
  });

  test('leaves no storage key, also after a relaunch', async () => {
    const { services, relaunch } = await renderUsedApp();
    await deleteAllData();
    await relaunch();
    expect([...services.storage.values.keys()]).toEqual([]);
  });

  test('reads the subscription from the store again', async () => {
    const { services, runTimers } = await renderUsedApp('pro');
    await deleteAllData();
    await runTimers();
    expect(services.storage.values.get('pinwheel:settings')).toContain('"isPro":true');
  });
});
