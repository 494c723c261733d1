import { expect, type Page, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { getCenter, startTouch } from './helpers/touch';

const getHandle = (page: Page, siteId: string) => page.getByTestId(`drag-handle-${siteId}`);

async function getHandleY(page: Page, siteId: string): Promise<number> {
  return (await getHandle(page, siteId).boundingBox())?.y ?? NaN;
}

const isLeftThighAbove = async (page: Page) =>
  (await getHandleY(page, 'thigh-L')) < (await getHandleY(page, 'thigh-R'));

async function openSites(page: Page, scenario: string) {
  await openApp(page, { scenario });
  await page.getByRole('tab', { name: 'Sites' }).tap();
}

/** Repeats a touch that came before the list had measured its rows and could start a drag. */
async function dragFirstSiteDown(page: Page) {
  await expect(async () => {
    const touch = await startTouch(page, await getCenter(getHandle(page, 'thigh-L')));
    try {
      await touch.moveBy({ y: 66 });
      await expect.poll(() => isLeftThighAbove(page), { timeout: 5000 }).toBe(false);
    } finally {
      await touch.release();
    }
  }).toPass();
}

test('dragging a site by its handle reorders the rotation', async ({ page }) => {
  await openSites(page, 'hormone');

  await dragFirstSiteDown(page);

  await expect(page.getByText('2. Left thigh')).toBeVisible();
});

test('a failed write puts a dragged site back', async ({ page }) => {
  await openSites(page, 'hormone,writesFail');

  await dragFirstSiteDown(page);

  await expect.poll(() => isLeftThighAbove(page)).toBe(true);
});

test('a tap beside a site on the diagram offers its actions', async ({ page }) => {
  await openSites(page, 'hormone');

  await page.getByRole('img', { name: /front of the body/ }).tap({ position: { x: 70, y: 305 } });

  await expect(page.getByRole('dialog', { name: 'Left thigh' })).toBeVisible();
});
