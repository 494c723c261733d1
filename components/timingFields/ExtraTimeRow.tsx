import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';

import { TimeRow } from '../rows/TimeRow';
import type { TimingDraftState } from './useTimingDraft';

/** The times of a day after its first, with the value that each one's picker starts at. */
export const EXTRA_TIMES = [
  { labelKey: 'secondReminder', defaultTime: '20:00' },
  { labelKey: 'thirdReminder', defaultTime: '14:00' },
  { labelKey: 'fourthReminder', defaultTime: '17:00' },
] as const;

type ExtraTimeRowProps = (typeof EXTRA_TIMES)[number] & { state: TimingDraftState; index: number };

export function ExtraTimeRow({ state, index, labelKey, defaultTime }: ExtraTimeRowProps) {
  const { t } = useTranslation();
  const times = state.draft.extraReminderTimes;
  const replaceTime = (...replacement: string[]) =>
    state.updateDraft({
      extraReminderTimes: [...times.slice(0, index), ...replacement, ...times.slice(index + 1)],
    });
  return (
    <TimeRow
      label={t(`routines.timing.${labelKey}`)}
      icon={BellPlus}
      value={times[index] ?? null}
      defaultValue={defaultTime}
      onChange={(time) => replaceTime(time)}
      onClear={() => replaceTime()}
      error={index === times.length - 1 ? state.getError('extraTimes') : null}
    />
  );
}
