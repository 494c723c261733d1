import { expect, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { tapButton } from './helpers/steps';

test('a new user sets up a routine, logs an injection and finds it after a reload', async ({
  page,
}) => {
  const countPendingReminders = () =>
    page.evaluate(() => {
      const requests = pinwheelFakes.notifications.getPendingRequests();
      return requests.filter(({ id }) => id.startsWith('reminder/')).length;
    });

  await test.step('set up testosterone cypionate every 3.5 days at 08:00', async () => {
    await openApp(page);
    await tapButton(page, 'I understand');
    await page.getByRole('radio', { name: 'Hormone' }).tap();
    await tapButton(page, 'Continue');
    await page.getByRole('radio', { name: 'Testosterone cypionate' }).tap();
    await tapButton(page, 'Continue');
    await page.getByRole('radio', { name: 'Every 3.5 days' }).tap();
    await tapButton(page, 'Start my routine');
    await expect(page.getByText('Today, 08:00', { exact: true })).toBeVisible();
  });

  await test.step('log 100 mg in two taps and the amount', async () => {
    await tapButton(page, 'Log now');
    await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
    await page.keyboard.type('100');
    await expect(page.getByText('0.50 ml')).toBeVisible();
    await tapButton(page, 'Save');
    await expect(page.getByText('Injection logged')).toBeVisible();
  });

  await test.step('find the next site, the reminders and the entry after a reload', async () => {
    await page.reload();
    await expect(page.getByText('Right thigh', { exact: true })).toBeVisible();
    await expect.poll(countPendingReminders).toBe(30);
    await page.getByRole('tab', { name: 'History' }).tap();
    await expect(
      page.getByRole('button', { name: '100 mg, 0.50 ml at 200 mg/ml, Left thigh' }),
    ).toBeVisible();
  });
});
