import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getLogGroup } from '../../domain/logs/logIndex';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { CHART_SIZES, SPACING } from '../../theme/metrics';
import type { Compound } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import { createAmountChart } from '../../utils/charts/createCharts';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { AmountRunList } from './AmountRunList';
import { ChartCanvas } from './ChartCanvas';
import { ChartHeader } from './ChartHeader';
import { useChartOptions } from './useChartOptions';

/** The logged amounts of a hormone. A peptide's are text, which `AmountRunsCard` lists. */
export function AmountChartCard({ compound }: { compound: Compound }) {
  const { t, formatAmount, formatRecordTime } = useFormatter();
  const today = useToday();
  const logs = useAppState(({ logIndex }) => getLogGroup(logIndex.byCompoundId, compound.id));
  const { options, period, setPeriod, changeWidth } = useChartOptions(
    logs,
    CHART_SIZES.amountPlotHeight,
  );
  const chart = useMemo(() => createAmountChart(logs, options), [logs, options]);
  const [touchedLog, setTouchedLog] = useState<InjectionLog>();
  const selectedLog = touchedLog && chart.records.includes(touchedLog) ? touchedLog : undefined;
  const [isListVisible, setIsListVisible] = useState(false);
  const title = t('measurements.chart.amounts');

  return (
    <Card style={styles.card}>
      <ChartHeader period={period} onPeriodChange={setPeriod}>
        <AppText role="heading" variant="cardTitle">
          {selectedLog ? formatAmount(selectedLog) : title}
        </AppText>
        {selectedLog && (
          <AppText variant="caption" color="textSecondary">
            {formatRecordTime(selectedLog, today, { style: 'dayMonth' })}
          </AppText>
        )}
      </ChartHeader>
      <ChartCanvas
        chart={chart}
        title={title}
        color={compound.color}
        selectedRecord={selectedLog}
        onSelect={setTouchedLog}
        onWidthChange={changeWidth}
      />
      {isListVisible && <AmountRunList logs={logs} range={options.range} color={compound.color} />}
      <Button
        label={t(isListVisible ? 'routinePage.hideList' : 'routinePage.showList')}
        variant="text"
        isCompact
        onPress={() => setIsListVisible(!isListVisible)}
        style={styles.listButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: 0 },
  listButton: { marginTop: -SPACING.sm },
});
