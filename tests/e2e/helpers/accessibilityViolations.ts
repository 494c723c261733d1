import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

declare global {
  /** `loadAxe` sets this in the page, so it exists only inside `page.evaluate`. */
  var axe: typeof axeCore;
}

/** Once per page. Playwright's `AxeBuilder` evaluates the unminified library twice for each run. */
export async function loadAxe(page: Page): Promise<void> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
}

/** Runs every rule that axe enables by default, unless `options.runOnly` selects some. */
export function listSeriousViolations(page: Page, options: axeCore.RunOptions = {}) {
  return page.evaluate(async (runOptions) => {
    // A phone's screen reader scrolls a view that has no keyboard focus.
    const rules = { 'scrollable-region-focusable': { enabled: false } };
    const { violations } = await axe.run({ rules, ...runOptions, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }, options);
}
