import { expect, type Page, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { getCenter, startTouch, swipeLeft } from './helpers/touch';

const getEntries = (page: Page) => page.getByRole('button', { name: /, Logged, / });

async function openHistory(page: Page, scenario: string) {
  await openApp(page, { scenario });
  await page.getByRole('tab', { name: 'History' }).tap();
}

/** Opens the confirmation for the latest entry, whose slot is overdue without it. */
async function swipeEntry(page: Page) {
  await openHistory(page, 'hormone');
  const entry = getEntries(page).first();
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

test('a short swipe closes the row without a question', async ({ page }) => {
  await openHistory(page, 'hormone');
  const entry = getEntries(page).first();
  const closedCenter = await getCenter(entry);
  const touch = await startTouch(page, closedCenter);
  await touch.moveBy({ x: -48 });

  await touch.release();

  await expect.poll(async () => (await getCenter(entry)).x).toBeCloseTo(closedCenter.x, 0);
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('a vertical drag on an entry scrolls the list', async ({ page }) => {
  await openHistory(page, 'hormone');
  const entry = getEntries(page).nth(2);
  const startCenter = await getCenter(entry);
  const touch = await startTouch(page, startCenter);

  await touch.moveBy({ y: -120 });
  await touch.release();

  expect((await getCenter(entry)).y).toBeLessThan(startCenter.y - 60);
});

test('scrolling continues past the first page to the oldest entry', async ({ page }) => {
  await openHistory(page, 'mixed');
  await getEntries(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('heading', { name: /\b8 October 2026/ })).toBeAttached({
      timeout: 100,
    });
  }).toPass({ intervals: [100] });
});

test('taps while the first rows are still arriving leave the list intact', async ({ page }) => {
  await openApp(page, { scenario: 'mixed' });
  const calendarTaps = page.evaluate(async () => {
    for (let tapCount = 0; tapCount < 20;) {
      await scheduler.postTask(() => {});
      const button = document.querySelector<HTMLElement>('[aria-label=Calendar]');
      button?.click();
      if (button || document.body.innerText.includes('went wrong')) tapCount++;
    }
  });

  await page.getByRole('tab', { name: 'History' }).tap();
  await calendarTaps;

  await expect(getEntries(page).first()).toBeVisible();
});
