import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { SPACING } from '../../../theme/metrics';
import { type StatisticsSource, useRoutineStatistics } from '../useRoutineStatistics';

export function RoutineStatistics(source: StatisticsSource) {
  const statistics = useRoutineStatistics(source);
  return (
    <Card style={styles.card}>
      {statistics.map(({ value, caption, isOverdue }) => (
        <View key={caption} accessible style={styles.statistic}>
          <AppText variant="figure" color={isOverdue ? 'danger' : 'text'}>
            {value}
          </AppText>
          <AppText variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
            {caption}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  statistic: { flexGrow: 1, flexShrink: 1 },
});
