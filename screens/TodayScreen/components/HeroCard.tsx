import isEqual from 'lodash/isEqual';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import type { DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import type { HeroText } from '../cardText';
import { getHeroAppearance } from '../heroAppearance';
import { CardEyebrow, CardMenuButton } from './CardHeader';
import { NewPlanNote } from './NewPlanNote';
import { ScheduleNote } from './ScheduleNote';
import { SiteSummary } from './SiteSummary';
import { SnoozeNote } from './SnoozeNote';

type HeroCardProps = {
  item: DueItem;
  text: HeroText;
  onLog(item: DueItem): void;
  onOpenMenu(item: DueItem): void;
};

/** Compares its props by value, because every minute tick rebuilds them. */
export const HeroCard = memo(function HeroCard({ item, text, onLog, onOpenMenu }: HeroCardProps) {
  const { t, formatCompoundName } = useFormatter();
  const { fill, accent, headline, button } = getHeroAppearance(item);
  const isOverdue = item.urgency === 'overdue';
  const name = formatCompoundName(item.compound);

  return (
    <Card isHero fill={fill} style={styles.card}>
      <View>
        <CardEyebrow icon={isOverdue ? CircleAlert : Clock} color={accent} text={text.dueTime} />
        <AppText variant={headline} color={isOverdue ? 'danger' : 'text'} style={styles.headline}>
          {text.headline}
        </AppText>
        <AppText role="heading" variant="cardTitle">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {text.scheduleDetails}
        </AppText>
        <ScheduleNote item={item} />
        <SnoozeNote text={text.snooze} />
        <NewPlanNote item={item} />
      </View>
      <SiteSummary nextSite={item.nextSite} lastLogText={text.lastLog} isOnTint={fill !== 'card'} />
      <Button
        label={t('today.card.logNow')}
        accessibilityLabel={t('today.card.logNowFor', { name })}
        icon={Check}
        variant={button}
        onPress={() => onLog(item)}
      />
      <CardMenuButton name={name} onPress={() => onOpenMenu(item)} />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  headline: { marginVertical: SPACING.xs },
});
