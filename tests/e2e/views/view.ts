import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** One screen, sheet, dialog or state, and the steps that reach it from the app's start. */
export type View = {
  /** In kebab-case; it names the screenshot. */
  name: string;
  /** Comma-separated names from dev/scenarios.ts. Without one the app is a fresh install. */
  scenario?: string;
  /** An arrow function that runs in the page before the app starts. */
  initScript?: () => void;
  /** Resolves once the view shows. `t` translates into the language of the run. */
  open?(page: Page, t: TFunction): Promise<void>;
};
