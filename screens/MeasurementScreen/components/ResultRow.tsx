import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { rowStyles } from '../../../components/rows/rowStyles';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTimingLines } from '../../../hooks/useTimingLines';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import type { Measurement } from '../../../types/measurement';
import { joinSpokenDetails } from '../../../utils/format/joinDetails';
import { formatResult } from '../../../utils/format/measurementText';

export function ResultRow({ measurement }: { measurement: Measurement }) {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const timingLines = useTimingLines(measurement);
  const result = formatResult(measurement, formatter);
  const time = formatter.formatRecordTime(measurement, useToday(), { style: 'dayMonth' });

  return (
    <Touchable
      aria-label={joinSpokenDetails([result, time, ...timingLines])}
      onPress={() => navigation.navigate('MeasurementForm', { measurementId: measurement.id })}
      style={rowStyles.row}
    >
      <View style={rowStyles.content}>
        <View style={styles.titleLine}>
          <AppText variant="cardTitle" isTabular style={styles.text}>
            {result}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular style={styles.text}>
            {time}
          </AppText>
        </View>
        {timingLines.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {timingLines.join('\n')}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
