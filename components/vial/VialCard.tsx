import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VialState, VialStatus } from '../../domain/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { TYPOGRAPHY } from '../../theme/typography';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { VialDrawing } from './VialDrawing';

const STATE_COLORS: Record<VialState, { badgeTone: Tone; liquidColor: ColorToken }> = {
  active: { badgeTone: 'primary', liquidColor: 'accent' },
  low: { badgeTone: 'warning', liquidColor: 'warningAccent' },
  expired: { badgeTone: 'danger', liquidColor: 'outline' },
  empty: { badgeTone: 'neutral', liquidColor: 'outline' },
  archived: { badgeTone: 'neutral', liquidColor: 'outline' },
};

type VialCardProps = {
  status: VialStatus;
  onPress?(): void;
  /** The lines below the remainder. */
  children?: ReactNode;
};

export function VialCard({ status, onPress, children }: VialCardProps) {
  const { vial, state, unit, totalAmount, remainingAmount } = status;
  const { t, formatCompoundName, formatNumber } = useFormatter();
  const compound = useAppState(({ compounds }) => findById(compounds, vial.compoundId));
  const { badgeTone, liquidColor } = STATE_COLORS[state];
  const remaining = formatNumber(remainingAmount, unit === 'ml' ? 2 : 0);

  return (
    <Card onPress={onPress} style={styles.card}>
      <VialDrawing fillRatio={remainingAmount / totalAmount} liquidColor={liquidColor} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="cardTitle" style={styles.name}>
            {formatCompoundName(compound)}
          </AppText>
          {state !== 'active' && <Badge label={t(`vials.state.${state}`)} tone={badgeTone} />}
        </View>
        <AppText color="textSecondary" style={styles.remainder}>
          <Trans
            i18nKey={unit === 'ml' ? 'vials.mlOfTotal' : 'vials.dosesOfTotal'}
            count={totalAmount}
            values={{ remaining, total: formatNumber(totalAmount) }}
            components={{ amount: <AppText variant="title" isTabular /> }}
          />
        </AppText>
        <View>{children}</View>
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
