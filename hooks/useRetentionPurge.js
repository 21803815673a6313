import { useCallback, useLayoutEffect } from 'react';

import { showToast } from '../components/Toast';
import { useServices } from '../contexts/ServicesContext';
import { getText } from '../locales';
import { useResumeEffect } from './useResumeEffect';

/** Deletes expired scans at launch and on each resume. */
export function useRetentionPurge() {
  const { clinicalMode } = useServices();
  const purgeScans = useCallback(() => {
    clinicalMode.purgeExpiredScans().catch(() => showToast(getText('clinical.retention.purgeFailed')));
  }, [clinicalMode]);

  // A layout effect queues the purge ahead of the first screen's queries, so no expired scan is shown.
  useLayoutEffect(purgeScans, [purgeScans]);
  useResumeEffect(purgeScans);
}
