import { expect, test } from '@playwright/test';

import { openApp } from './helpers/openApp';
import { tapButton, tapTab } from './helpers/steps';

test('scrolling continues past the first page of finished vials', async ({ page }) => {
  await openApp(page, { scenario: 'large' });
  await tapTab(page, 'Vials');
  await tapButton(page, 'Finished vials');
  await page
    .getByRole('button', { name: /, Empty, / })
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText(/Opened .*\s2025/).first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [100] });
});
