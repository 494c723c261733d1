import type { Page } from '@playwright/test';

import { tapButton, tapExactButton, tapTab, waitForText } from '../helpers/steps';
import { chooseRoutineAction } from './routines';
import type { View } from './view';

/** Holds back every write until the returned function runs, so a form can open on a deleted record. */
async function suspendWrites(page: Page): Promise<() => Promise<void>> {
  const suspension = await page.evaluateHandle(() => {
    const { storage } = pinwheelFakes;
    const { writeValue } = storage;
    const controls = { resume() {} };
    const resumed = new Promise<void>((resolve) => (controls.resume = resolve));
    storage.writeValue = (key, value) => resumed.then(() => writeValue(key, value));
    return controls;
  });
  return () => suspension.evaluate((controls) => controls.resume());
}

const confirmDialog = (page: Page) =>
  page.getByRole('alertdialog').getByRole('button').first().tap();

export const MISSING_DATA_VIEWS: View[] = [
  {
    name: 'load-failure',
    initScript: () => {
      Object.defineProperty(window, 'localStorage', { value: null });
    },
    open: (page, t) => waitForText(page, t('ui.loadFailure.title')),
  },
  {
    name: 'missing-record',
    scenario: 'hormone',
    async open(page, t) {
      const resumeWrites = await suspendWrites(page);
      await chooseRoutineAction(page, t, t('routines.sheet.deleteRoutine'));
      await confirmDialog(page);
      await tapButton(page, `${t('routinePage.schedule')},`);
      await resumeWrites();
      await waitForText(page, t('routines.missing.title'));
    },
  },
  {
    name: 'log-form-no-compounds',
    scenario: 'hormone',
    async open(page, t) {
      const resumeWrites = await suspendWrites(page);
      await chooseRoutineAction(page, t, t('routines.sheet.deleteRoutine'));
      await confirmDialog(page);
      await tapExactButton(page, t('ui.back'));
      await tapTab(page, t('ui.tabs.today'));
      await tapExactButton(page, t('today.addEntry'));
      await resumeWrites();
      await waitForText(page, t('logForm.noCompounds.title'));
    },
  },
];
