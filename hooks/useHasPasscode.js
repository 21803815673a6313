import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useResumeEffect } from './useResumeEffect';

/** Whether the phone can lock. Undefined until the phone has answered. */
export function useHasPasscode() {
  const { biometrics } = useServices();
  const query = useQuery({ queryKey: ['hasPasscode'], queryFn: () => biometrics.hasPasscode() });
  useResumeEffect(query.refetch);
  return query.data;
}
