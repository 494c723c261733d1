import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUsable, type VialState, type VialStatus } from '../../domain/supplies/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { findById } from '../../store/recordLists';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { TYPOGRAPHY } from '../../theme/typography';
import { joinSpokenDetails } from '../../utils/format/joinDetails';
import { formatVialState, listVialLines } from '../../utils/format/vialText';
import { AppText } from '../content/AppText';
import { Badge } from '../content/Badge';
import { Card } from '../layout/Card';
import { PenDrawing } from './PenDrawing';
import { VialDrawing } from './VialDrawing';

/** An active vial has a badge only when it is time to reorder. */
const BADGE_TONES: Record<VialState, Tone> = {
  active: 'warning',
  low: 'warning',
  expired: 'danger',
  empty: 'neutral',
  archived: 'neutral',
};

type VialCardProps = { status: VialStatus; isReorderDue?: boolean; onPress?(): void };

export function VialCard({ status, isReorderDue, onPress }: VialCardProps) {
  const { vial, state, unit, totalAmount, remainingAmount } = status;
  const formatter = useFormatter();
  const { t, formatCompoundName, formatNumber, formatVialRemainder } = formatter;
  const compound = useAppState(({ compounds }) => findById(compounds, vial.compoundId));
  const Drawing = compound?.isPen ? PenDrawing : VialDrawing;
  const liquidColor = isUsable(status) ? compound?.color : 'outline';
  const remaining = formatNumber(remainingAmount, unit === 'ml' ? 2 : 0);
  const name = formatCompoundName(compound);
  const lines = listVialLines(status, useToday(), formatter);
  const reorderBadge = isReorderDue ? t('supplies.reorder.badge') : null;
  const badge = formatVialState(status, formatter) ?? reorderBadge;
  const spokenParts = [name, badge, formatVialRemainder(status), ...lines.map(({ text }) => text)];

  return (
    <Card accessibilityLabel={joinSpokenDetails(spokenParts)} onPress={onPress} style={styles.card}>
      <Drawing fillRatio={remainingAmount / totalAmount} liquidColor={liquidColor} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="cardTitle" style={styles.name}>
            {name}
          </AppText>
          {badge && <Badge label={badge} tone={BADGE_TONES[state]} />}
        </View>
        <AppText color="textSecondary" style={styles.remainder}>
          <Trans
            i18nKey={unit === 'ml' ? 'vials.mlOfTotal' : 'vials.dosesOfTotal'}
            count={totalAmount}
            values={{ remaining, total: formatNumber(totalAmount) }}
            components={{ amount: <AppText variant="title" isTabular /> }}
          />
        </AppText>
        <View>
          {lines.map(({ text, isWarning }) => (
            <AppText
              key={text}
              variant="caption"
              weight={isWarning ? 'semibold' : 'regular'}
              color={isWarning ? 'warning' : 'textSecondary'}
            >
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  // iOS clips the large nested number to the line height of its parent.
  remainder: { lineHeight: TYPOGRAPHY.title.lineHeight },
});
