import { router } from 'expo-router';
import { createContext, useContext, useEffect, useMemo } from 'react';

import { useEntitlement } from '../hooks/useEntitlement';
import { createPaywallGate } from '../services/pro/paywallGate';
import { useServices } from './ServicesContext';

const ProContext = createContext(null);

export function openPaywall(reason) {
  router.push({ pathname: '/paywall', params: { reason } });
}

export function ProProvider({ children }) {
  const { subscription } = useServices();
  const paywallGate = useMemo(() => createPaywallGate({ subscription, openPaywall }), [subscription]);

  useEffect(() => subscription.startMonitoring(), [subscription]);

  return <ProContext value={paywallGate}>{children}</ProContext>;
}

/** Returns `isPro` and the functions of createPaywallGate. */
export function usePro() {
  return { isPro: useEntitlement().isPro, ...useContext(ProContext) };
}
