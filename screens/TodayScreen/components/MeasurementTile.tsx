import { useNavigation } from '@react-navigation/native';

import { Sparkline } from '../../../components/charts/Sparkline';
import { AppText } from '../../../components/content/AppText';
import { ResultText } from '../../../components/measurement/ResultText';
import type { MeasurementSeries } from '../../../domain/measurements/measurementSeries';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { formatMeasurementName, formatResult } from '../../../utils/format/measurementText';
import { SummaryTile } from './SummaryTile';

/** The latest result of `series`. Without one it offers to add the first. */
export function MeasurementTile({ series }: { series: MeasurementSeries | undefined }) {
  const formatter = useFormatter();
  const { t, formatDaysAgo } = formatter;
  const navigation = useNavigation();
  const today = useToday();

  if (!series) {
    return (
      <SummaryTile
        label={t('today.tile.measurement')}
        spokenValue={t('today.tile.add')}
        onPress={() => navigation.navigate('MeasurementForm')}
      >
        <AppText variant="cardTitle" color="primary">
          {t('today.tile.add')}
        </AppText>
      </SummaryTile>
    );
  }

  const { id: seriesId, latest, measurements } = series;
  const age = formatDaysAgo(Date.parse(latest.takenAt), today);
  return (
    <SummaryTile
      label={formatMeasurementName(latest, formatter)}
      spokenValue={`${formatResult(latest, formatter)}, ${age}`}
      onPress={() => navigation.navigate('Measurement', { seriesId })}
    >
      <ResultText measurement={latest} variant="figure" />
      {measurements.length > 1 ? (
        <Sparkline series={series} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {age}
        </AppText>
      )}
    </SummaryTile>
  );
}
