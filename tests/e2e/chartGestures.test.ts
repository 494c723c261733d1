import { expect, type Page, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { getCenter, startTouch } from './helpers/touch';

async function openChart(page: Page) {
  await openApp(page, { scenario: 'measurements' });
  await page.getByRole('tab', { name: 'History' }).tap();
  await page.getByRole('button', { name: 'Measurements' }).tap();
  await page.getByRole('button', { name: /^Total testosterone, 712 ng\/dl, 7 Jan$/ }).tap();
  return page.getByRole('img', { name: /^Total testosterone/ });
}

test('a tap shows the nearest result', async ({ page }) => {
  const chart = await openChart(page);

  await chart.tap();

  await expect(page.getByText('10 Sept 2026', { exact: true })).toBeVisible();
});

test('a sideways drag moves through the results', async ({ page }) => {
  const touch = await startTouch(page, await getCenter(await openChart(page)));

  await touch.moveBy({ x: -130 });
  await touch.release();

  await expect(page.getByText('14 May 2026', { exact: true })).toBeVisible();
});
