import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Card } from '../../../components/layout/Card';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import { RECENT_WEEK_COUNT } from '../../../domain/history/routineProgress';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRoutineProgress } from '../../../hooks/useRoutineProgress';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import { formatRecentCounts, formatRoutineDuration } from '../../../utils/format/routineText';

/** Opens the routine's page. */
export function ProgressCard({ compound }: { compound: Compound }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const { duration, recentWeeks } = useRoutineProgress(compound.id);
  const title = duration ? formatRoutineDuration(duration, formatter) : t('today.tile.routine');
  const caption = duration
    ? t('today.tile.progress', {
        counts: formatRecentCounts(recentWeeks, formatter),
        weekCount: RECENT_WEEK_COUNT,
      })
    : t('today.tile.notStarted');

  return (
    <Card
      accessibilityLabel={`${title}, ${caption}`}
      onPress={() => navigation.navigate('Routine', { compoundId: compound.id })}
      style={styles.card}
    >
      <RoutineTile compound={compound} size="small" />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
