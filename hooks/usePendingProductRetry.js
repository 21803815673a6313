import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useResumeEffect } from './useResumeEffect';

/** Retries pending product scans at launch, when the network returns and when the app is resumed. */
export function usePendingProductRetry() {
  const { network, productLookup } = useServices();

  useEffect(() => {
    productLookup.retryPendingScans();
    return network.addReconnectListener(productLookup.retryPendingScans);
  }, [network, productLookup]);

  // A server that recovers raises no network event.
  useResumeEffect(productLookup.retryPendingScans);
}
