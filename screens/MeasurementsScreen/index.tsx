import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { RowGroup } from '../../components/rows/RowGroup';
import { MEASUREMENT_COLOR } from '../../constants/measurementPresets';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectMeasurementSeries } from '../../store/measurementSelectors';
import { SeriesRow } from './components/SeriesRow';

export function MeasurementsScreen({ navigation }: RootScreenProps<'Measurements'>) {
  const { t } = useTranslation();
  const seriesList = useAppState(selectMeasurementSeries);
  const addLabel = t('measurements.measurements.add');
  const openForm = () => navigation.navigate('MeasurementForm');

  if (seriesList.length === 0) {
    return (
      <StackScreen title={t('measurements.title')}>
        <EmptyState
          icon={ChartLine}
          tone={MEASUREMENT_COLOR}
          title={t('measurements.empty.title')}
          message={t('measurements.empty.message')}
          action={{ label: addLabel, icon: Plus, onPress: openForm }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('measurements.title')}
      headerTrailing={<IconButton icon={Plus} accessibilityLabel={addLabel} onPress={openForm} />}
    >
      <RowGroup>
        {seriesList.map((series) => (
          <SeriesRow key={series.id} series={series} />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
