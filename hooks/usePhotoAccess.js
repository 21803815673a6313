import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useResumeEffect } from './useResumeEffect';

export function usePhotoAccess() {
  const { photoLibrary } = useServices();
  const { data: access, refetch } = useQuery({
    queryKey: ['photoAccess'],
    queryFn: () => photoLibrary.getAccess(),
  });

  // The user may have changed access in the system settings meanwhile.
  useResumeEffect(refetch);

  /** Resolves to whether any photos can be read. */
  async function ensureAccess() {
    // Android shows its prompt again on every request while access is limited.
    if ((await photoLibrary.getAccess()) === 'undetermined') await photoLibrary.requestAccess();
    return ['granted', 'limited'].includes((await refetch()).data);
  }

  return { access, ensureAccess };
}
