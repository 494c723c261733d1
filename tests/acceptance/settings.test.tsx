import { screen, userEvent, within } from '@testing-library/react-native';

import { seedStorage } from '../../dev/sampleData/seedStorage';
import { renderApp } from '../helpers/renderApp';
import { pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { deleteAllData, openSettings, openSettingsRow } from '../helpers/userSteps/settings';

describe('the plan card', () => {
  test('shows how much of the free limits is used', async () => {
    await renderApp({ scenario: 'hormone' });
    await openSettings();
    expect(screen.getByText('1 of 1 schedules · 1 of 2 vials')).toBeOnTheScreen();
  });

  test('shows plain counts when a lapse leaves more than the limit', async () => {
    const app = await renderApp({ scenario: 'peptides,pro' });
    app.services.billing.lapseSubscription();
    await app.moveToForeground();
    await openSettings();
    expect(screen.getByText('3 schedules · 3 vials')).toBeOnTheScreen();
  });

  test('shows when the period of a subscription ends', async () => {
    await renderApp({ scenario: 'empty,pro' });
    await openSettings();
    expect(screen.getByText('Renews or ends on 14 Jan 2028')).toBeOnTheScreen();
  });

  test('shows no date that is already past', async () => {
    const app = await renderApp({ scenario: 'empty,pro' });
    await app.setTime('2028-01-20T12:00:00+01:00');
    await openSettings();
    expect(screen.getByText('Unlimited schedules and vials')).toBeOnTheScreen();
  });

  test("opens the store's subscription page", async () => {
    const app = await renderApp({ scenario: 'empty,pro' });
    await openSettingsRow('Manage subscription');
    expect(app.services.billing.getManagementOpenCount()).toBe(1);
  });

  test("says when the store's subscription page does not open", async () => {
    const app = await renderApp({ scenario: 'empty,pro' });
    app.services.billing.setFailure('unavailable');
    await openSettingsRow('Manage subscription');
    expect(await screen.findByText(/^The store didn’t open/)).toBeOnTheScreen();
  });
});

test.each([
  ['notificationsGranted', 'Notifications, On'],
  ['notificationsDenied', 'Notifications, Off'],
  ['notificationsGranted,schedulingFails', 'Notifications, Needs attention'],
])('with %s the row reads "%s"', async (scenario, expectedName) => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderApp({ scenario: `hormone,${scenario}` });
  await openSettings();
  consoleWarn.mockRestore();
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('showing names puts the compound in the pending reminders', async () => {
  const app = await renderApp({ scenario: 'hormone', permission: 'granted' });
  await openSettings();
  await toggleSwitch('Show names in reminders');
  await app.runTimers();
  expect(JSON.stringify(app.services.notifications.getPendingRequests())).toContain(
    'Testosterone cypionate',
  );
});

test('opting out of analytics stops the next event', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await openSettings();
  await toggleSwitch('Anonymous analytics');
  await pressButton('See Pro');
  expect(app.services.telemetry.events).toEqual([{ name: 'app_opened', props: {} }]);
});

test('a switch that cannot be saved keeps its value and says so', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await openSettings();
  app.services.storage.failNextWrite();
  await toggleSwitch('Anonymous analytics');
  expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Anonymous analytics' })).toBeChecked();
});

test("a tap on a switch's label toggles it", async () => {
  await renderApp({ scenario: 'empty' });
  await openSettings();
  await userEvent.press(screen.getByText('Anonymous analytics'));
  expect(screen.getByRole('switch', { name: 'Anonymous analytics' })).not.toBeChecked();
});

test('the backup row shows the date of the last backup', async () => {
  const settings = { lastBackupAt: '2027-01-03T10:00:00.000Z' };
  await renderApp({ seed: ({ storage }) => seedStorage(storage, { settings }) });
  await openSettings();
  expect(screen.getByRole('button', { name: 'Back up and restore, 3 Jan' })).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('says that a subscription is not cancelled', async () => {
    await renderApp({ scenario: 'empty' });
    await openSettingsRow('Delete all data');
    expect(screen.getByText(/It doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back up first'])('deletes nothing on "%s"', async (buttonName) => {
    const app = await renderApp({ scenario: 'hormone' });
    const storedValues = new Map(app.services.storage.values);
    await openSettingsRow('Delete all data');
    await pressButton(buttonName);
    expect(app.services.storage.values).toEqual(storedValues);
  });

  test('offers the Backup screen first', async () => {
    await renderApp({ scenario: 'hormone' });
    await openSettingsRow('Delete all data');
    await pressButton('Back up first');
    expect(screen.getByRole('heading', { name: 'Back up and restore' })).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const app = await renderApp({ scenario: 'hormone' });
    app.services.storage.failAllWrites();
    await deleteAllData();
    expect(await screen.findByText(/^Not everything could be deleted/)).toBeOnTheScreen();
  });
});

describe('Appearance', () => {
  test('follows the phone by default', async () => {
    await renderApp({ scenario: 'empty' });
    await openSettingsRow('Appearance');
    expect(screen.getAllByRole('radio', { name: 'System', checked: true })).toHaveLength(3);
  });

  test('the dark theme applies at once', async () => {
    await renderApp({ scenario: 'empty' });
    await openSettingsRow('Appearance');
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#E7EEE4' });
  });

  test('the 12-hour format reaches Today', async () => {
    await renderApp({ scenario: 'hormone' });
    await openSettingsRow('Appearance');
    await userEvent.press(screen.getByRole('radio', { name: '12-hour' }));
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getAllByText(/8:00\sam/)[0]).toBeOnTheScreen();
  });

  test('the first day of the week reaches the week strip', async () => {
    await renderApp({ scenario: 'hormone' });
    await openSettingsRow('Appearance');
    await userEvent.press(screen.getByRole('radio', { name: 'Sunday' }));
    await pressButton('Back');
    await pressButton('Back');
    const [firstDay] = within(screen.getByLabelText('Days of the week')).getAllByRole('radio');
    expect(firstDay).toHaveAccessibleName(/^Sunday,? 10 January/);
  });
});

test('a chosen language is selected', async () => {
  await renderApp({ scenario: 'empty' });
  await openSettingsRow('Language');
  await userEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});
