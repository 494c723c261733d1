import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { HOUR_MS } from '../../constants/time';
import { renderApp } from '../helpers/renderApp';
import { pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { openSettings, openSettingsRow } from '../helpers/userSteps/settings';

type App = Awaited<ReturnType<typeof renderApp>>;

async function returnWithFailedUnlock(app: App): Promise<void> {
  app.services.authentication.setResult('failure');
  await app.moveToBackground();
  await app.moveToForeground();
}

async function unlockApp(app: App): Promise<void> {
  app.services.authentication.setResult('success');
  await pressButton('Unlock');
  await app.runTimers();
}

describe('the setting', () => {
  test.each([
    { scenario: 'empty', result: 'success', isExpectedOn: true },
    { scenario: 'empty', result: 'failure', isExpectedOn: false },
    { scenario: 'empty', result: 'notEnrolled', isExpectedOn: false },
    { scenario: 'locked', result: 'success', isExpectedOn: false },
    { scenario: 'locked', result: 'failure', isExpectedOn: true },
    { scenario: 'locked', result: 'notEnrolled', isExpectedOn: false },
  ] as const)(
    'toggled in "$scenario" with result $result leaves the lock on: $isExpectedOn',
    async ({ scenario, result, isExpectedOn }) => {
      const app = await renderApp({ scenario });
      await openSettings();
      app.services.authentication.setResult(result);
      await toggleSwitch('App lock');
      expect(screen.getByRole('switch', { name: 'App lock', checked: isExpectedOn })).toBeVisible();
    },
  );

  test('explains that the phone needs a screen lock', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettings();
    app.services.authentication.setResult('notEnrolled');
    await toggleSwitch('App lock');
    expect(await screen.findByText(/^The app lock needs a screen lock/)).toBeOnTheScreen();
  });

  test('hides the app in the app switcher', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettings();
    await toggleSwitch('App lock');
    expect(app.services.authentication.isAppSwitcherProtected()).toBe(true);
  });

  test('passes the translated cancel label to the prompt', async () => {
    const app = await renderApp({ scenario: 'empty' });
    const authenticate = jest.spyOn(app.services.authentication, 'authenticate');
    await openSettings();
    await toggleSwitch('App lock');
    expect(authenticate).toHaveBeenCalledWith('Turn on the app lock', 'Cancel');
  });
});

describe('a locked launch', () => {
  test('mounts no record', async () => {
    await renderApp({ scenario: 'hormone,locked,authenticationFails' });
    expect(screen.queryByText(/Testosterone/, { includeHiddenElements: true })).toBeNull();
  });

  test('opens with the Unlock button after a failed prompt', async () => {
    const app = await renderApp({ scenario: 'hormone,locked,authenticationFails' });
    await unlockApp(app);
    expect(screen.getByText('Testosterone cypionate')).toBeVisible();
  });

  test('opens on a phone whose screen lock was removed', async () => {
    await renderApp({
      scenario: 'hormone,locked',
      seed: ({ authentication }) => authentication.setResult('notEnrolled'),
    });
    expect(screen.getByText('Testosterone cypionate')).toBeVisible();
  });

  test('does not prompt again when a failed prompt returns the app to the foreground', async () => {
    const app = await renderApp({ scenario: 'locked,authenticationFails' });
    await app.moveToBackground();
    await app.moveToForeground();
    expect(app.services.authentication.promptMessages).toEqual(['Unlock Pinwheel']);
  });
});

describe('leaving the app', () => {
  test('shows no prompt before the app returns', async () => {
    const app = await renderApp({ scenario: 'locked' });
    const authenticate = jest.spyOn(app.services.authentication, 'authenticate');
    await app.moveToBackground();
    expect(authenticate).not.toHaveBeenCalled();
  });

  test('leaves only the Unlock button to a screen reader', async () => {
    const app = await renderApp({ scenario: 'hormone,locked' });
    await returnWithFailedUnlock(app);
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  test('hides the records', async () => {
    const app = await renderApp({ scenario: 'hormone,locked' });
    await app.moveToBackground();
    expect(
      screen.getByText('Testosterone cypionate', { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  test('closes the keyboard', async () => {
    const app = await renderApp({ scenario: 'locked' });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await app.moveToBackground();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('hides an open dialog from the app switcher', async () => {
    const app = await renderApp({ scenario: 'locked' });
    await openSettingsRow('Delete all data');
    act(() => app.services.lifecycle.emitState('inactive'));
    expect(screen.getByText('Delete all data?', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('locks behind a share sheet that is still open 8 hours later', async () => {
    const app = await renderApp({ scenario: 'hormone,locked' });
    app.services.files.setShareSheetKeptOpen(true);
    await openSettingsRow('Export log');
    await pressButton('Export CSV');
    await app.runTimers(100);
    app.services.authentication.setResult('failure');
    await app.moveToBackground();
    app.services.clock.advanceTime(8 * HOUR_MS);
    await app.moveToForeground();
    expect(screen.getByText('Pinwheel is locked')).toBeVisible();
  });

  test('keeps the input of a form', async () => {
    const app = await renderApp({ scenario: 'hormone,locked' });
    await pressButton(/^Log now/);
    fireEvent.changeText(screen.getByLabelText('Amount'), '80');
    await returnWithFailedUnlock(app);
    await unlockApp(app);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('80');
  });
});

describe("a notification's action", () => {
  async function skipFromReminderWhileLocked() {
    const app = await renderApp({ scenario: 'hormone,locked', permission: 'granted' });
    const [{ target }] = app.services.notifications.getPendingRequests();
    await returnWithFailedUnlock(app);
    await app.respondToNotification({ action: 'skip', target });
    return app;
  }

  const getStoredSkips = (app: App) =>
    app.services.storage.values.get('pinwheel:skippedSlots') ?? '';

  test('is held while the app is locked', async () => {
    const app = await skipFromReminderWhileLocked();
    expect(getStoredSkips(app)).not.toContain('2027-01-14#0');
  });

  test('runs after the unlock', async () => {
    const app = await skipFromReminderWhileLocked();
    await unlockApp(app);
    expect(getStoredSkips(app)).toContain('2027-01-14#0');
  });
});

if (Platform.OS === 'ios') {
  test('the app switcher closes an open picker', async () => {
    const app = await renderApp({ scenario: 'peptides,locked' });
    await userEvent.press(screen.getAllByRole('button', { name: /^Log now/ })[0]);
    await pressButton('Unit');
    expect(screen.getByText('Done')).toBeOnTheScreen();
    act(() => app.services.lifecycle.emitState('inactive'));
    expect(screen.queryByText('Done', { includeHiddenElements: true })).toBeNull();
  });
}

if (Platform.OS === 'android') {
  test('the back button leaves the locked app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await renderApp({ scenario: 'locked,authenticationFails' });
    fireEvent(screen.getByText('Pinwheel is locked'), 'requestClose');
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
