import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';

import type { SchedulePreview } from '../../domain/schedules/schedulePreview';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import type { LocalDate } from '../../types/fields';
import { formatZoneName } from '../../utils/format/logZoneText';
import { AppText } from '../content/AppText';
import { PreviewTiles } from './PreviewTiles';

type DatedMessageKey = `preview${'Counted' | 'CountPassed' | 'Covered' | 'Moved'}`;

type TimingPreviewProps = {
  /** Null while the timing is incomplete or refused. */
  preview: SchedulePreview | null;
  isPaused: boolean;
};

export function TimingPreview({ preview, isPaused }: TimingPreviewProps) {
  const formatter = useFormatter();
  const { t, formatRelativeDate } = formatter;
  const today = useToday();
  const slots = isPaused ? [] : (preview?.slots ?? []);

  const describeDate = (key: DatedMessageKey, date: LocalDate) =>
    t(`routines.timing.${key}`, { date: formatRelativeDate(date, today, { isInline: true }) });

  function getMessage(): string | null {
    if (isPaused) return t('routines.timing.previewPaused');
    if (!preview) return t('routines.timing.previewIncomplete');
    if (preview.passedDate) return describeDate('previewCountPassed', preview.passedDate);
    if (preview.coveredDate) return describeDate('previewCovered', preview.coveredDate);
    if (preview.movedDate) return describeDate('previewMoved', preview.movedDate);
    if (slots[0]?.status === 'overdue') return t('routines.timing.previewOverdue');
    return slots.length === 0 ? t('routines.timing.previewEmpty') : null;
  }

  const { startLogDate, homeTimeZone } = (isPaused ? null : preview) ?? {};
  const notes = compact([
    homeTimeZone && t('homeTime.formNote', { zone: formatZoneName(homeTimeZone, formatter) }),
    startLogDate && describeDate('previewCounted', startLogDate),
    getMessage(),
  ]);
  return (
    <View style={styles.preview}>
      {slots.length > 0 && <PreviewTiles slots={slots} />}
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
