import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Badge } from '../../../components/content/Badge';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { addDays } from '../../../domain/time/localTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/themeContext';
import type { Compound } from '../../../types/compound';
import type { LocalDate } from '../../../types/fields';
import { joinSpokenDetails } from '../../../utils/format/joinDetails';
import { formatPlanAmount } from '../../../utils/format/planText';

const DOT_SIZE = 14;
const LINE_WIDTH = 2;

type PlanStepsProps = { compound: Compound; onPress(startDate: LocalDate): void };

/** The planned amounts along a line, oldest first. The dot of one that has not started is hollow. */
export function PlanSteps({ compound: { plannedAmounts, color }, onPress }: PlanStepsProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { colors } = useTheme();
  const today = useToday();
  const currentIndex = plannedAmounts.findLastIndex(({ startDate }) => startDate <= today);
  const formatDate = (date: LocalDate) => formatter.formatNearbyDate(date, today, 'dayMonth');

  function formatDates(startDate: LocalDate, nextStartDate: LocalDate | undefined): string {
    const date = formatDate(startDate);
    if (!nextStartDate) return t('plan.from', { date });
    const lastDate = addDays(nextStartDate, -1);
    return lastDate === startDate
      ? date
      : t('plan.period', { date, lastDate: formatDate(lastDate) });
  }

  return (
    <Card style={styles.card}>
      {plannedAmounts.map((plannedAmount, index) => {
        const { startDate } = plannedAmount;
        const next = plannedAmounts[index + 1];
        const amount = formatPlanAmount(plannedAmount, formatter);
        const dates = formatDates(startDate, next?.startDate);
        const badge = index === currentIndex ? t('plan.current') : null;
        const dotColor = colors[index < currentIndex ? 'outline' : color];
        return (
          <Touchable
            key={startDate}
            aria-label={joinSpokenDetails([amount, dates, badge])}
            onPress={() => onPress(startDate)}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={[styles.line, index > 0 && { backgroundColor: colors.divider }]} />
              <View
                style={[
                  styles.dot,
                  { borderColor: dotColor },
                  index <= currentIndex && { backgroundColor: dotColor },
                ]}
              />
              <View style={[styles.line, next && { backgroundColor: colors.divider }]} />
            </View>
            <View style={styles.texts}>
              <AppText
                variant="cardTitle"
                color={index < currentIndex ? 'textSecondary' : 'text'}
                isTabular
              >
                {amount}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {dates}
              </AppText>
            </View>
            {badge && <Badge label={badge} tone={color} />}
            <Icon icon={ChevronRight} color="textSecondary" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  track: { alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: SPACING.xs },
  line: { flex: 1, width: LINE_WIDTH },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill, borderWidth: LINE_WIDTH },
  texts: { flex: 1, paddingVertical: SPACING.md },
});
