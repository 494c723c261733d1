import { screen } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { deleteAllData, openSettings } from '../helpers/userSteps/settings';

// The store logs each simulated failure.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test('a user who had turned analytics off sends no event after starting again', async () => {
  const { services, runTimers } = await renderApp({ scenario: 'hormone' });
  await openSettings();
  await toggleSwitch('Anonymous analytics');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await runTimers();
  await pressButton('I understand');
  expect(services.telemetry.isEnabled()).toBe(false);
});

test('a failure to cancel the reminders is shown, and can be tried again', async () => {
  const { services } = await renderApp({ scenario: 'hormone', permission: 'granted' });
  services.notifications.failCalls('cancelAll');
  services.notifications.failCalls('cancel');
  await deleteAllData();
  await screen.findByText('Some reminders may remain');
  services.notifications.clearFailures();
  await pressButton('Try again');
  await screen.findByText('All your data was deleted');
  expect(services.notifications.getPendingRequests()).toEqual([]);
});
