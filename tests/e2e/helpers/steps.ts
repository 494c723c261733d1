import type { Page } from '@playwright/test';

import type { FakeServices } from '../../../dev/fakeServices';

declare global {
  /** The dev entry sets this in the page, so it exists only inside `page.evaluate`. */
  var pinwheelFakes: FakeServices;
}

/** Taps the last button whose name contains `name`. A sheet or dialog follows its screen. */
export const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last().tap();

export const tapExactButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().tap();

export const tapTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

export const waitForText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
