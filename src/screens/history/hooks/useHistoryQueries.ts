import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsTabSelected } from '../../../components/layout/useIsTabSelected';
import { containsDate, type DateRange } from '../../../domain/period';
import type { SaleFilter } from '../../../domain/sale';
import type { History, HistoryRequest } from '../../../services/history/loadHistory';
import { useGetHistoryQuery, useGetHistoryTotalsQuery } from '../../../state/historyApi';

function hasRowsWithin(history: History | undefined, range: DateRange): boolean {
  if (!history?.sales.length) {
    return false;
  }
  const { start, end } = history.filter.range;
  return containsDate(range, start) && containsDate(range, end);
}

/**
 * `history` and `paymentTotals` are `undefined` while another period loads. Within a period they
 * keep their previous value until the new one arrives, so that typing does not blank the screen.
 * The rows also stay when the period widens, because they are usually its first rows too.
 */
export function useHistoryQueries(filter: SaleFilter) {
  const isTabSelected = useIsTabSelected();
  const [request, setRequest] = useState<HistoryRequest>({ filter, pageCount: 1 });
  const { range, searchText } = request.filter;
  const historyQuery = useGetHistoryQuery(request, { skip: !isTabSelected });
  const totalsQuery = useGetHistoryTotalsQuery({ range, searchText }, { skip: !isTabSelected });

  // A statement cannot be cancelled. Waiting for it drops the filters that were replaced meanwhile,
  // so fast typing never builds a queue.
  if (request.filter !== filter && !historyQuery.isFetching && !totalsQuery.isFetching) {
    setRequest({ filter, pageCount: 1 });
  }

  function discardOtherPeriod<Result extends { filter: SaleFilter }>(result: Result | undefined) {
    return shallowEqual(result?.filter.range, filter.range) ? result : undefined;
  }

  function loadNextPage() {
    setRequest({ ...request, pageCount: request.pageCount + 1 });
  }

  const canLoadNextPage = historyQuery.currentData?.endCursor && !historyQuery.isFetching;
  const failedQueries = [historyQuery, totalsQuery].filter(query => query.isError);

  return {
    history: hasRowsWithin(historyQuery.data, filter.range)
      ? historyQuery.data
      : discardOtherPeriod(historyQuery.data),
    paymentTotals: discardOtherPeriod(totalsQuery.data)?.paymentTotals,
    isError: failedQueries.length > 0,
    loadNextPage: canLoadNextPage ? loadNextPage : undefined,
    retryQueries: () => failedQueries.forEach(query => query.refetch()),
  };
}
