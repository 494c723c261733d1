import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import type { Plan, PlanId } from '../../../services/billing';
import { SPACING } from '../../../theme/metrics';
import { formatRenewalTerms } from '../planText';
import { PlanOption } from './PlanOption';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

type PlanListProps = {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(planId: PlanId): void;
};

export function PlanList({ plans, selectedPlan, isDisabled, onSelect }: PlanListProps) {
  const { t } = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.options}>
        {sortBy(plans, (plan) => PLAN_ORDER.indexOf(plan.id)).map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlan.id}
            isDisabled={isDisabled}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {formatRenewalTerms(selectedPlan, t)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
