import { useCallback, useMemo, useState } from 'react';
import type { LocalDate } from '../../../domain/localDate';
import {
  containsDate,
  type HistoryPeriodUnit,
  type Period,
  resolvePeriod,
} from '../../../domain/period';
import type { SaleFilter } from '../../../domain/sale';
import { useToday } from '../../../state/contexts';

export type HistoryPeriod = Period<HistoryPeriodUnit>;

/** The current period has no `anchorDate`, so that it follows midnight. */
interface PeriodSelection {
  unit: HistoryPeriodUnit;
  anchorDate?: LocalDate;
}

function toPeriodSelection(period: HistoryPeriod, today: LocalDate): PeriodSelection {
  return containsDate(resolvePeriod(period), today) ? { unit: period.unit } : period;
}

/**
 * Each navigation from the Dashboard passes a new `routePeriod` object, which resets the filter.
 * A tab switch passes the previous object again.
 */
export function useHistoryFilter(routePeriod: HistoryPeriod | undefined) {
  const today = useToday();
  const [appliedRoutePeriod, setAppliedRoutePeriod] = useState<HistoryPeriod>();
  const [{ unit, anchorDate = today }, setSelection] = useState<PeriodSelection>({ unit: 'day' });
  const [searchText, setSearchText] = useState('');
  const [paymentMethod, setPaymentMethod] = useState<SaleFilter['paymentMethod']>();

  const setPeriod = useCallback(
    (period: HistoryPeriod) => setSelection(toPeriodSelection(period, today)),
    [today],
  );

  if (routePeriod && routePeriod !== appliedRoutePeriod) {
    setAppliedRoutePeriod(routePeriod);
    setPeriod(routePeriod);
    setSearchText('');
    setPaymentMethod(undefined);
  }

  const period = useMemo<HistoryPeriod>(() => ({ unit, anchorDate }), [unit, anchorDate]);
  const filter = useMemo<SaleFilter>(
    () => ({
      range: resolvePeriod(period),
      searchText: searchText.trim(),
      paymentMethod,
    }),
    [period, searchText, paymentMethod],
  );

  return { filter, period, searchText, setPeriod, setSearchText, setPaymentMethod };
}
