import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Snackbar } from '../../../components/overlays/Snackbar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import type { RootStackParamList } from '../../../navigation/routes';
import type { PlanId } from '../../../services/billing';
import { SPACING } from '../../../theme/metrics';
import { usePlans } from '../usePlans';
import type { Transaction } from '../useTransaction';
import { OfferHeader } from './OfferHeader';
import { OfferLinks } from './OfferLinks';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanList } from './PlanList';
import { PlanListSkeleton } from './PlanListSkeleton';

type ProOfferProps = {
  trigger: RootStackParamList['Paywall']['trigger'];
  transaction: Transaction;
};

/** The purchase button scrolls with the plans, so it is never shown apart from their prices. */
export function ProOffer({ trigger, transaction }: ProOfferProps) {
  const { t } = useVialFormatter();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { request, reloadPlans } = usePlans();
  const { runningType, outcome, purchasePlan, restorePurchases } = transaction;
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plans = request.status === 'ready' ? request.plans : [];
  const selectedPlan = plans.find((plan) => plan.id === planId);
  const purchaseLabel = selectedPlan?.trial ? t('paywall.startTrial') : t('paywall.subscribe');
  useAnnouncement(request.status === 'failed' ? t('paywall.plansUnavailable.title') : null);

  return (
    <StackScreen
      leadingButton="close"
      hasSnackbar={false}
      scrollRef={scrollRef}
      headerContent={<OfferHeader reason={t(`paywall.reason.${trigger}`)} />}
    >
      {request.status === 'loading' && <PlanListSkeleton />}
      {request.status === 'failed' && (
        <Banner
          title={t('paywall.plansUnavailable.title')}
          text={t('paywall.plansUnavailable.text')}
        />
      )}
      {selectedPlan && (
        <PlanList
          plans={plans}
          selectedPlan={selectedPlan}
          isDisabled={runningType !== null}
          onSelect={setPlanId}
        />
      )}
      {outcome && (
        <OutcomeNotice outcome={outcome} onLayout={() => scrollRef.current?.scrollToEnd()} />
      )}
      <View style={styles.actions}>
        <Snackbar style={styles.snackbar} />
        {request.status === 'failed' ? (
          <Button
            label={t('ui.tryAgain')}
            isDisabled={runningType !== null}
            onPress={reloadPlans}
          />
        ) : (
          <Button
            label={runningType === 'purchase' ? t('paywall.purchasing') : purchaseLabel}
            isBusy={runningType === 'purchase'}
            isDisabled={!selectedPlan || runningType === 'restore'}
            onPress={() => purchasePlan(planId)}
          />
        )}
        <OfferLinks
          isRestoring={runningType === 'restore'}
          isDisabled={runningType !== null}
          onRestore={restorePurchases}
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', marginBottom: -SPACING.md },
  snackbar: { marginBottom: SPACING.md },
});
