import { expect, test } from '@playwright/test';

import { listSeriousViolations, loadAxe } from './helpers/accessibilityViolations';
import { listLayoutProblems } from './helpers/layoutProblems';
import { openView, setColorScheme, SMALL_VIEWPORT } from './helpers/openView';
import { ALL_VIEWS } from './views/allViews';

/** A theme changes only colours, and these are the rules of axe that read them. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

// A new browser context costs about as much as a view's checks, and views share no state.
test.use({ viewport: SMALL_VIEWPORT, colorScheme: 'light', reuseContext: true });

for (const view of ALL_VIEWS) {
  test(`${view.name} is accessible on a small phone`, async ({ page }) => {
    await openView(page, view);
    await loadAxe(page);

    expect.soft(await listLayoutProblems(page), 'layout').toEqual([]);
    expect.soft(await listSeriousViolations(page), 'axe, light').toEqual([]);
    await setColorScheme(page, 'dark');
    expect
      .soft(await listSeriousViolations(page, { runOnly: COLOR_RULES }), 'axe, dark')
      .toEqual([]);
  });
}
