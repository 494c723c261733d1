import type { TFunction } from 'i18next';

import { createDateFormatter } from './dateFormatter';
import type { DisplayOptions } from '../i18n/displayOptions';
import { createRecordFormatter } from './recordFormatter';

/** All display formatting for one language, zone and set of preferences. */
export function createFormatter(t: TFunction, options: DisplayOptions) {
  const dates = createDateFormatter(t, options);
  return { t, ...options, ...dates, ...createRecordFormatter(t, options, dates) };
}

export type Formatter = ReturnType<typeof createFormatter>;
