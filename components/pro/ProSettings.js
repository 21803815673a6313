import { ActivityIndicator } from 'react-native';

import { openPaywall } from '../../contexts/ProContext';
import { useServices } from '../../contexts/ServicesContext';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useStoreActions } from '../../hooks/useStoreActions';
import { getText } from '../../locales';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { showToast } from '../Toast';
import { FreePlanSummary } from './FreePlanSummary';
import { ProPlanSummary } from './ProPlanSummary';
import { StoreNotice } from './StoreNotice';

function PlanCard({ entitlement }) {
  const { billing } = useServices();
  const { runningAction, outcome, restorePurchases } = useStoreActions();
  const isRestoring = runningAction === 'restore';

  function openSubscriptionManagement() {
    billing.openSubscriptionManagement().catch(() => showToast(getText('pro.notices.unavailable.title')));
  }

  return (
    <>
      <ListCard title={getText('pro.settings.title')}>
        {entitlement.isPro ? <ProPlanSummary entitlement={entitlement} /> : <FreePlanSummary />}
        {entitlement.plan && (
          <Row
            icon="swap-horizontal"
            label={getText('pro.settings.changePlan')}
            onPress={() => openPaywall('changePlan')}
          />
        )}
        {/* Also shown without Pro: a subscription on hold for a failed payment is repaired there. */}
        <Row
          icon="card-outline"
          label={getText('pro.settings.manage')}
          onPress={openSubscriptionManagement}
        />
        <Row
          icon="refresh"
          label={getText('pro.settings.restore')}
          trailing={isRestoring && <ActivityIndicator aria-hidden />}
          aria-busy={isRestoring}
          disabled={isRestoring}
          onPress={restorePurchases}
        />
      </ListCard>
      <StoreNotice outcome={outcome} />
    </>
  );
}

export function ProSettings() {
  const entitlement = useEntitlement();
  // The key discards a notice such as "Nothing to restore" once Pro starts or ends.
  return <PlanCard key={entitlement.isPro} entitlement={entitlement} />;
}
