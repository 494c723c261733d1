import { expect, test as baseTest } from '@playwright/test';

import { SCREEN_PATHS } from '../helpers/screenPaths';
import { openApp } from './helpers/openApp';

/** Blocks every request except those for the app's own files, which a phone has installed. */
const test = baseTest.extend<{ blockedUrls: string[] }>({
  async blockedUrls({ page, baseURL }, runTest) {
    const blockedUrls: string[] = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        blockedUrls.push(route.request().url());
        return route.abort('internetdisconnected');
      },
    );
    await runTest(blockedUrls);
  },
});

// A new browser context costs more than opening a screen, and these tests share no state.
test.use({ reuseContext: true });

for (const { screenName, scenario, controls, expectedText } of SCREEN_PATHS) {
  test(`${screenName} opens without an outside request`, async ({ page, blockedUrls }) => {
    await openApp(page, { scenario: `${scenario},billingUnavailable` });
    for (const { role, name } of controls) await page.getByRole(role, { name }).tap();
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    expect(blockedUrls).toEqual([]);
  });
}

test('a log saves without an outside request', async ({ page, blockedUrls }) => {
  await openApp(page, { scenario: 'hormone,billingUnavailable' });
  await page.getByRole('button', { name: /^Log now/ }).tap();
  await page.getByRole('textbox', { name: 'Amount' }).fill('80');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('tab', { name: 'History' }).tap();
  await expect(page.getByRole('button', { name: /\b80 mg/ })).toBeVisible();
  expect(blockedUrls).toEqual([]);
});
