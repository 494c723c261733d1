import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEASUREMENT_COLOR } from '../../constants/measurementPresets';
import { getLogDate } from '../../domain/logs/logTimeZone';
import type { MeasurementSeries } from '../../domain/measurements/measurementSeries';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { CHART_SIZES, SPACING } from '../../theme/metrics';
import type { Measurement } from '../../types/measurement';
import { createMeasurementChart } from '../../utils/charts/createCharts';
import { joinDetails } from '../../utils/format/joinDetails';
import { formatMeasurementName } from '../../utils/format/measurementText';
import { AppText } from '../content/AppText';
import { ColorDot } from '../content/ColorDot';
import { Card } from '../layout/Card';
import { ResultText } from '../measurement/ResultText';
import { ChartCanvas } from './ChartCanvas';
import { ChartHeader } from './ChartHeader';
import { useChartOptions } from './useChartOptions';

/** Leads with the latest result, or with the one that the user touches. */
export function MeasurementChartCard({ series }: { series: MeasurementSeries }) {
  const formatter = useFormatter();
  const { t, timeZone, formatCompoundName, formatNearbyDate } = formatter;
  const today = useToday();
  const compounds = useAppState((state) => state.compounds);
  const logIndex = useAppState((state) => state.logIndex);
  const { options, period, setPeriod, changeWidth } = useChartOptions(
    series.measurements,
    CHART_SIZES.measurementPlotHeight,
  );
  const chart = useMemo(
    () => createMeasurementChart(series, { compounds, logIndex }, options),
    [series, compounds, logIndex, options],
  );
  const [touchedResult, setTouchedResult] = useState<Measurement>();
  const selectedResult =
    touchedResult && chart.records.includes(touchedResult) ? touchedResult : undefined;
  const shownResult = selectedResult ?? series.latest;

  return (
    <Card style={styles.card}>
      <View>
        <ChartHeader period={period} onPeriodChange={setPeriod}>
          <ResultText measurement={shownResult} variant="title" />
        </ChartHeader>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            shownResult === series.latest && t('measurements.chart.latest'),
            formatNearbyDate(getLogDate(shownResult, timeZone), today, 'dayMonth'),
          ])}
        </AppText>
      </View>
      <ChartCanvas
        chart={chart}
        title={formatMeasurementName(series.latest, formatter)}
        color={MEASUREMENT_COLOR}
        selectedRecord={selectedResult ?? chart.records.at(-1)}
        onSelect={setTouchedResult}
        onWidthChange={changeWidth}
      />
      <View>
        {chart.bandCompounds.map((compound) => (
          <View key={compound.id} style={styles.legendLine}>
            <ColorDot color={compound.color} />
            <AppText variant="caption" color="textSecondary" style={styles.legendText}>
              {t('measurements.chart.band', { name: formatCompoundName(compound) })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.md },
  legendLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendText: { flex: 1 },
});
