import { Info } from 'luxon';

import type { Clock } from '../../services/clock';
import type { DeviceLocale } from '../../services/locale';
import type { FakeLifecycle } from '../fakeLifecycle';

export const browserClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function getBrowserLocale(): DeviceLocale {
  // Chromium under the POSIX locale reports "en-US@posix", which Intl rejects.
  const removeModifier = (tag: string) => tag.replace(/@.*/, '');
  const locale = removeModifier(navigator.language);
  return {
    languageTags: navigator.languages.map(removeModifier),
    decimalSeparator: (0.5).toLocaleString(locale).includes(',') ? ',' : '.',
    uses24HourClock: !Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: Info.getStartOfWeek({ locale }),
  };
}

export function forwardLifecycleEvents(lifecycle: FakeLifecycle): void {
  document.addEventListener('visibilitychange', () =>
    lifecycle.emitState(document.hidden ? 'background' : 'active'),
  );
  window.addEventListener('error', (event) => lifecycle.emitUncaughtError(event.error));
}
