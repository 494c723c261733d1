import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLogGroup } from '../../domain/logs/logIndex';
import { useAppState } from '../../hooks/useAppStore';
import { CHART_SIZES, SPACING } from '../../theme/metrics';
import type { Compound } from '../../types/compound';
import { AppText } from '../content/AppText';
import { Card } from '../layout/Card';
import { AmountRunList } from './AmountRunList';
import { ChartHeader } from './ChartHeader';
import { useChartOptions } from './useChartOptions';

/** The logged amounts of a peptide, as runs of identical text. */
export function AmountRunsCard({ compound }: { compound: Compound }) {
  const { t } = useTranslation();
  const logs = useAppState(({ logIndex }) => getLogGroup(logIndex.byCompoundId, compound.id));
  const { options, period, setPeriod } = useChartOptions(logs, CHART_SIZES.amountPlotHeight);
  return (
    <Card style={styles.card}>
      <ChartHeader period={period} onPeriodChange={setPeriod}>
        <AppText role="heading" variant="cardTitle">
          {t('routinePage.amounts')}
        </AppText>
      </ChartHeader>
      <AmountRunList logs={logs} range={options.range} color={compound.color} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingVertical: SPACING.md } });
