import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { USAGE_TOPIC } from '../services/store/usageTable';
import { useResumeEffect } from './useResumeEffect';

/** Returns today's remaining free uses by resource, or undefined until they are read. */
export function useRemainingUsage() {
  const { quota } = useServices();
  const { data, refetch } = useQuery({
    queryKey: [USAGE_TOPIC, quota.getUsageDate()],
    queryFn: quota.getRemainingUsage,
    refetchInterval: quota.getResetDelay,
  });

  // Timers are suspended in the background, where the date or the time zone may change.
  useResumeEffect(refetch);

  return data;
}
