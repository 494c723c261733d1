import { StyleSheet, View } from 'react-native';

import type { SchedulePreview } from '../../domain/schedules/schedulePreview';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { PreviewTiles } from './PreviewTiles';

type TimingPreviewProps = {
  /** Null while the timing is incomplete or refused. */
  preview: SchedulePreview | null;
  isPaused: boolean;
};

export function TimingPreview({ preview, isPaused }: TimingPreviewProps) {
  const { t, formatRelativeDate } = useFormatter();
  const today = useToday();
  const slots = isPaused ? [] : (preview?.slots ?? []);

  function getMessage(): string | null {
    if (isPaused) return t('routines.timing.previewPaused');
    if (!preview) return t('routines.timing.previewIncomplete');
    if (preview.coveredDate) {
      const date = formatRelativeDate(preview.coveredDate, today, { isInline: true });
      return t('routines.timing.previewCovered', { date });
    }
    if (preview.movedDate) {
      const date = formatRelativeDate(preview.movedDate, today, { isInline: true });
      return t('routines.timing.previewMoved', { date });
    }
    if (slots[0]?.status === 'overdue') return t('routines.timing.previewOverdue');
    return slots.length === 0 ? t('routines.timing.previewEmpty') : null;
  }

  const message = getMessage();
  return (
    <View style={styles.preview}>
      {slots.length > 0 && <PreviewTiles slots={slots} />}
      {message ? (
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
