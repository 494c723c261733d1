import xor from 'lodash/xor';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listWeekdays } from '../../domain/time/calendarMonth';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useNeutralFill } from '../../theme/tones';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import type { Weekday } from '../../types/schedule';
import { AppText } from '../content/AppText';
import { FieldError } from '../fields/FieldError';
import { Touchable } from '../controls/Touchable';

const DAY_GAP = 3;
/** Seven touch targets need this window width; below it they form two rows. */
const SINGLE_ROW_MIN_WIDTH = 7 * SIZES.touchTarget + 6 * DAY_GAP + 2 * SPACING.lg;

type WeekdaysFieldProps = {
  accessibilityLabel: string;
  /** All seven unless given. */
  offeredWeekdays?: Weekday[];
  weekdays: Weekday[];
  onChange(weekdays: Weekday[]): void;
  error?: string;
  /** The width that padding takes besides that of the screen. */
  insetWidth?: number;
};

export function WeekdaysField({
  accessibilityLabel,
  offeredWeekdays,
  weekdays,
  onChange,
  error,
  insetWidth = 0,
}: WeekdaysFieldProps) {
  const { firstWeekday, formatWeekday } = useFormatter();
  const hasTwoRows = useWindowDimensions().width - insetWidth < SINGLE_ROW_MIN_WIDTH;
  const neutralFill = useNeutralFill();
  const shownWeekdays = listWeekdays(firstWeekday).filter(
    (weekday) => offeredWeekdays?.includes(weekday) ?? true,
  );
  return (
    <>
      <View role="group" aria-label={accessibilityLabel} style={styles.week}>
        {shownWeekdays.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(xor(weekdays, [weekday]))}
              fill={isSelected ? 'primary' : neutralFill}
              style={[styles.day, hasTwoRows ? styles.quarterWidth : styles.sharedWidth]}
            >
              <AppText
                variant="label"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
              >
                {formatWeekday(weekday, 'short')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: DAY_GAP },
  day: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  sharedWidth: { flex: 1 },
  quarterWidth: { width: '24%' },
});
