import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Sparkline } from '../../../components/charts/Sparkline';
import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { ObservationTile } from '../../../components/measurement/ObservationTile';
import { getLogDate } from '../../../domain/logs/logTimeZone';
import type { MeasurementSeries } from '../../../domain/measurements/measurementSeries';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import { joinDetails, joinSpokenDetails } from '../../../utils/format/joinDetails';
import { formatMeasurementName, formatResult } from '../../../utils/format/measurementText';

const SPARKLINE_WIDTH = 64;
/** In a narrower window, at the default text size, the sparkline would break long names. */
const MIN_WINDOW_WIDTH_FOR_SPARKLINE = 360;

export function SeriesRow({ series }: { series: MeasurementSeries }) {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const { latest } = series;
  const name = formatMeasurementName(latest, formatter);
  const details = [
    formatResult(latest, formatter),
    formatter.formatRelativeDate(getLogDate(latest, formatter.timeZone), today, {
      style: 'dayMonth',
    }),
  ];
  const hasSparkline =
    series.measurements.length > 1 && width / fontScale >= MIN_WINDOW_WIDTH_FOR_SPARKLINE;

  return (
    <Touchable
      aria-label={joinSpokenDetails([name, ...details])}
      onPress={() => navigation.navigate('Measurement', { seriesId: series.id })}
      style={styles.row}
    >
      <ObservationTile observation={latest} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(details)}
        </AppText>
      </View>
      {hasSparkline && <Sparkline series={series} style={styles.sparkline} />}
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  sparkline: { width: SPARKLINE_WIDTH },
});
