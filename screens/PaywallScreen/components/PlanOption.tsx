import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Badge } from '../../../components/content/Badge';
import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import type { Plan } from '../../../services/billing';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import { joinSpokenDetails } from '../../../utils/format/joinDetails';
import { formatTrial } from '../planText';

const RADIO_SIZE = 24;

type PlanOptionProps = { plan: Plan; isSelected: boolean; isDisabled: boolean; onPress(): void };

export function PlanOption({ plan, isSelected, isDisabled, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`paywall.${plan.id}.name`);
  const billing = t(`paywall.${plan.id}.billing`);
  const trial = formatTrial(plan, t);

  return (
    <Touchable
      role="radio"
      aria-label={joinSpokenDetails([name, plan.displayPrice, billing, trial])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      fill="card"
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'outline'}
        size={RADIO_SIZE}
      />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <AppText variant="cardTitle">{name}</AppText>
          {trial && <Badge label={trial} tone="primary" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {billing}
        </AppText>
      </View>
      <AppText variant="heading" align="right" isTabular style={styles.price}>
        {plan.displayPrice}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg - SIZES.selectedBorder,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.selectedBorder,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  price: { maxWidth: '50%' },
}));
