import { useState } from 'react';

import { showToast } from '../components/Toast';
import { useServices } from '../contexts/ServicesContext';
import { getText } from '../locales';

/** Purchase and restore, with `runningAction` ('purchase', 'restore' or null) and the latest `outcome`. */
export function useStoreActions() {
  const { subscription } = useServices();
  const [state, setState] = useState({ runningAction: null, outcome: null });

  async function runAction(runningAction, action) {
    setState({ runningAction, outcome: null });
    const outcome = await action();
    setState({ runningAction: null, outcome });
    if (outcome === 'restored') showToast(getText('pro.confirmations.restored'));
    return outcome;
  }

  return {
    ...state,
    purchasePlan: (planId) => runAction('purchase', () => subscription.purchasePlan(planId)),
    restorePurchases: () => runAction('restore', subscription.restorePurchases),
  };
}
