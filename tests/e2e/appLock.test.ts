import { expect, type Page, test } from '@playwright/test';

import { openApp } from './helpers/openApp';

async function lockOverLogForm(page: Page): Promise<void> {
  await openApp(page, { scenario: 'hormone,locked' });
  await page.getByRole('button', { name: /^Log now/ }).tap();
  await page.getByRole('textbox', { name: 'Amount' }).fill('80');
  await page.evaluate(() => pinwheelFakes.lifecycle.emitState('background'));
  await expect(page.getByText('Pinwheel is locked')).toBeVisible();
}

test('a keyboard cannot change the form behind the lock', async ({ page }) => {
  await lockOverLogForm(page);
  await page.keyboard.type('5');
  await page.evaluate(() => pinwheelFakes.lifecycle.emitState('active'));
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('80');
});
