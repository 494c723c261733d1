import isEqual from 'lodash/isEqual';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { IconTile } from '../../../components/content/IconTile';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import type { CompoundSummary, DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/themeContext';
import type { CompactText } from '../cardText';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { NewPlanNote } from './NewPlanNote';
import { ScheduleNote } from './ScheduleNote';
import { SnoozeNote } from './SnoozeNote';

const QUIET_APPEARANCE = { fill: 'card', lead: 'textSecondary', button: 'text' } as const;

const APPEARANCES = {
  overdue: { fill: 'dangerTint', lead: 'danger', button: 'dangerText' },
  dueNow: { fill: 'primaryTint', lead: 'primary', button: 'text' },
  unconfirmed: QUIET_APPEARANCE,
  dueToday: QUIET_APPEARANCE,
  dueLater: QUIET_APPEARANCE,
} as const;

type CompactCardProps = {
  item: DueItem | CompoundSummary;
  text: CompactText;
  onLog(item: DueItem | CompoundSummary): void;
  onOpenMenu(item: DueItem): void;
};

/**
 * Two lines in a `RowGroup`. A tap beside the button opens the menu, whose target lies beneath the
 * text.
 */
export const CompactCard = memo(function CompactCard({
  item,
  text,
  onLog,
  onOpenMenu,
}: CompactCardProps) {
  const { t, formatCompoundName } = useFormatter();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const dueItem = 'slot' in item ? item : null;
  const appearance = APPEARANCES[dueItem?.urgency ?? 'dueLater'];
  const isTinted = appearance.fill !== 'card';
  const name = formatCompoundName(item.compound);

  const logButton = (
    <Button
      label={t('today.card.logNow')}
      accessibilityLabel={t('today.card.logNowFor', { name })}
      variant={appearance.button}
      isCompact
      onPress={() => onLog(item)}
      style={isNarrow && styles.buttonBelow}
    />
  );

  return (
    <View
      style={[
        styles.row,
        isNarrow && styles.stackedRow,
        { backgroundColor: colors[appearance.fill] },
      ]}
    >
      {dueItem && (
        <Touchable
          aria-label={t('today.card.moreActions', { name })}
          onPress={() => onOpenMenu(dueItem)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.passive}>
        {dueItem?.urgency === 'overdue' ? (
          <IconTile icon={CircleAlert} tone="danger" fill="card" size="small" />
        ) : (
          <RoutineTile compound={item.compound} fill={isTinted ? 'card' : undefined} size="small" />
        )}
      </View>
      <View style={styles.content}>
        <View accessible style={styles.passive}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText
            variant="caption"
            color={appearance.lead}
            weight={isTinted ? 'medium' : 'regular'}
          >
            {text.lead}
          </AppText>
          {dueItem && <ScheduleNote item={dueItem} />}
          <SnoozeNote text={text.snooze} />
          <NewPlanNote item={item} />
        </View>
        {isNarrow && logButton}
      </View>
      {!isNarrow && logButton}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  stackedRow: { alignItems: 'flex-start', paddingRight: SPACING.lg },
  content: { flex: 1, marginLeft: SPACING.md, pointerEvents: 'box-none' },
  buttonBelow: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginBottom: -SPACING.sm },
  passive: { pointerEvents: 'none' },
});
