import type { Page } from '@playwright/test';

/** A timeout at least this long is a snackbar's or the minute tick's. */
const MIN_EXTENDED_TIMEOUT_MS = 5000;
const EXTENDED_TIMEOUT_MS = 600_000;

/** Keeps every later snackbar on screen for as long as a view is inspected. */
export function extendSnackbarTimeout(page: Page): Promise<void> {
  return page.evaluate(
    ({ minMs, extendedMs }) => {
      const setOriginalTimeout = window.setTimeout;
      Object.assign(window, {
        setTimeout: (handler: TimerHandler, timeoutMs = 0, ...parameters: unknown[]) =>
          setOriginalTimeout(handler, timeoutMs < minMs ? timeoutMs : extendedMs, ...parameters),
      });
    },
    { minMs: MIN_EXTENDED_TIMEOUT_MS, extendedMs: EXTENDED_TIMEOUT_MS },
  );
}

export async function expireSnackbar(page: Page): Promise<void> {
  await page.clock.fastForward(EXTENDED_TIMEOUT_MS);
  await page.getByRole('status').waitFor({ state: 'hidden' });
}
