import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import type { DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import { formatScheduleNote } from '../../../utils/format/scheduleNoteText';

/** The injection's time at home and its week of a cycle. Most routines have neither. */
export function ScheduleNote({ item }: { item: DueItem }) {
  const text = formatScheduleNote(item, useToday(), useFormatter());
  if (!text) return null;
  return (
    <AppText variant="caption" weight="medium" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.xs },
});
