import isEqual from 'lodash/isEqual';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/content/IconTile';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import { Touchable } from '../../../components/controls/Touchable';
import type { CompoundSummary, DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { CompactText } from '../cardText';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { SnoozeNote } from './SnoozeNote';

const QUIET_APPEARANCE = {
  fill: 'card',
  lead: 'textSecondary',
  button: 'tinted',
} as const;

const APPEARANCES = {
  overdue: { fill: 'dangerTint', lead: 'danger', button: 'danger' },
  dueNow: { fill: 'primaryTint', lead: 'primary', button: 'primary' },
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

/** A tap beside the button opens the menu. Its target lies beneath the text, which passes taps on. */
export const CompactCard = memo(function CompactCard({
  item,
  text,
  onLog,
  onOpenMenu,
}: CompactCardProps) {
  const { t, formatCompoundName, formatSiteName } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const dueItem = 'slot' in item ? item : null;
  const isOverdue = dueItem?.urgency === 'overdue';
  const appearance = APPEARANCES[dueItem?.urgency ?? 'dueLater'];
  const name = formatCompoundName(item.compound);

  const logButton = (
    <Button
      label={t('today.card.logNow')}
      accessibilityLabel={t('today.card.logNowFor', { name })}
      variant={appearance.button}
      isCompact
      onPress={() => onLog(item)}
    />
  );

  return (
    <Card fill={appearance.fill} style={styles.card}>
      {dueItem && (
        <Touchable
          aria-label={t('today.card.moreActions', { name })}
          onPress={() => onOpenMenu(dueItem)}
          style={styles.menuTarget}
        />
      )}
      <View style={styles.row}>
        <View style={styles.passive}>
          {isOverdue ? (
            <IconTile icon={CircleAlert} tone="danger" fill="card" />
          ) : (
            <RoutineTile
              compound={item.compound}
              fill={appearance.fill === 'card' ? undefined : 'card'}
            />
          )}
        </View>
        <View style={styles.content}>
          <View style={styles.row}>
            <View accessible style={[styles.title, styles.passive]}>
              <AppText variant="cardTitle">{name}</AppText>
              {dueItem && (
                <AppText
                  variant="caption"
                  color={appearance.lead}
                  weight={appearance.fill === 'card' ? 'regular' : 'semibold'}
                >
                  {text.lead}
                </AppText>
              )}
            </View>
            {!isNarrow && logButton}
          </View>
          <View accessible style={styles.passive}>
            <View style={styles.details}>
              {item.nextSite && (
                <AppText variant="caption" color="textSecondary">
                  {formatSiteName(item.nextSite)}
                </AppText>
              )}
              <AppText variant="caption" color="textSecondary">
                {text.detail}
              </AppText>
            </View>
            <SnoozeNote text={text.snooze} />
          </View>
        </View>
      </View>
      {isNarrow && logButton}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm + 2 },
  menuTarget: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, pointerEvents: 'box-none' },
  content: { flex: 1, gap: 2, pointerEvents: 'box-none' },
  title: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  passive: { pointerEvents: 'none' },
});
