import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CHART_PERIODS, type ChartPeriod } from '../../domain/charts/chartPeriod';
import { SPACING } from '../../theme/metrics';
import { SegmentedControl } from '../controls/SegmentedControl';

const MIN_READOUT_WIDTH = 104;

type ChartHeaderProps = {
  period: ChartPeriod;
  onPeriodChange(period: ChartPeriod): void;
  /** The title, or the selected value. */
  children: ReactNode;
};

export function ChartHeader({ period, onPeriodChange, children }: ChartHeaderProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={[styles.readout, { flexBasis: MIN_READOUT_WIDTH * fontScale }]}>{children}</View>
      <SegmentedControl
        isCompact
        accessibilityLabel={t('measurements.chart.periodLabel')}
        options={CHART_PERIODS.map((value) => ({
          value,
          label: t(`measurements.chart.period.${value}`),
          accessibilityLabel: t(`measurements.chart.spokenPeriod.${value}`),
        }))}
        value={period}
        onChange={onPeriodChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  readout: { flexGrow: 1, flexShrink: 1 },
});
