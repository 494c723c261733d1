import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userSteps/controls';
import { openSettings, openSettingsRow } from '../helpers/userSteps/settings';

const TRANSACTION_MS = 500;
const TRANSACTION_TIMEOUT_MS = 3500;

async function openPaywall(scenario = '') {
  const app = await renderApp({ scenario: `empty,${scenario}` });
  await openSettingsRow('See Pro');
  return app;
}

describe('the offer', () => {
  test("lists both plans with the store's prices", async () => {
    await openPaywall();
    const [yearly, monthly] = screen.getAllByRole('radio');
    expect(yearly).toHaveAccessibleName('Yearly, $24.99, Billed each year, 7 days free');
    expect(monthly).toHaveAccessibleName('Monthly, $3.99, Billed each month');
  });

  test('states the price that follows the trial', async () => {
    await openPaywall();
    expect(
      screen.getByText('7 days free, then $24.99 a year. Renews until you cancel.'),
    ).toBeOnTheScreen();
  });

  test('states the terms of the selected plan', async () => {
    await openPaywall();
    await userEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
    expect(screen.getByText('$3.99 a month. Renews until you cancel.')).toBeOnTheScreen();
  });

  test('mentions no trial to a user who is not eligible', async () => {
    await openPaywall('noTrial');
    expect(screen.queryByText(/days free|free trial/)).toBeNull();
  });

  test('allows no purchase while the prices load', async () => {
    await openPaywall('pricesLoadForever');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('loads the prices on a retry', async () => {
    const app = await openPaywall('billingUnavailable');
    app.services.billing.clearFailure();
    await pressButton('Try again');
    expect(await screen.findByText('$24.99')).toBeOnTheScreen();
  });

  test('is tracked with its trigger', async () => {
    const app = await openPaywall();
    expect(app.services.telemetry.events.slice(1)).toEqual([
      { name: 'paywall_opened', props: { trigger: 'settings' } },
    ]);
  });

  test('is not made to a subscriber whose cached status is out of date', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettings();
    app.services.billing.grantSubscription('monthly');
    await pressButton('See Pro');
    expect(await screen.findByText('You already have Pinwheel Pro')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('disables every button but Close while it runs', async () => {
    await openPaywall('purchaseRunsForever');
    await pressButton('Start free trial');
    expect(screen.getByRole('button', { disabled: false })).toHaveAccessibleName('Close');
  });

  test('buys the selected plan', async () => {
    const app = await openPaywall();
    await userEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
    await pressButton('Subscribe');
    await app.runTimers(TRANSACTION_MS);
    await pressButton('Done');
    expect(screen.getByText('Renews or ends on 13 Feb')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'You haven’t been charged.'],
    ['pending', 'Your purchase is waiting for approval'],
    ['timeout', 'The store took too long to answer'],
    ['unavailable', 'The store can’t be reached'],
  ] as const)('that ends as %s says "%s"', async (code, expectedText) => {
    const app = await openPaywall();
    app.services.billing.setFailure(code);
    await pressButton('Start free trial');
    await app.runTimers(TRANSACTION_TIMEOUT_MS);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('can be repeated after a failure', async () => {
    const app = await openPaywall('billingCancelled');
    await pressButton('Start free trial');
    await app.runTimers(TRANSACTION_MS);
    app.services.billing.clearFailure();
    await pressButton('Start free trial');
    await app.runTimers(TRANSACTION_MS);
    expect(screen.getByText('Welcome to Pinwheel Pro')).toBeOnTheScreen();
  });
});

test('a restore that finds nothing says so', async () => {
  const app = await openPaywall();
  await pressButton('Restore purchases');
  await app.runTimers(TRANSACTION_MS);
  expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
});

describe('at a limit', () => {
  async function addSecondRoutine(scenario = '') {
    const app = await renderApp({ scenario: `hormone,${scenario}` });
    await userEvent.press(screen.getByRole('tab', { name: 'Routines' }));
    await pressButton('Add routine');
    return app;
  }

  test('the Paywall names the schedule limit', async () => {
    await addSecondRoutine();
    expect(screen.getByText(/limit of one active schedule/)).toBeOnTheScreen();
  });

  test('the Paywall names the vial limit', async () => {
    await renderApp({ scenario: 'mixed' });
    await userEvent.press(screen.getByRole('tab', { name: 'Vials' }));
    await pressButton('Add vial');
    expect(screen.getByText(/limit of two vials/)).toBeOnTheScreen();
  });

  test('a purchase replaces the Paywall with the form', async () => {
    const app = await addSecondRoutine();
    await pressButton('Start free trial');
    await app.runTimers(TRANSACTION_MS);
    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
    expect(screen.queryByText('Pinwheel Pro', { includeHiddenElements: true })).toBeNull();
  });

  test('a restore continues to the form', async () => {
    const app = await addSecondRoutine();
    app.services.billing.addRestorablePurchase('yearly');
    await pressButton('Restore purchases');
    await app.runTimers(TRANSACTION_MS);
    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });

  test('a pending purchase continues to the form on the foreground after its approval', async () => {
    const app = await addSecondRoutine('billingPending');
    await pressButton('Start free trial');
    await app.runTimers(TRANSACTION_MS);
    await app.moveToBackground();
    app.services.billing.grantSubscription('yearly');
    await app.moveToForeground();
    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });

  test('a purchase that completes after the Paywall was closed opens no form', async () => {
    const app = await addSecondRoutine();
    await pressButton('Start free trial');
    await pressButton('Close');
    await app.runTimers(TRANSACTION_MS);
    expect(screen.getByRole('tab', { name: 'Routines' })).toBeSelected();
  });
});
