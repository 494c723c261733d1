import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { DayCell } from '../../../components/calendar/DayCell';
import { groupIntoWeeks, listWeekdays } from '../../../domain/time/calendarMonth';
import type { DayStatus } from '../../../domain/history/dayStatus';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../../theme/typography';
import type { LocalDate } from '../../../types/fields';
import { RoutineDots } from './RoutineDots';

type MonthGridProps = {
  accessibilityLabel: string;
  days: DayStatus[];
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
};

export function MonthGrid({
  accessibilityLabel,
  days,
  selectedDate,
  onSelectDate,
}: MonthGridProps) {
  const { t, firstWeekday, formatCompoundName, formatDate, formatList, formatWeekday } =
    useFormatter();
  const today = useToday();
  const compounds = useAppState((state) => state.compounds);
  // With one routine, the check mark already says which was logged.
  const monthCompounds =
    compounds.length > 1
      ? compounds.filter(({ id }) => days.some((day) => day.loggedCompoundIds.includes(id)))
      : [];

  function describeLoggedRoutines({ loggedCompoundIds }: DayStatus): string | undefined {
    const names = monthCompounds
      .filter(({ id }) => loggedCompoundIds.includes(id))
      .map(formatCompoundName);
    return names.length > 0
      ? t('history.calendar.loggedRoutines', { names: formatList(names) })
      : undefined;
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="badge"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {groupIntoWeeks(days, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={[styles.column, styles.week]}>
              {day && (
                <DayCell
                  date={day.date}
                  status={day.status}
                  accessibilityLabel={formatDate(day.date, 'full')}
                  isSelected={day.date === selectedDate}
                  isToday={day.date === today}
                  onPress={onSelectDate}
                  accessibilityDetail={describeLoggedRoutines(day)}
                >
                  <RoutineDots
                    compounds={monthCompounds}
                    loggedCompoundIds={day.loggedCompoundIds}
                  />
                </DayCell>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
