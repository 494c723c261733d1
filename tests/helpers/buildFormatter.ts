import type { DisplayOptions } from '../../utils/displayOptions';
import { createFormatter } from '../../utils/formatter';
import { createI18n } from '../../utils/i18n';

/** British English with a 24-hour clock in Berlin, unless `options` differ. */
export const buildFormatter = (options: Partial<DisplayOptions> = {}) =>
  createFormatter(createI18n().getFixedT(options.language ?? 'en'), {
    language: 'en',
    languageTag: 'en-GB',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
    timeZone: 'Europe/Berlin',
    ...options,
  });
