import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VialState, VialStatus } from '../../domain/supplies/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { TYPOGRAPHY } from '../../theme/typography';
import { formatOwnConcentration } from '../../utils/format/vialText';
import { AppText } from '../content/AppText';
import { Badge } from '../content/Badge';
import { Card } from '../layout/Card';
import { VialDrawing } from './VialDrawing';

const STATE_COLORS: Record<VialState, { badgeTone: Tone; liquidColor: ColorToken }> = {
  active: { badgeTone: 'primary', liquidColor: 'accent' },
  low: { badgeTone: 'warning', liquidColor: 'warningAccent' },
  expired: { badgeTone: 'danger', liquidColor: 'outline' },
  empty: { badgeTone: 'neutral', liquidColor: 'outline' },
  archived: { badgeTone: 'neutral', liquidColor: 'outline' },
};

export type VialDetail = { text: string; isWarning?: boolean };

type VialCardProps = { status: VialStatus; details?: VialDetail[]; onPress?(): void };

export function VialCard({ status, details = [], onPress }: VialCardProps) {
  const { vial, state, unit, totalAmount, remainingAmount } = status;
  const formatter = useFormatter();
  const { t, formatCompoundName, formatNumber, formatVialRemainder } = formatter;
  const compound = useAppState(({ compounds }) => findById(compounds, vial.compoundId));
  const { badgeTone, liquidColor } = STATE_COLORS[state];
  const remaining = formatNumber(remainingAmount, unit === 'ml' ? 2 : 0);
  const name = formatCompoundName(compound);
  const concentration = formatOwnConcentration(status, formatter);
  const lines: VialDetail[] = concentration ? [{ text: concentration }, ...details] : details;
  const badge = state === 'active' ? null : t(`vials.state.${state}`);
  const spokenParts = [name, badge, formatVialRemainder(status), ...lines.map(({ text }) => text)];

  return (
    <Card
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <VialDrawing fillRatio={remainingAmount / totalAmount} liquidColor={liquidColor} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="cardTitle" style={styles.name}>
            {name}
          </AppText>
          {badge && <Badge label={badge} tone={badgeTone} />}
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
