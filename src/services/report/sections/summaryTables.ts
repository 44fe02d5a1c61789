import groupBy from 'lodash/groupBy';
import { type SaleTotals, sumTotals } from '../../../domain/money';
import { countDays, resolvePeriod } from '../../../domain/period';
import { capitalizeText } from '../../../i18n/dateFormat';
import type { Section } from '../layout/paginateSections';
import type { ReportContext } from '../loadReportContext';
import type { SalesSnapshot } from '../loadReportData';
import { type BarTableEntry, createBarTable } from './barTable';
import { createGrandTotalRow } from './totalRows';

/** A longer range is totalled by month. */
const MAX_LISTED_DAY_COUNT = 31;

function toEntry(label: string, { saleCount, revenueMinor }: SaleTotals): BarTableEntry {
  return { label, count: saleCount, revenueMinor };
}

/** Names the dates of a month that the report covers only in part. `month` is `YYYY-MM`. */
function formatMonthLabel({ formatter, request }: ReportContext, month: string): string {
  const { start, end } = resolvePeriod({ unit: 'month', anchorDate: `${month}-01` });
  if (request.start <= start && end <= request.end) {
    return capitalizeText(formatter.formatDate(start, 'monthYear'));
  }
  return formatter.formatDateRange({
    start: request.start > start ? request.start : start,
    end: request.end < end ? request.end : end,
  });
}

function listMonthEntries(context: ReportContext, { dailyTotals }: SalesSnapshot): BarTableEntry[] {
  const daysByMonth = groupBy(dailyTotals, totals => totals.date.slice(0, 7));
  return Object.entries(daysByMonth).map(([month, days]) =>
    toEntry(formatMonthLabel(context, month), sumTotals(days)),
  );
}

function listDayEntries(
  { formatter }: ReportContext,
  { dailyTotals }: SalesSnapshot,
): BarTableEntry[] {
  return dailyTotals.map(totals =>
    toEntry(capitalizeText(formatter.formatDate(totals.date, 'weekdayDayMonth')), totals),
  );
}

function createPeriodTable(context: ReportContext, snapshot: SalesSnapshot): Section {
  const { request, t } = context;
  const isByDay = countDays(request) <= MAX_LISTED_DAY_COUNT;
  const table = createBarTable(context, {
    heading: t(isByDay ? 'reportDocument.byDay' : 'reportDocument.byMonth'),
    labelHeading: t(isByDay ? 'reportDocument.date' : 'reportDocument.month'),
    countHeading: t('reportDocument.saleCount'),
    entries: isByDay ? listDayEntries(context, snapshot) : listMonthEntries(context, snapshot),
    barField: 'revenueMinor',
  });
  return { ...table, rows: [...table.rows, createGrandTotalRow(context, snapshot)] };
}

export function createSummaryTables(context: ReportContext, snapshot: SalesSnapshot): Section[] {
  const { t } = context;
  return [
    createBarTable(context, {
      heading: t('reportDocument.byCategory'),
      labelHeading: t('reportDocument.category'),
      countHeading: t('reportDocument.saleCount'),
      entries: snapshot.categoryTotals.map(totals =>
        toEntry(totals.categoryName ?? t('common.uncategorized'), totals),
      ),
      barField: 'revenueMinor',
    }),
    createBarTable(context, {
      heading: t('reportDocument.topProducts'),
      labelHeading: t('reportDocument.product'),
      countHeading: t('reportDocument.quantity'),
      entries: snapshot.topProducts.map(({ productName, quantity, revenueMinor }) => ({
        label: productName,
        count: quantity,
        revenueMinor,
      })),
      barField: 'count',
    }),
    createPeriodTable(context, snapshot),
  ];
}
