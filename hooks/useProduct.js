import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** The cached Product of `barcode`: null when there is none, and undefined until the store has answered. */
export function useCachedProduct(barcode) {
  const { productLookup } = useServices();
  // Products are written and deleted together with their scans, so they share that topic.
  return useQuery({
    queryKey: ['scans', 'product', barcode],
    queryFn: () => productLookup.getCachedProduct(barcode),
  }).data;
}

/** Gives the cached product at once and refreshes it. `status` is 'found', 'loading', 'notFound' or 'offline'. */
export function useProduct(barcode) {
  const { network, productLookup } = useServices();
  const cachedProduct = useCachedProduct(barcode);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['productLookup', barcode],
    queryFn: () => productLookup.lookUpProduct(barcode),
  });

  useEffect(() => {
    if (isError) return network.addReconnectListener(() => refetch());
  }, [isError, network, refetch]);

  const product = data ?? cachedProduct;
  if (product) return { status: 'found', product };
  if (isFetching) return { status: 'loading' };
  return { status: isError ? 'offline' : 'notFound', retryLookup: () => refetch() };
}
