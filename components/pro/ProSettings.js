import { ActivityIndicator, StyleSheet, View } from 'react-native';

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

/** The notice is above the row, because the space below it may be off screen. */
function RestoreRow() {
  const { runningAction, outcome, restorePurchases } = useStoreActions();
  const isRestoring = runningAction === 'restore';
  return (
    <View>
      <StoreNotice outcome={outcome} style={styles.notice} />
      <Row
        icon="refresh"
        label={getText('pro.settings.restore')}
        trailing={isRestoring && <ActivityIndicator aria-hidden />}
        aria-busy={isRestoring}
        disabled={isRestoring}
        onPress={restorePurchases}
      />
    </View>
  );
}

export function ProSettings() {
  const { billing } = useServices();
  const entitlement = useEntitlement();

  function openSubscriptionManagement() {
    billing.openSubscriptionManagement().catch(() => showToast(getText('pro.notices.unavailable.title')));
  }

  return (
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
      <Row icon="card-outline" label={getText('pro.settings.manage')} onPress={openSubscriptionManagement} />
      {/* The key discards a notice such as "Nothing to restore" once Pro starts or ends. */}
      <RestoreRow key={entitlement.isPro} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 12 },
});
