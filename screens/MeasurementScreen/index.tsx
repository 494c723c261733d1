import { FlashList } from '@shopify/flash-list';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MeasurementChartCard } from '../../components/charts/MeasurementChartCard';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedRow } from '../../components/rows/GroupedRow';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { selectMeasurementSeries } from '../../store/measurementSelectors';
import { findById } from '../../store/recordLists';
import { SPACING } from '../../theme/metrics';
import { formatMeasurementName } from '../../utils/format/measurementText';
import { ResultRow } from './components/ResultRow';

/** Keeping the position would scroll a new first result out of view. */
const CONTENT_POSITION = { disabled: true };

export function MeasurementScreen({ route, navigation }: RootScreenProps<'Measurement'>) {
  const formatter = useFormatter();
  const { t } = formatter;
  const insets = useSafeAreaInsets();
  const { seriesId } = route.params;
  const series = useAppState((state) => findById(selectMeasurementSeries(state), seriesId));
  const results = useMemo(() => [...(series?.measurements ?? [])].reverse(), [series]);

  if (!series) {
    return (
      <StackScreen title={t('measurements.title')}>
        <EmptyState
          icon={ChartLine}
          tone="neutral"
          title={t('measurements.missing.title')}
          message={t('measurements.missing.message')}
          action={{ label: t('ui.back'), onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={formatMeasurementName(series.latest, formatter)}
      headerTrailing={
        <IconButton
          icon={Plus}
          accessibilityLabel={t('measurements.measurements.add')}
          onPress={() => navigation.navigate('MeasurementForm', { seriesId })}
        />
      }
      isScrollable={false}
    >
      <FlashList
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === results.length - 1}>
            <ResultRow measurement={item} />
          </GroupedRow>
        )}
        maintainVisibleContentPosition={CONTENT_POSITION}
        ListHeaderComponent={
          <View style={styles.header}>
            <MeasurementChartCard series={series} />
            <SectionLabel label={t('measurements.results')} />
          </View>
        }
        contentContainerStyle={{ padding: SPACING.lg, paddingBottom: SPACING.lg + insets.bottom }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
