import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

const PAGE_SIZE = 60;

/** The stored analyses, highest score first. A growing limit keeps the order right while a sweep inserts rows. */
export function useAiResults() {
  const { imageChecker } = useServices();
  const [selection, setSelection] = useState({ verdict: null, limit: PAGE_SIZE });
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ['aiAnalyses', selection],
    queryFn: () => imageChecker.listResults(selection),
    placeholderData: keepPreviousData,
  });
  const { analyses = [], verdictCounts = {} } = data ?? {};

  function loadMore() {
    if (analyses.length === selection.limit)
      setSelection({ ...selection, limit: selection.limit + PAGE_SIZE });
  }

  return {
    analyses,
    verdictCounts,
    totalCount: Object.values(verdictCounts).reduce((sum, count) => sum + count, 0),
    selectedVerdict: selection.verdict,
    selectVerdict: (verdict) => setSelection({ verdict, limit: PAGE_SIZE }),
    loadMore,
    isPending,
    isError,
    retryLoad: refetch,
  };
}
