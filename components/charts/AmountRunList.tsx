import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoutineColor } from '../../constants/routineColors';
import { listAmountRuns } from '../../domain/logs/amountRuns';
import type { LogGroup } from '../../domain/logs/logGroup';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import type { TimeRange } from '../../types/slot';
import { formatAmountRun, formatAmountRunDates } from '../../utils/format/routineText';
import { AppText } from '../content/AppText';
import { ColorDot } from '../content/ColorDot';
import { Button } from '../controls/Button';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

type AmountRunListProps = { logs: LogGroup; range: TimeRange; color: RoutineColor };

/** The runs of one amount in `range`, newest first. */
export function AmountRunList({ logs, range, color }: AmountRunListProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const runs = useMemo(
    () =>
      listAmountRuns(logs, range)
        .filter(({ logCount }) => logCount > 0)
        .reverse(),
    [logs, range],
  );

  if (runs.length === 0)
    return <AppText color="textSecondary">{t('routinePage.noAmounts')}</AppText>;

  return (
    <View>
      {runs.slice(0, visibleCount).map((run) => (
        <View key={run.firstLog.id} accessible style={styles.row}>
          <ColorDot color={color} />
          <View style={styles.texts}>
            <AppText weight="semibold" style={styles.text}>
              {formatAmountRun(run, formatter)}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {formatAmountRunDates(run, today, formatter)}
            </AppText>
          </View>
        </View>
      ))}
      {runs.length > visibleCount && (
        <Button
          label={t('routinePage.showEarlier')}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
