import isEqual from 'lodash/isEqual';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import type { DueGroup } from '../../../domain/history/dueGroups';
import type { DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import type { GroupText } from '../cardText';
import { getHeroAppearance } from '../heroAppearance';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { CardEyebrow, CardMenuButton } from './CardHeader';
import { NewPlanNote } from './NewPlanNote';
import { SnoozeNote } from './SnoozeNote';

type GroupCardProps = {
  group: DueGroup;
  text: GroupText;
  isHero: boolean;
  onLog(item: DueItem): void;
  onLogAll(group: DueGroup): void;
  onOpenMenu(...group: DueGroup): void;
};

/** The routines that are due in the same minute. Compares its props by value, like `HeroCard`. */
export const GroupCard = memo(function GroupCard(props: GroupCardProps) {
  const { group, text, isHero, onLog, onLogAll, onOpenMenu } = props;
  const { t, formatCompoundName, formatList } = useFormatter();
  const { fill, accent, headline, button } = getHeroAppearance(group[0]);
  const isOverdue = group[0].urgency === 'overdue';
  const isNarrow = useIsNarrowLayout();
  const isTinted = fill !== 'card';
  const names = formatList(group.map(({ compound }) => formatCompoundName(compound)));
  const logLabel = t(group.length === 2 ? 'logGroup.logBoth' : 'logGroup.logAll');

  return (
    <Card isHero={isHero} fill={fill} style={[styles.card, !isHero && styles.listed]}>
      <View>
        <CardEyebrow icon={isOverdue ? CircleAlert : Clock} color={accent} text={text.dueTime} />
        <AppText
          role="heading"
          variant={isHero ? headline : 'heading'}
          color={isOverdue ? 'danger' : 'text'}
          style={styles.headline}
        >
          {text.headline}
        </AppText>
        <SnoozeNote text={text.snooze} />
      </View>
      {group.map((item, index) => {
        const name = formatCompoundName(item.compound);
        const logButton = (
          <Button
            label={t('today.card.logNow')}
            accessibilityLabel={t('today.card.logNowFor', { name })}
            variant={isOverdue ? 'dangerText' : 'text'}
            isCompact
            onPress={() => onLog(item)}
            style={[styles.rowButton, isNarrow ? styles.buttonBelow : styles.buttonBeside]}
          />
        );
        return (
          <View key={item.compound.id} style={[styles.row, isNarrow && styles.stackedRow]}>
            <RoutineTile
              compound={item.compound}
              size="small"
              fill={isTinted ? 'card' : undefined}
            />
            <View style={styles.texts}>
              <View accessible>
                <AppText variant="cardTitle">{name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {text.rows[index]?.detail}
                </AppText>
                <SnoozeNote text={text.rows[index]?.snooze ?? null} />
                <NewPlanNote item={item} />
              </View>
              {isNarrow && logButton}
            </View>
            {!isNarrow && logButton}
          </View>
        );
      })}
      <Button
        label={logLabel}
        accessibilityLabel={`${logLabel}, ${names}`}
        icon={Check}
        variant={isTinted ? button : 'tinted'}
        isCompact={!isHero}
        onPress={() => onLogAll(group)}
      />
      <CardMenuButton name={names} onPress={() => onOpenMenu(...group)} />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // It lies among the rows of a section's card.
  listed: { borderRadius: 0 },
  headline: { marginTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedRow: { alignItems: 'flex-start' },
  texts: { flex: 1 },
  buttonBeside: { maxWidth: '35%' },
  buttonBelow: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
  rowButton: { paddingHorizontal: SPACING.sm, marginHorizontal: -SPACING.sm },
});
