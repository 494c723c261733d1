import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { DayCell } from '../../../components/calendar/DayCell';
import { groupIntoWeeks, listWeekdays } from '../../../domain/time/calendarMonth';
import type { DayStatus } from '../../../domain/history/dayStatus';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../../theme/typography';
import type { LocalDate } from '../../../types/fields';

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
  const { firstWeekday, formatDate, formatWeekday } = useFormatter();
  const today = useToday();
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
                />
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
