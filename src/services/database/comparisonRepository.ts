import { getDatePart, getStartOfDay, type LocalDateTime } from '../../domain/localDate';
import type { SaleTotals } from '../../domain/money';
import { type DateRange, resolvePeriod } from '../../domain/period';
import type { Database } from './database';
import { selectRow } from './selectRow';
import { TOTALS_COLUMNS } from './totalsRepository';

export interface PartialMonthTotals extends SaleTotals {
  range: DateRange;
}

/** Totals the month of `cutoff` from its first day up to `cutoff`, inclusive. */
export async function getPartialMonthTotals(
  database: Database,
  cutoff: LocalDateTime,
): Promise<PartialMonthTotals> {
  const end = getDatePart(cutoff);
  const { start } = resolvePeriod({ unit: 'month', anchorDate: end });
  const totals = await selectRow<SaleTotals>(database, {
    sql: `SELECT ${TOTALS_COLUMNS} FROM sales WHERE deleted_at IS NULL AND sold_at BETWEEN ? AND ?`,
    parameters: [getStartOfDay(start), cutoff],
  });
  return { ...totals, range: { start, end } };
}
