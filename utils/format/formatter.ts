import type { TFunction } from 'i18next';

import { cacheTranslations } from '../i18n/cacheTranslations';
import { createDateFormatter } from './dateFormatter';
import type { DisplayOptions } from '../i18n/displayOptions';
import { createRecordFormatter } from './recordFormatter';

/** All display formatting for one language, zone and set of preferences. */
export function createFormatter(translate: TFunction, options: DisplayOptions) {
  const t = cacheTranslations(translate);
  const dates = createDateFormatter(t, options);
  return { t, ...options, ...dates, ...createRecordFormatter(t, options, dates) };
}

export type Formatter = ReturnType<typeof createFormatter>;
