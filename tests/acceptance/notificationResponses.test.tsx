import { screen } from '@testing-library/react-native';

import { getPageKey } from '../../store/persistence/storageKeys';
import type { NotificationTarget } from '../../types/notification';
import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userSteps/controls';
import { enterAmount, saveAmount } from '../helpers/userSteps/logForm';
import { pressLogNow } from '../helpers/userSteps/today';

const createSlotTarget = (slotKey: string): NotificationTarget => ({
  type: 'slot',
  scheduleId: 'testosterone-schedule',
  slotKey,
});

/** Due today at 08:00. */
const target = createSlotTarget('2027-01-14#0');
const VIAL_TARGET: NotificationTarget = { type: 'vial', vialId: 'low' };

const renderAfterReminder = (scenario = 'vials') =>
  renderApp({ scenario, permission: 'granted', time: '2027-01-14T08:05:00+01:00' });

const queryLogForm = () => screen.queryByRole('heading', { name: 'Log injection' });

test.each(['open', 'log'] as const)('"%s" opens the form for its own slot', async (action) => {
  const app = await renderAfterReminder();
  await app.setTime('2027-01-17T08:00:00+01:00');
  await app.respondToNotification({ action, target });
  await saveAmount('100');
  await pressButton(/^Thu 14 Jan, 08:00/);
  expect(screen.getByText('Just logged · next in 12 h')).toBeOnTheScreen();
});

test('a response that launches the app opens the form', async () => {
  const app = await renderAfterReminder();
  await app.relaunch(({ notifications }) => notifications.emitResponse({ action: 'log', target }));
  expect(queryLogForm()).toBeOnTheScreen();
});

test('a response is handled once', async () => {
  const app = await renderAfterReminder();
  await app.respondToNotification({ action: 'log', target });
  await pressButton('Close');
  await app.moveToBackground();
  await app.moveToForeground();
  expect(queryLogForm()).toBeNull();
});

test('a second response for the same slot opens no second form', async () => {
  const app = await renderAfterReminder();
  await app.respondToNotification({ action: 'log', target });
  await app.respondToNotification({ action: 'open', target });
  await pressButton('Close');
  expect(queryLogForm()).toBeNull();
});

test('Snooze reminds again after 30 minutes and says when', async () => {
  const app = await renderAfterReminder();
  await app.moveToBackground();
  await app.respondToNotification({ action: 'snooze', target });
  await app.moveToForeground();
  expect(screen.getByText('Snoozed until 08:35')).toBeOnTheScreen();
  expect(app.services.notifications.getPendingRequests()).toContainEqual(
    expect.objectContaining({ target, fireAtMs: Date.parse('2027-01-14T07:35Z') }),
  );
});

test('Skip skips the slot', async () => {
  const app = await renderAfterReminder();
  await app.respondToNotification({ action: 'skip', target });
  await app.runTimers();
  expect(screen.getByLabelText('Testosterone cypionate, Skipped, 08:00')).toBeOnTheScreen();
});

test('Skip can be undone', async () => {
  const app = await renderAfterReminder();
  await app.respondToNotification({ action: 'skip', target });
  await app.runTimers();
  await pressButton('Undo');
  expect(await screen.findByText('Due now')).toBeOnTheScreen();
});

test('a logged slot gets a message and no form', async () => {
  const app = await renderAfterReminder();
  await pressLogNow('Testosterone cypionate');
  await saveAmount('100');
  await app.respondToNotification({ action: 'log', target });
  expect(screen.getByText('Already logged today at 08:05')).toBeOnTheScreen();
  expect(queryLogForm()).toBeNull();
});

test('a slot that no longer exists gets a message', async () => {
  const app = await renderAfterReminder();
  await app.respondToNotification({ action: 'log', target: createSlotTarget('2027-01-15#0') });
  expect(screen.getByText('That injection is no longer planned.')).toBeOnTheScreen();
});

test('a vial warning opens that vial', async () => {
  const app = await renderAfterReminder();
  await app.respondToNotification({ action: 'open', target: VIAL_TARGET });
  expect(screen.getByRole('button', { name: /^Correct what’s left/ })).toBeOnTheScreen();
});

test.each([target, VIAL_TARGET])('a $type response keeps a form’s input', async (openedTarget) => {
  const app = await renderAfterReminder();
  await pressLogNow('BPC-157');
  enterAmount('250');
  await app.respondToNotification({ action: 'open', target: openedTarget });
  await pressButton('Close');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
});

describe('with the app lock', () => {
  test('Skip stores nothing while the app is locked', async () => {
    const app = await renderAfterReminder('vials,locked');
    app.services.authentication.setResult('failure');
    await app.moveToBackground();
    await app.respondToNotification({ action: 'skip', target });
    await app.moveToForeground();
    const storedSkips = app.services.storage.values.get(getPageKey('skippedSlots'));
    expect(storedSkips).not.toContain('2027-01-14#0');
  });

  test('a response that launches the app opens the form after unlocking', async () => {
    const app = await renderAfterReminder('vials,locked');
    await app.relaunch(({ authentication, notifications }) => {
      authentication.setResult('failure');
      notifications.emitResponse({ action: 'log', target });
    });
    app.services.authentication.setResult('success');
    await pressButton('Unlock');
    await app.runTimers();
    expect(queryLogForm()).toBeOnTheScreen();
  });
});
