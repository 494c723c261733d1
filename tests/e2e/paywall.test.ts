import { expect, test } from '@playwright/test';

import { openView } from './helpers/openView';
import { SETTINGS_VIEWS } from './views/settings';

test("a snackbar leaves the Paywall's button uncovered", async ({ page }) => {
  await openView(
    page,
    SETTINGS_VIEWS.find(({ name }) => name === 'paywall-snackbar')!,
  );

  const snackbarBox = await page.getByRole('status').boundingBox();
  const buttonBox = await page.getByRole('button', { name: 'Start free trial' }).boundingBox();

  expect(snackbarBox!.y + snackbarBox!.height).toBeLessThan(buttonBox!.y);
});
