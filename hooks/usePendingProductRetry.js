import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Retries pending product scans at launch, when the network returns and when the app is resumed. */
export function usePendingProductRetry() {
  const { appLifecycle, network, productLookup } = useServices();

  useEffect(() => {
    productLookup.retryPendingScans();
    return network.addReconnectListener(productLookup.retryPendingScans);
  }, [network, productLookup]);

  // A server that recovers raises no network event.
  useEffect(
    () => appLifecycle.addStateListener((state) => state === 'active' && productLookup.retryPendingScans()),
    [appLifecycle, productLookup],
  );
}
