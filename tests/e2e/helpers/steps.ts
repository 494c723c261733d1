import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_MS } from '../../../constants/time';
import type { FakeServices } from '../../../dev/fakeServices';

declare global {
  /** The dev entry sets this in the page, so it exists only inside `page.evaluate`. */
  var pinwheelFakes: FakeServices;
}

/** Moves the page's clock first, so that this tap and the previous one are no double tap. */
async function tapSingly(target: Locator): Promise<void> {
  await target.page().clock.fastForward(DOUBLE_TAP_MS);
  await target.tap();
}

/** Taps the last button whose name contains `name`. A sheet or dialog follows its screen. */
export const tapButton = (page: Page, name: string) =>
  tapSingly(page.getByRole('button', { name }).last());

export const tapExactButton = (page: Page, name: string) =>
  tapSingly(page.getByRole('button', { name, exact: true }).last());

export const tapTab = (page: Page, name: string) => tapSingly(page.getByRole('tab', { name }));

export const waitForText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
