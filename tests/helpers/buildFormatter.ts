import type { DisplayOptions } from '../../utils/i18n/displayOptions';
import { createFormatter } from '../../utils/format/formatter';
import { createI18n } from '../../utils/i18n/i18n';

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
