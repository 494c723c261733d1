import { expect, type Page, test } from '@playwright/test';

import { listLayoutProblems } from './helpers/layoutProblems';
import {
  COLOR_SCHEMES,
  openView,
  setColorScheme,
  setViewport,
  SMALL_VIEWPORT,
  STANDARD_VIEWPORT,
} from './helpers/openView';
import { ALL_VIEWS } from './views/allViews';

/** History scrolls through months of entries. */
const MAX_FULL_HEIGHT = 2000;

/** The greatest height that a scroll view of the current screen, sheet or dialog has out of view. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const dialog = document.querySelector('[role="dialog"], [role="alertdialog"]');
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => !dialog || element.contains(dialog) || dialog.contains(element))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

for (const view of ALL_VIEWS) {
  test(view.name, async ({ page }, { project }) => {
    const captureScreenshot = (variant: string) =>
      page.screenshot({ path: `screenshots/${project.name}/${view.name}.${variant}.png` });

    await openView(page, view);

    for (const viewport of [STANDARD_VIEWPORT, SMALL_VIEWPORT]) {
      await setViewport(page, viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await captureScreenshot(`${viewport.width}-${colorScheme}`);
      }
      expect.soft(await listLayoutProblems(page), `layout at ${viewport.width}`).toEqual([]);
    }

    const hiddenHeight = await measureHiddenHeight(page);
    if (hiddenHeight === 0) return;
    const height = Math.min(SMALL_VIEWPORT.height + hiddenHeight, MAX_FULL_HEIGHT);
    await setViewport(page, { ...SMALL_VIEWPORT, height });
    await setColorScheme(page, 'light');
    await captureScreenshot(`${SMALL_VIEWPORT.width}-full`);
  });
}
