import { expect, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { swipeLeft } from './helpers/touch';

test('a swipe on the week strip shows the next week', async ({ page }) => {
  await openApp(page, { scenario: 'hormone' });

  await swipeLeft(page, page.getByRole('radiogroup', { name: 'Days of the week' }));

  await expect(page.getByRole('radio', { name: /21 January/ })).toBeChecked();
});

test('a tap on a reminder closes an open sheet', async ({ page }) => {
  await openApp(page, { scenario: 'hormone' });
  await page.getByRole('button', { name: /^More actions/ }).tap();
  await expect(page.getByRole('button', { name: 'Restart schedule from…' })).toBeInViewport();

  await page.evaluate(() =>
    pinwheelFakes.notifications.emitResponse({
      action: 'open',
      target: { type: 'slot', scheduleId: 'testosterone-schedule', slotKey: '2027-01-14#0' },
    }),
  );

  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tap on the text of a compact card opens its menu', async ({ page }) => {
  await openApp(page, { scenario: 'mixed' });

  // The text passes the tap to the button beneath it, which Playwright would report as intercepted.
  await page.getByText('BPC-157', { exact: true }).tap({ force: true });

  await expect(page.getByRole('dialog', { name: 'BPC-157' })).toBeVisible();
});
