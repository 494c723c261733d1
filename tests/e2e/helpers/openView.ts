import type { Page, ViewportSize } from '@playwright/test';

import { createI18n } from '../../../utils/i18n/i18n';
import type { View } from '../views/view';
import { openApp } from './openApp';
import { extendSnackbarTimeout } from './snackbar';

export const STANDARD_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Opens `view` in the language of the browser's locale. */
export async function openView(page: Page, view: View): Promise<void> {
  if (view.initScript) await page.addInitScript(view.initScript);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { scenario: view.scenario });
  await extendSnackbarTimeout(page);
  const languageTag = await page.evaluate(() => navigator.language);
  await view.open?.(page, createI18n().getFixedT(languageTag));
  await waitForStableLayout(page);
}

export async function setViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await waitForStableLayout(page);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStableLayout(page);
}

/** Counts frames, not time, so that it holds on a slow machine. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 6;
    await document.fonts.ready;
    let previousMarkup = '';
    let unchangedFrameCount = 0;
    while (unchangedFrameCount < STABLE_FRAME_COUNT) {
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      unchangedFrameCount = markup === previousMarkup ? unchangedFrameCount + 1 : 0;
      previousMarkup = markup;
    }
  });
}
