import { useQuery } from '@tanstack/react-query';
import { add } from 'date-fns/add';
import { formatDuration } from 'date-fns/formatDuration';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Layout } from '../../constants/Layout';
import { useServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { formatDayAndMonth } from '../../utils/dates';
import { AppText } from '../AppText';
import { LoadingState } from '../StateMessage';
import { PaywallButton } from './PaywallButton';
import { PlanOption } from './PlanOption';
import { StoreNotice } from './StoreNotice';

function getChargeText({ id, price, trialDuration }, isSwitching, time) {
  const charge = getText(`pro.plans.${id}.charge`, { price });
  if (isSwitching) return getText('pro.paywall.switchCharge', { charge });
  if (!trialDuration) return getText('pro.paywall.immediateCharge', { charge });
  return getText('pro.paywall.trialCharge', {
    charge,
    duration: formatDuration(trialDuration),
    date: formatDayAndMonth(add(time, trialDuration)),
  });
}

/** The store's plans and the purchase button. `currentPlanId` is null unless a subscriber changes plan. */
export function PlanPicker({ currentPlanId, runningAction, outcome, onPurchase }) {
  const { billing, clock } = useServices();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const [selectedPlanId, setSelectedPlanId] = useState(currentPlanId === 'yearly' ? 'monthly' : 'yearly');

  if (plansQuery.isPending) {
    return (
      <View style={styles.loading}>
        <LoadingState message={getText('pro.paywall.loading')} />
      </View>
    );
  }
  if (plansQuery.isError) {
    return (
      <>
        <StoreNotice outcome="unavailable" />
        {outcome !== 'unavailable' && <StoreNotice outcome={outcome} />}
        <PaywallButton label={getText('common.tryAgain')} onPress={() => plansQuery.refetch()} />
      </>
    );
  }

  const plans = plansQuery.data;
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isSwitching = currentPlanId !== null;
  const isBusy = runningAction !== null;
  return (
    <>
      <View role="radiogroup" aria-label={getText('pro.paywall.planGroup')} style={styles.options}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isCurrent={plan.id === currentPlanId}
            disabled={isBusy}
            onPress={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      <StoreNotice outcome={outcome} />
      <PaywallButton
        label={getText(isSwitching ? 'pro.paywall.switchPlan' : 'pro.paywall.subscribe')}
        isBusy={runningAction === 'purchase'}
        disabled={isBusy || selectedPlan.id === currentPlanId}
        onPress={() => onPurchase(selectedPlan.id)}
      />
      <AppText variant="hint" tone="secondary" style={styles.terms}>
        {getChargeText(selectedPlan, isSwitching, clock.getTime())} {getText('pro.paywall.renewal')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of the loaded plans, so that the links below do not move.
  loading: { minHeight: 260 },
  options: { gap: Layout.cardGap },
  terms: { paddingHorizontal: 12, textAlign: 'center' },
});
