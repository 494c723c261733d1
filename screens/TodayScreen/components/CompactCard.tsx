import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Syringe from 'lucide-react-native/icons/syringe';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import type { CompoundSummary, DueItem } from '../../../domain/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { SIZES, SPACING } from '../../../theme/metrics';
import { useCardText } from '../useCardText';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { SnoozeNote } from './SnoozeNote';

type CompactCardProps = { item: DueItem | CompoundSummary; onLog(): void; onOpenMenu?(): void };

export function CompactCard({ item, onLog, onOpenMenu }: CompactCardProps) {
  const { t, formatCompoundName, formatSiteName } = useFormatter();
  const cardText = useCardText();
  const isNarrow = useIsNarrowLayout();
  const dueItem = 'slot' in item ? item : null;
  const isOverdue = dueItem?.urgency === 'overdue';
  const name = formatCompoundName(item.compound);

  return (
    <Card fill={isOverdue ? 'dangerTint' : 'card'} style={[styles.card, !isNarrow && styles.row]}>
      <View style={[styles.summary, isNarrow ? styles.stackedSummary : styles.fill]}>
        <IconTile
          icon={isOverdue ? CircleAlert : Syringe}
          tone={isOverdue ? 'danger' : 'neutral'}
        />
        <View accessible style={styles.fill}>
          <AppText variant="cardTitle">{name}</AppText>
          {dueItem && (
            <AppText
              variant="caption"
              color={isOverdue ? 'danger' : 'textSecondary'}
              weight={isOverdue ? 'semibold' : 'regular'}
            >
              {cardText.formatCompactTiming(dueItem)}
            </AppText>
          )}
          {item.nextSite && (
            <AppText variant="caption" color="textSecondary">
              {formatSiteName(item.nextSite)}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {cardText.formatLastLogSentence(item)}
          </AppText>
          <SnoozeNote text={dueItem && cardText.formatSnooze(dueItem)} />
        </View>
      </View>
      <Button
        label={t('today.card.logNow')}
        accessibilityLabel={t('today.card.logNowFor', { name })}
        variant={isOverdue ? 'danger' : 'tinted'}
        isCompact
        onPress={onLog}
        style={!isNarrow && onOpenMenu && styles.buttonBelowMenu}
      />
      {onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('today.card.moreActions', { name })}
          isPlain
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedSummary: { marginRight: SIZES.touchTarget - SPACING.md },
  buttonBelowMenu: { alignSelf: 'flex-end', marginTop: SIZES.touchTarget - SPACING.md },
  menuButton: { position: 'absolute', top: 0, right: SPACING.xs },
});
