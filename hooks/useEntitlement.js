import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../contexts/ServicesContext';

export function useEntitlement() {
  const selectEntitlement = useShallow((entitlement) => entitlement);
  return useStore(useServices().subscription.store, selectEntitlement);
}
