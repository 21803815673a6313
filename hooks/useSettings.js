import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

export function useSettings() {
  return useStore(useServices().settings.store);
}
