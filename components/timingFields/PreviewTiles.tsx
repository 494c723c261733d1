import { useWindowDimensions, View } from 'react-native';

import { countDaysBetween, getLocalDate } from '../../domain/time/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { LocalDate } from '../../types/fields';
import type { TrackedSlot } from '../../types/slot';
import { AppText } from '../content/AppText';

const MIN_TILE_WIDTH = 68;
/** Four tiles need this window width at the default text size; below it they form two rows. */
const SINGLE_ROW_MIN_WIDTH = 4 * MIN_TILE_WIDTH + 3 * SPACING.sm + 4 * SPACING.lg;
/** Beyond this distance a weekday and day number no longer tell the month. */
const MAX_MONTHLESS_DAY_COUNT = 27;

export function PreviewTiles({ slots }: { slots: TrackedSlot[] }) {
  const styles = useStyles();
  const { t, timeZone, formatNearbyDate, formatWeekdayAndDay, formatTimeOf } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const getDate = (slot: TrackedSlot) => getLocalDate(slot.dueAtMs, timeZone);
  const showsMonth = slots.some(
    (slot) => Math.abs(countDaysBetween(today, getDate(slot))) > MAX_MONTHLESS_DAY_COUNT,
  );
  const formatDay = (date: LocalDate) =>
    showsMonth ? formatNearbyDate(date, today, 'dayMonth') : formatWeekdayAndDay(date);
  const hasTwoRows = width < SINGLE_ROW_MIN_WIDTH * fontScale;

  return (
    <View role="list" aria-label={t('routines.timing.preview')} style={styles.tiles}>
      {slots.map((slot) => {
        const isOverdue = slot.status === 'overdue';
        return (
          <View
            key={slot.key}
            accessible
            role="listitem"
            style={[styles.tile, hasTwoRows && styles.wideTile, isOverdue && styles.overdueTile]}
          >
            <AppText variant="caption" color="textSecondary" align="center">
              {formatDay(getDate(slot))}
            </AppText>
            <AppText variant="label" weight="bold" align="center" isTabular>
              {formatTimeOf(slot.dueAtMs)}
            </AppText>
            {isOverdue && (
              <AppText variant="badge" weight="semibold" color="danger" align="center">
                {t('ui.dayStatus.overdue')}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.panel,
  },
  wideTile: { flexBasis: '40%' },
  overdueTile: { backgroundColor: colors.dangerTint },
}));
