import { useEffect } from 'react';
import { useIsTabSelected } from '../../../components/layout/useIsTabSelected';
import { useToday } from '../../../state/contexts';
import { dashboardEndpoints, useGetDashboardQuery, usePrefetch } from '../../../state/dashboardApi';
import { selectDataOrError } from '../../../state/selectDataOrError';

/** Longer than the visible tab takes to update, shorter than the owner takes to switch tabs. */
const HIDDEN_REFRESH_DELAY_MS = 400;

/**
 * While the tab is hidden, a write evicts the figures instead of refetching them ahead of the
 * visible tab's queries. They are prefetched after a delay, so that a return shows current ones.
 */
export function useDashboardQuery() {
  const today = useToday();
  const isTabSelected = useIsTabSelected();
  const prefetchDashboard = usePrefetch('getDashboard');
  const { isPrefetchNeeded } = dashboardEndpoints.getDashboard.useQueryState(today, {
    selectFromResult: query => ({ isPrefetchNeeded: query.isUninitialized && !isTabSelected }),
  });

  useEffect(() => {
    if (!isPrefetchNeeded) {
      return;
    }
    const timeoutId = setTimeout(() => prefetchDashboard(today), HIDDEN_REFRESH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPrefetchNeeded, prefetchDashboard, today]);

  return useGetDashboardQuery(today, { skip: !isTabSelected, selectFromResult: selectDataOrError });
}
