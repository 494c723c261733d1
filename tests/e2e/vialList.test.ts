import { expect, test } from '@playwright/test';

import { openApp } from './helpers/openApp';

test('scrolling continues past the first page of finished vials', async ({ page }) => {
  await openApp(page, { scenario: 'large' });
  await page.getByRole('tab', { name: 'Vials' }).tap();
  await page
    .getByRole('button', { name: /, Opened / })
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText(/Opened .* 2025/).first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [100] });
});
