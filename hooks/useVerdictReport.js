import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { maskReport } from '../utils/maskReport';
import { useSettings } from './useSettings';

/** The report of `scanId`, already masked in clinical mode, so that no component receives PHI to show. */
export function useVerdictReport(scanId) {
  const { verdictReports } = useServices();
  const { clinicalMode } = useSettings();
  const unmaskedReport = useStore(verdictReports.store, (reports) => reports.get(scanId));
  const query = useQuery({
    queryKey: ['verdictReport', scanId],
    queryFn: () => verdictReports.openReport(scanId),
    enabled: !unmaskedReport,
  });

  useEffect(() => () => verdictReports.closeReport(scanId), [verdictReports, scanId]);

  const report = useMemo(
    () => (clinicalMode && unmaskedReport?.scan.phiFound ? maskReport(unmaskedReport) : unmaskedReport),
    [clinicalMode, unmaskedReport],
  );
  if (report) return { report };
  return { isMissing: query.data === false, isError: query.isError, retryLoad: query.refetch };
}
