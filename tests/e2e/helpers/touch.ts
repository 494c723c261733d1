import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;
/** Lifting a moving finger starts a fling, and Chromium sends no click for the tap that ends one. */
const RELEASE_DELAY_MS = 150;

type Point = { x: number; y: number };

/** Waits until `locator` has stopped moving and is not covered. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts one finger down at `start`. Each event waits for rendered frames, whatever the CPU's speed. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let position = start;

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: points });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }

  async function moveBy({ x = 0, y = 0 }: Partial<Point>) {
    for (let step = 0; step < STEP_COUNT; step++) {
      position = { x: position.x + x / STEP_COUNT, y: position.y + y / STEP_COUNT };
      await dispatchTouch('touchMove', [position]);
    }
  }

  async function releaseTouch() {
    await page.waitForTimeout(RELEASE_DELAY_MS);
    await dispatchTouch('touchEnd', []);
  }

  await dispatchTouch('touchStart', [start]);
  return { moveBy, release: releaseTouch };
}

export async function swipeLeft(page: Page, locator: Locator): Promise<void> {
  const touch = await startTouch(page, await getCenter(locator));
  await touch.moveBy({ x: -144 });
  await touch.release();
}
