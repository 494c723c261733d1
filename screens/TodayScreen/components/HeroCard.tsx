import isEqual from 'lodash/isEqual';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/content/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import type { DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { SIZES, SPACING } from '../../../theme/metrics';
import type { HeroText } from '../cardText';
import { SiteSummary } from './SiteSummary';
import { SnoozeNote } from './SnoozeNote';

const QUIET_APPEARANCE = { accent: 'textSecondary', headline: 'title', button: 'tinted' } as const;

const APPEARANCES = {
  overdue: { accent: 'danger', headline: 'display', button: 'danger' },
  dueToday: { accent: 'primary', headline: 'display', button: 'primary' },
  unconfirmed: QUIET_APPEARANCE,
  dueLater: QUIET_APPEARANCE,
} as const;

type HeroCardProps = {
  item: DueItem;
  text: HeroText;
  onLog(item: DueItem): void;
  onOpenMenu(item: DueItem): void;
};

/** Compares its props by value, because every minute tick rebuilds them. */
export const HeroCard = memo(function HeroCard({ item, text, onLog, onOpenMenu }: HeroCardProps) {
  const { t, formatCompoundName } = useFormatter();
  const { accent, headline, button } = APPEARANCES[item.urgency];
  const isOverdue = item.urgency === 'overdue';
  const name = formatCompoundName(item.compound);

  return (
    <Card isHero fill={isOverdue ? 'dangerTint' : 'card'} style={styles.card}>
      <View>
        <View style={styles.dueLine}>
          <Icon icon={isOverdue ? CircleAlert : Clock} color={accent} size={SIZES.smallIcon} />
          <AppText variant="label" color={accent} style={styles.dueTime}>
            {text.dueTime}
          </AppText>
        </View>
        <AppText variant={headline} color={isOverdue ? 'danger' : 'text'} style={styles.headline}>
          {text.headline}
        </AppText>
        <AppText role="heading" variant="cardTitle">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {text.scheduleDetails}
        </AppText>
        <SnoozeNote text={text.snooze} />
      </View>
      <SiteSummary nextSite={item.nextSite} lastLogText={text.lastLog} isOverdue={isOverdue} />
      <Button
        label={t('today.card.logNow')}
        accessibilityLabel={t('today.card.logNowFor', { name })}
        icon={Check}
        variant={button}
        onPress={() => onLog(item)}
      />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('today.card.moreActions', { name })}
        isPlain
        onPress={() => onOpenMenu(item)}
        style={styles.menuButton}
      />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  dueLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: SIZES.touchTarget - SPACING.md,
  },
  dueTime: { flex: 1 },
  headline: { marginVertical: SPACING.xs },
  menuButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
