import { expect, test } from '@playwright/test';

import { openApp } from './helpers/openApp';

test('a reload after accepting the disclaimer opens Today', async ({ page }) => {
  await openApp(page);
  const acceptButton = page.getByRole('button', { name: 'I understand' });
  await acceptButton.tap();
  await expect(acceptButton).toBeHidden();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('an unknown scenario is named in an error message', async ({ page }) => {
  await page.goto('/?scenario=missing');
  await expect(page.getByRole('alert')).toContainText('Unknown scenario "missing"');
});
