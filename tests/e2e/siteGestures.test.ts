import { expect, type Page, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { getCenter, startTouch } from './helpers/touch';

const getHandle = (page: Page, siteId: string) => page.getByTestId(`drag-handle-${siteId}`);

async function getHandleY(page: Page, siteId: string): Promise<number> {
  return (await getHandle(page, siteId).boundingBox())?.y ?? NaN;
}

const isLeftThighAbove = async (page: Page, siteId: string) =>
  (await getHandleY(page, 'thigh-L')) < (await getHandleY(page, siteId));

async function openSites(page: Page, scenario: string) {
  await openApp(page, { scenario });
  await page.getByRole('tab', { name: 'Sites' }).tap();
}

/** Drags the first site by `distance` and holds it there until it has passed `siteId`. */
async function dragFirstSitePast(page: Page, siteId: string, distance: number) {
  // A touch that comes before the list has measured its rows starts no drag, so it is repeated.
  await expect(async () => {
    const touch = await startTouch(page, await getCenter(getHandle(page, 'thigh-L')));
    try {
      await touch.moveBy({ y: distance });
      await expect.poll(() => isLeftThighAbove(page, siteId)).toBe(false);
    } finally {
      await touch.release();
    }
  }).toPass();
}

test('dragging a site by its handle reorders the rotation', async ({ page }) => {
  await openSites(page, 'hormone');

  await dragFirstSitePast(page, 'thigh-R', 80);

  await expect(page.getByRole('button', { name: 'Left thigh, number 2' })).toBeVisible();
});

test('a dropped site can be dragged back up', async ({ page }) => {
  await openSites(page, 'hormone');
  await dragFirstSitePast(page, 'thigh-R', 80);
  await page.getByRole('button', { name: 'Left thigh, number 2' }).waitFor();

  const touch = await startTouch(page, await getCenter(getHandle(page, 'thigh-L')));
  await touch.moveBy({ y: -80 });
  await touch.release();

  await expect(page.getByRole('button', { name: 'Left thigh, number 1' })).toBeVisible();
});

test('holding a site at the edge scrolls to positions out of view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSites(page, 'hormone');

  await dragFirstSitePast(page, 'hip-R', 96);

  await expect(page.getByRole('button', { name: 'Left thigh, number 4' })).toBeVisible();
});

test('a failed write puts a dragged site back', async ({ page }) => {
  await openSites(page, 'hormone,writesFail');

  await dragFirstSitePast(page, 'thigh-R', 80);

  await expect.poll(() => isLeftThighAbove(page, 'thigh-R')).toBe(true);
});

test('a tap beside a site on the diagram offers its actions', async ({ page }) => {
  await openSites(page, 'hormone');

  await page.getByRole('img', { name: /front of the body/ }).tap({ position: { x: 70, y: 305 } });

  await expect(page.getByRole('dialog', { name: 'Left thigh' })).toBeVisible();
});
