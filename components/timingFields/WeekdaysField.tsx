import range from 'lodash/range';
import xor from 'lodash/xor';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import type { Weekday } from '../../types/schedule';
import { AppText } from '../content/AppText';
import { FieldError } from '../fields/FieldError';
import { SectionLabel } from '../layout/SectionLabel';
import { Touchable } from '../controls/Touchable';

const DAY_GAP = 3;
/** Seven touch targets need this window width; below it they form two rows. */
const SINGLE_ROW_MIN_WIDTH = 7 * SIZES.touchTarget + 6 * DAY_GAP + 2 * SPACING.lg;

type WeekdaysFieldProps = {
  weekdays: Weekday[];
  onChange(weekdays: Weekday[]): void;
  error?: string;
};

const listWeekdaysFrom = (firstWeekday: Weekday) =>
  range(7).map((offset) => (((firstWeekday - 1 + offset) % 7) + 1) as Weekday);

export function WeekdaysField({ weekdays, onChange, error }: WeekdaysFieldProps) {
  const { t, firstWeekday, formatWeekday } = useFormatter();
  const hasTwoRows = useWindowDimensions().width < SINGLE_ROW_MIN_WIDTH;
  return (
    <>
      <SectionLabel label={t('routines.timing.days')} />
      <View role="group" aria-label={t('routines.timing.days')} style={styles.week}>
        {listWeekdaysFrom(firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(xor(weekdays, [weekday]))}
              fill={isSelected ? 'primary' : 'card'}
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
