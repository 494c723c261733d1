import chunk from 'lodash/chunk';
import union from 'lodash/union';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Divider } from '../../../components/layout/Divider';
import { Sheet } from '../../../components/overlays/Sheet';
import { getYear, listMonthStarts } from '../../../domain/time/calendarMonth';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/fields';

const MONTHS_PER_ROW = 3;

type MonthPickerSheetProps = {
  monthStart: LocalDate;
  years: number[];
  onSelectMonth(monthStart: LocalDate): void;
  onClose(): void;
};

export function MonthPickerSheet({
  monthStart,
  years,
  onSelectMonth,
  onClose,
}: MonthPickerSheetProps) {
  const { t, formatDate } = useFormatter();
  const [year, setYear] = useState(getYear(monthStart));
  const yearOptions = union(years, [getYear(monthStart)])
    .sort((first, second) => second - first)
    .map((value) => ({ value, label: String(value) }));

  function selectMonth(month: LocalDate) {
    onSelectMonth(month);
    onClose();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('history.calendar.chooseMonth')}>
      <ChipGroup
        accessibilityLabel={t('history.calendar.year')}
        options={yearOptions}
        value={year}
        onChange={setYear}
      />
      <Divider />
      <View role="group" aria-label={t('history.calendar.month')} style={styles.months}>
        {chunk(listMonthStarts(year), MONTHS_PER_ROW).map((months, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {months.map((month) => (
              <View key={month} style={styles.cell}>
                <Chip
                  label={formatDate(month, 'shortMonth')}
                  accessibilityLabel={formatDate(month, 'monthYear')}
                  isSelected={month === monthStart}
                  onPress={() => selectMonth(month)}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
