import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorToken } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import type { LocalDate } from '../../types/fields';
import type { SlotStatus } from '../../types/slot';
import { joinSpokenDetails } from '../../utils/format/joinDetails';
import { AppText } from '../content/AppText';
import { DayStatusMark } from './DayStatusMark';
import { Touchable } from '../controls/Touchable';

type DayCellProps = {
  date: LocalDate;
  /** The date in words. The status is appended to it. */
  accessibilityLabel: string;
  status: SlotStatus | null;
  /** Replaces the colour of `status`. */
  statusColor?: ColorToken;
  isSelected: boolean;
  isToday: boolean;
  weekdayLabel?: string;
  onPress(date: LocalDate): void;
  /** Drawn below the status. `accessibilityDetail` says the same in words. */
  children?: ReactNode;
  accessibilityDetail?: string;
};

export const DayCell = memo(function DayCell({
  date,
  accessibilityLabel,
  status,
  statusColor,
  isSelected,
  isToday,
  weekdayLabel,
  onPress,
  children,
  accessibilityDetail,
}: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dayOfMonth = Number(date.slice(-2));
  const labelParts = [
    accessibilityLabel,
    isToday && t('ui.tabs.today'),
    status && t(`ui.dayStatus.${status}`),
    accessibilityDetail,
  ];
  return (
    <Touchable
      role="radio"
      aria-label={joinSpokenDetails(labelParts)}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      fill={isSelected ? 'primaryTint' : 'transparent'}
      style={[
        styles.cell,
        weekdayLabel ? styles.tallCell : null,
        isToday && !isSelected && styles.today,
      ]}
    >
      {weekdayLabel ? (
        <AppText
          variant="badge"
          color="textSecondary"
          maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
        >
          {weekdayLabel}
        </AppText>
      ) : null}
      <AppText
        variant="cardTitle"
        color={isSelected || isToday ? 'primary' : 'text'}
        maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
      >
        {dayOfMonth}
      </AppText>
      <DayStatusMark status={status} color={statusColor} />
      {children}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  tallCell: { gap: 2, paddingVertical: SPACING.xs },
  today: { borderColor: colors.primary },
}));
