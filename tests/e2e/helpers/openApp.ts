import { expect, type Page } from '@playwright/test';

const DEFAULT_TIME = '2027-01-14T07:20:00+01:00';

/** Opens the dev entry with the page's clock running from `time`. */
export async function openApp(
  page: Page,
  { scenario, time = DEFAULT_TIME }: { scenario?: string; time?: string } = {},
): Promise<void> {
  // Against a dev server, a hot reload would restart the app in the middle of a test.
  await page.routeWebSocket(/.*/, () => {});
  await page.clock.install({ time });
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await expect(page.getByRole('button').first()).toBeVisible();
}
