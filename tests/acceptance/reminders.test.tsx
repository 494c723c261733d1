import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../helpers/renderApp';
import { chooseOption, pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { openSettingsRow } from '../helpers/userSteps/settings';

// The store logs each simulated failure.
jest.spyOn(console, 'warn').mockImplementation(() => {});

async function openReminders(scenario = 'hormone,notificationsGranted') {
  const app = await renderApp({ scenario });
  await openSettingsRow('Notifications');
  return app;
}

test('the next reminders are listed', async () => {
  await openReminders();
  expect(screen.getByText('Sun 17 Jan, 20:00')).toBeOnTheScreen();
});

test('the screen names the date of the 30th reminder', async () => {
  await openReminders();
  expect(screen.getByText(/^Reminders are set through Sun 25 Apr\./)).toBeOnTheScreen();
});

test('no reminder is shown as set once the permission is withdrawn', async () => {
  const app = await openReminders();
  app.services.notifications.setPermission('denied');
  await app.moveToForeground();
  expect(screen.queryByText(/set through|17 Jan, 20:00/)).toBeNull();
});

test('"Turn on reminders" asks for permission', async () => {
  await openReminders('hormone');
  await pressButton('Turn on reminders');
  expect(await screen.findByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
});

test('after a denial, the banner on Today leads to the system settings', async () => {
  const app = await renderApp({ scenario: 'hormone,notificationsDenied' });
  await pressButton(/^Reminders are off/);
  await pressButton('Open phone settings');
  expect(app.services.notifications.getCallCount('openSystemSettings')).toBe(1);
});

test('permission granted in the system settings shows on return', async () => {
  const app = await openReminders('hormone,notificationsDenied');
  app.services.notifications.setPermission('granted');
  await app.moveToForeground();
  expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
});

test('"Try again" sets the reminders that failed', async () => {
  const app = await renderApp({ scenario: 'hormone,notificationsGranted,schedulingFails' });
  await pressButton(/^Some reminders couldn’t be set/);
  app.services.notifications.clearFailures();
  await pressButton('Try again');
  expect(await screen.findByText('Your reminders are set.')).toBeOnTheScreen();
});

test('"Try again" reports a repeated failure', async () => {
  await openReminders('hormone,notificationsGranted,schedulingFails');
  await pressButton('Try again');
  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
});

test('unreadable logs explain why reminders are not updated', async () => {
  await openReminders('hormone,notificationsGranted,unreadableLogs');
  expect(screen.getByRole('heading', { name: 'Reminders can’t be updated' })).toBeOnTheScreen();
});

test('a follow-up is scheduled after the chosen delay', async () => {
  const app = await openReminders();
  await chooseOption('1 h');
  await app.runTimers();
  expect(app.services.notifications.getPendingRequests()[1]).toMatchObject({
    fireAtMs: Date.parse('2027-01-14T08:00Z'),
    body: 'Not logged yet. Planned for 08:00',
  });
});

test('"Show names" puts the name in the reminders', async () => {
  const app = await openReminders();
  await toggleSwitch('Show names');
  await app.runTimers();
  expect(app.services.notifications.getPendingRequests()[0]?.title).toBe('Testosterone cypionate');
});

test('a test reminder arrives', async () => {
  const app = await openReminders();
  await pressButton('Send a test reminder');
  await app.advanceTime(5000);
  expect(app.services.notifications.getDeliveredRequests()).toMatchObject([{ id: 'test' }]);
});

test('a test reminder needs permission', async () => {
  await openReminders('hormone,notificationsDenied');
  expect(screen.getByRole('button', { name: /^Send a test reminder/ })).toBeDisabled();
});

if (Platform.OS === 'android') {
  test('the exact-alarm banner leads to the system setting', async () => {
    const app = await renderApp({ scenario: 'hormone,notificationsGranted,exactAlarmsOff' });
    await pressButton(/^Reminders may be late/);
    await pressButton('Allow exact alarms');
    expect(app.services.notifications.getCallCount('openExactAlarmSettings')).toBe(1);
  });
} else {
  test('there is no exact-alarm row', async () => {
    await openReminders();
    expect(screen.queryByText('Exact alarms')).toBeNull();
  });
}

if (Platform.OS === 'android') {
  test.each([
    [/^Do Not Disturb/, 'openReminderChannelSettings'],
    [/^Battery restrictions/, 'openSystemSettings'],
  ] as const)('the row %s calls %s', async (label, method) => {
    const app = await openReminders();
    await pressButton(label);
    expect(app.services.notifications.getCallCount(method)).toBe(1);
  });
}
