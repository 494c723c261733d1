import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { addDays } from '../../../domain/time/localTime';
import { useToday } from '../../../hooks/useToday';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/fields';

type WeekNavigationProps = { selectedDate: LocalDate; onSelectDate(date: LocalDate): void };

/** The way back to today, and the alternative to swiping the week strip. */
export function WeekNavigation({ selectedDate, onSelectDate }: WeekNavigationProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronsLeft}
        accessibilityLabel={t('today.week.previous')}
        onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
      />
      <Button
        label={t('today.week.backToToday')}
        variant="tinted"
        isCompact
        onPress={() => onSelectDate(today)}
        style={styles.todayButton}
      />
      <IconButton
        icon={ChevronsRight}
        accessibilityLabel={t('today.week.next')}
        onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  todayButton: { flexShrink: 1, paddingHorizontal: SPACING.xl, borderRadius: RADIUS.pill },
});
