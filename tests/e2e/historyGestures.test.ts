import { expect, type Page, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { getCenter, startTouch, swipeLeft } from './helpers/touch';

const getEntries = (page: Page) => page.getByRole('button', { name: /, Logged, / });

async function openHistory(page: Page, scenario: string) {
  await openApp(page, { scenario });
  await page.getByRole('tab', { name: 'History' }).tap();
}

/** Opens the confirmation for the entry of Sunday 10 January. */
async function swipeEntry(page: Page) {
  await openHistory(page, 'hormone');
  const name = await getEntries(page).first().getAttribute('aria-label');
  const entry = page.getByRole('button', { name: name ?? '', exact: true }).first();
  const closedCenter = await getCenter(entry);
  await swipeLeft(page, entry);
  return { entry, closedCenter };
}

test('a swipe deletes an entry after confirmation', async ({ page }) => {
  await swipeEntry(page);

  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(
    page.getByRole('button', { name: /Testosterone cypionate, Overdue, / }),
  ).toBeVisible();
});

test('a cancelled swipe closes the row', async ({ page }) => {
  const { entry, closedCenter } = await swipeEntry(page);

  await page.getByRole('button', { name: 'Cancel' }).tap();

  await expect.poll(async () => (await getCenter(entry)).x).toBeCloseTo(closedCenter.x, 0);
});

test('scrolling continues past the first page to the oldest entry', async ({ page }) => {
  await openHistory(page, 'mixed');
  await getCenter(getEntries(page).first());

  await expect(async () => {
    const touch = await startTouch(page, { x: 200, y: 740 });
    await touch.moveBy({ y: -720 });
    await touch.release();
    await expect(page.getByRole('heading', { name: /\b8 October 2026/ })).toBeAttached({
      timeout: 100,
    });
  }).toPass({ intervals: [0] });
});
