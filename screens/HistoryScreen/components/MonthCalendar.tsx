import upperFirst from 'lodash/upperFirst';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import {
  addMonths,
  getMonthEnd,
  getMonthStart,
  listRecordYears,
} from '../../../domain/time/calendarMonth';
import { countLoggedSlots, listDayStatuses } from '../../../domain/history/dayStatus';
import { getDateRange } from '../../../domain/time/localTime';
import { useChangeAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSlotContext } from '../../../hooks/useSlotContext';
import { useToday } from '../../../hooks/useToday';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../../theme/typography';
import type { LocalDate } from '../../../types/fields';
import { joinSpokenDetails } from '../../../utils/format/joinDetails';
import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';

const ENTERING = FadeIn.duration(MOTION_MS.short);
/** The most that leaves seven full touch targets on a 320-point screen. */
const SIDE_PADDING = 6;

type MonthCalendarProps = {
  compoundId: string | undefined;
  selectedDate: LocalDate | null;
  onSelectDate(date: LocalDate): void;
};

/** The month of `date`, until the user moves to another one or `date` changes. */
function useVisibleMonth(date: LocalDate) {
  const [state, setState] = useState({ date, monthStart: getMonthStart(date) });
  if (state.date !== date) setState({ date, monthStart: getMonthStart(date) });
  return [state.monthStart, (monthStart: LocalDate) => setState({ date, monthStart })] as const;
}

export function MonthCalendar({ compoundId, selectedDate, onSelectDate }: MonthCalendarProps) {
  const { t, formatDate } = useFormatter();
  const today = useToday();
  const context = useSlotContext();
  const schedules = useAppState((state) => state.schedules);
  const [firstDate, setMonth] = useVisibleMonth(selectedDate ?? today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const lastDate = getMonthEnd(firstDate);
  const range = getDateRange(firstDate, lastDate, context.displayTimeZone);
  const counts = countLoggedSlots(schedules, range, context, { compoundId });
  const title = upperFirst(formatDate(firstDate, 'monthYear'));
  const summary = counts.plannedCount > 0 ? t('history.calendar.count', counts) : '';
  useChangeAnnouncement(title);

  return (
    <Animated.View entering={ENTERING} style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          isPlain
          accessibilityLabel={t('history.calendar.previousMonth')}
          onPress={() => setMonth(addMonths(firstDate, -1))}
        />
        <Touchable
          aria-label={joinSpokenDetails([title, summary, t('history.calendar.chooseMonth')])}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <View style={styles.title}>
            <AppText variant="cardTitle" maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}>
              {title}
            </AppText>
            <Icon icon={ChevronDown} color="textSecondary" size={SIZES.smallIcon} />
          </View>
          {summary ? (
            <AppText
              variant="badge"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
            >
              {summary}
            </AppText>
          ) : null}
        </Touchable>
        <IconButton
          icon={ChevronRight}
          isPlain
          accessibilityLabel={t('history.calendar.nextMonth')}
          onPress={() => setMonth(addMonths(firstDate, 1))}
        />
      </View>
      <MonthGrid
        accessibilityLabel={title}
        days={listDayStatuses(schedules, { firstDate, lastDate }, context, { compoundId })}
        selectedDate={selectedDate ?? today}
        onSelectDate={onSelectDate}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          monthStart={firstDate}
          years={listRecordYears(schedules, context)}
          onSelectMonth={setMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  calendar: {
    marginTop: -SPACING.sm,
    paddingHorizontal: SIDE_PADDING,
    paddingBottom: SPACING.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  monthButton: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
