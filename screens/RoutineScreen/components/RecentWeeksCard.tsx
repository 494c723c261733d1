import compact from 'lodash/compact';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayStatusMark } from '../../../components/calendar/DayStatusMark';
import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import type { RoutineColor } from '../../../constants/routineColors';
import { RECENT_WEEK_COUNT, type RecentWeeks } from '../../../domain/history/routineProgress';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ColorToken } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/themeContext';
import { COLUMN_MAX_FONT_SCALE } from '../../../theme/typography';
import type { SlotStatus } from '../../../types/slot';
import { formatRecentCounts } from '../../../utils/format/routineText';

const CELL_HEIGHT = 20;

type RecentWeeksCardProps = { weeks: RecentWeeks; color: RoutineColor };

function getFill(status: SlotStatus | null, color: RoutineColor): ColorToken {
  if (status === 'logged') return color;
  return status === 'missed' || status === 'overdue' ? 'dangerTint' : 'panel';
}

/** A column for each week and a row for each weekday in use. A filled cell is a logged day. */
export const RecentWeeksCard = memo(function RecentWeeksCard({
  weeks,
  color,
}: RecentWeeksCardProps) {
  const formatter = useFormatter();
  const { t, formatWeekday } = formatter;
  const { colors } = useTheme();
  const legend = compact([
    weeks.missedCount > 0 && ({ status: 'missed', count: weeks.missedCount } as const),
    weeks.skippedCount > 0 && ({ status: 'skipped', count: weeks.skippedCount } as const),
  ]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {t('routinePage.recentWeeks', { weekCount: RECENT_WEEK_COUNT })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRecentCounts(weeks, formatter)}
        </AppText>
      </View>
      <View aria-hidden style={styles.grid}>
        <View style={styles.column}>
          {weeks.rows.map(({ weekday }) => (
            <View key={weekday} style={styles.weekday}>
              <AppText
                variant="badge"
                color="textSecondary"
                maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
              >
                {formatWeekday(weekday, 'short')}
              </AppText>
            </View>
          ))}
        </View>
        <View style={[styles.column, styles.fill]}>
          {weeks.rows.map(({ weekday, statuses }) => (
            <View key={weekday} style={styles.row}>
              {statuses.map((status, weekIndex) => (
                <View
                  key={weekIndex}
                  style={[styles.cell, { backgroundColor: colors[getFill(status, color)] }]}
                >
                  {status && status !== 'logged' && <DayStatusMark status={status} />}
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
      {legend.length > 0 && (
        <View style={styles.legend}>
          {legend.map(({ status, count }) => (
            <View key={status} style={styles.row}>
              <DayStatusMark status={status} />
              <AppText variant="caption" color="textSecondary">
                {t(`routinePage.${status}`, { count })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  grid: { flexDirection: 'row', gap: SPACING.sm },
  column: { gap: SPACING.xs },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  weekday: { height: CELL_HEIGHT, justifyContent: 'center' },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cell,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
