import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userSteps/controls';
import { openSettings, openSettingsRow } from '../helpers/userSteps/settings';

type App = Awaited<ReturnType<typeof renderApp>>;

const getLockSwitch = () => screen.getByRole('switch', { name: 'App lock' });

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
      await userEvent.press(getLockSwitch());
      expect(screen.getByRole('switch', { name: 'App lock', checked: isExpectedOn })).toBeVisible();
    },
  );

  test('explains that the phone needs a screen lock', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettings();
    app.services.authentication.setResult('notEnrolled');
    await userEvent.press(getLockSwitch());
    expect(await screen.findByText(/^The app lock needs a screen lock/)).toBeOnTheScreen();
  });

  test('hides the app in the app switcher', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettings();
    await userEvent.press(getLockSwitch());
    expect(app.services.authentication.isAppSwitcherProtected()).toBe(true);
  });

  test('passes the translated cancel label to the prompt', async () => {
    const app = await renderApp({ scenario: 'empty' });
    const authenticate = jest.spyOn(app.services.authentication, 'authenticate');
    await openSettings();
    await userEvent.press(getLockSwitch());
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

  test('removes an open dialog, which is a window of its own', async () => {
    const app = await renderApp({ scenario: 'locked' });
    await openSettingsRow('Delete all data');
    await app.moveToBackground();
    expect(screen.queryByText('Delete all data?', { includeHiddenElements: true })).toBeNull();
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

if (Platform.OS === 'android') {
  test('the back button leaves the locked app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await renderApp({ scenario: 'locked,authenticationFails' });
    fireEvent(screen.getByText('Pinwheel is locked'), 'requestClose');
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
