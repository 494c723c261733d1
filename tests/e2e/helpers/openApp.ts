import type { Page } from '@playwright/test';

const DEFAULT_TIME = '2027-01-14T07:20:00+01:00';

/** Opens the dev entry with the page's clock running from `time`. */
export async function openApp(
  page: Page,
  { scenario, time = DEFAULT_TIME }: { scenario?: string; time?: string } = {},
): Promise<void> {
  await page.clock.install({ time });
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await page.waitForFunction(() => 'pinwheelFakes' in globalThis);
}
