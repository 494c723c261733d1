import { AppText } from '../../../components/content/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { countDaysBetween, getLocalDate } from '../../../domain/time/localTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import type { SlotSelection } from '../useSlotSelection';

const ALREADY_LOGGED_KEYS = ['alreadyLoggedToday', 'alreadyLoggedYesterday'] as const;

type SlotNoticeProps = { selection: SlotSelection };

export function AlreadyLoggedBanner({ selection }: SlotNoticeProps) {
  const { t, timeZone, formatNearbyDate, formatTimeOf } = useFormatter();
  const today = useToday();
  if (!selection.conflictingLog) return null;

  const takenAtMs = Date.parse(selection.conflictingLog.takenAt);
  const date = getLocalDate(takenAtMs, timeZone);
  const key = ALREADY_LOGGED_KEYS[countDaysBetween(date, today)] ?? 'alreadyLoggedOn';
  return (
    <Banner
      title={t(`logForm.countsFor.${key}`, {
        date: formatNearbyDate(date, today),
        time: formatTimeOf(takenAtMs),
      })}
      text={selection.selectedReference ? undefined : t('logForm.countsFor.savedAsExtra')}
    />
  );
}

/** Repeats an ambiguous choice beside Save, because the keyboard covers the choices. */
export function SlotSummary({ selection: { isAmbiguous, selectedSlot } }: SlotNoticeProps) {
  const { t, formatRelativeDateTime } = useFormatter();
  const today = useToday();
  if (!isAmbiguous || !selectedSlot) return null;

  const when = formatRelativeDateTime(selectedSlot.dueAtMs, today, { isInline: true });
  return (
    <AppText variant="caption" weight="medium" color="textSecondary" align="center">
      {t('logForm.countsFor.summary', { when })}
    </AppText>
  );
}
