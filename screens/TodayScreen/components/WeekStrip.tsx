import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayCell } from '../../../components/calendar/DayCell';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { addDays } from '../../../domain/time/localTime';
import { getWeekStartDate } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SIZES, SPACING } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/fields';
import { useWeekStatuses } from '../useWeekStatuses';

const MIN_SWIPE_DISTANCE = 48;

type WeekStripProps = { selectedDate: LocalDate; onSelectDate(date: LocalDate): void };

export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps) {
  const { t, firstWeekday, formatDate, formatNearbyDate } = useFormatter();
  const today = useToday();
  const firstDate = getWeekStartDate(selectedDate, firstWeekday);
  const statuses = useWeekStatuses(firstDate);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SIZES.swipeSlop, SIZES.swipeSlop])
    .failOffsetY([-SIZES.swipeSlop, SIZES.swipeSlop])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onSelectDate(addDays(selectedDate, translationX < 0 ? DAYS_PER_WEEK : -DAYS_PER_WEEK));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" aria-label={t('today.week.label')} style={styles.strip}>
        {statuses.map((status, dayIndex) => {
          const date = addDays(firstDate, dayIndex);
          return (
            <DayCell
              key={dayIndex}
              date={date}
              accessibilityLabel={formatNearbyDate(date, today, 'long')}
              weekdayLabel={formatDate(date, 'shortWeekday')}
              status={status}
              // Today keeps red for what is overdue.
              statusColor={status === 'missed' ? 'textSecondary' : undefined}
              isSelected={date === selectedDate}
              isToday={date === today}
              onPress={onSelectDate}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Seven cells keep their 44-point width on a 320-point screen.
  strip: { flexDirection: 'row', marginHorizontal: '1.8%', marginBottom: SPACING.md },
});
