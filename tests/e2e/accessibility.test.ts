import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { listLayoutProblems } from './helpers/layoutProblems';
import { COLOR_SCHEMES, openView, setColorScheme, SMALL_VIEWPORT } from './helpers/openView';
import { ALL_VIEWS } from './views/allViews';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode saves a second page per run, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

test.use({ viewport: SMALL_VIEWPORT });

for (const view of ALL_VIEWS) {
  test(`${view.name} is accessible on a small phone`, async ({ page }) => {
    await openView(page, view);

    expect.soft(await listLayoutProblems(page), 'layout').toEqual([]);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await listSeriousViolations(page), `axe, ${colorScheme}`).toEqual([]);
    }
  });
}
