import { expect, type Page } from '@playwright/test';

const DEFAULT_TIME = '2027-01-14T07:20:00+01:00';

/** Dates each tap a second after the last, because a test taps as fast as a double tap. */
function separateTaps(): void {
  let timeMs = 0;
  const redateTap = (event: Event) => {
    timeMs += 1000;
    Object.defineProperty(event, 'timeStamp', { value: timeMs });
  };
  addEventListener('click', redateTap, { capture: true });
}

/** Opens the dev entry with the page's clock running from `time`. */
export async function openApp(
  page: Page,
  { scenario, time = DEFAULT_TIME }: { scenario?: string; time?: string } = {},
): Promise<void> {
  // Against a dev server, a hot reload would restart the app in the middle of a test.
  await page.routeWebSocket(/.*/, () => {});
  await page.clock.install({ time });
  await page.addInitScript(separateTaps);
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await expect(page.getByRole('button').first()).toBeVisible();
}
