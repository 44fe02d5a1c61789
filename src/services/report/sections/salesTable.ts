import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import { getDatePart, type LocalDate } from '../../../domain/localDate';
import { calculateLineTotal } from '../../../domain/money';
import { createRow, createText, isolateDirection } from '../layout/boxes';
import type { Section } from '../layout/paginateSections';
import type { ReportContext } from '../loadReportContext';
import type { SalesSnapshot } from '../loadReportData';
import { layOutSaleColumns, type SaleCells } from './saleColumns';
import { createGrandTotalRow, createTotalRow } from './totalRows';

interface CategoryGroup {
  sales: SaleCells[];
  subtotalLabel: string;
  subtotal: string;
}

function formatCategoryGroups(
  { formatter, t }: ReportContext,
  snapshot: SalesSnapshot,
): CategoryGroup[] {
  // Thousands of rows share a few dates and amounts.
  const formatDate = memoize((date: LocalDate) => formatter.formatDate(date, 'dayShortMonthYear'));
  const formatMoney = memoize(formatter.formatMoney);
  const formatInteger = memoize(formatter.formatInteger);
  const salesByCategoryId = groupBy(snapshot.sales, sale => sale.categoryId ?? '');

  return snapshot.categoryTotals.map(({ categoryId, categoryName, revenueMinor }) => {
    const category = categoryName ?? t('common.uncategorized');
    return {
      sales: (salesByCategoryId[categoryId ?? ''] ?? []).map(sale => ({
        date: formatDate(getDatePart(sale.soldAt)),
        product: sale.productName,
        category,
        quantity: formatInteger(sale.quantity),
        unitAmount: formatMoney(sale.unitAmountMinor),
        total: formatMoney(calculateLineTotal(sale)),
      })),
      subtotalLabel: t('reportDocument.subtotal', { category: isolateDirection(category) }),
      subtotal: formatMoney(revenueMinor),
    };
  });
}

export function createSalesTable(context: ReportContext, snapshot: SalesSnapshot): Section {
  const groups = formatCategoryGroups(context, snapshot);
  const columns = layOutSaleColumns(groups.flatMap(group => group.sales)).map(
    ({ name, width, alignment }) => ({
      name,
      heading: createText(context.t(`reportDocument.${name}`), 'columnHeading', width, alignment),
      createCell: memoize((text: string) => createText(text, 'body', width, alignment)),
    }),
  );

  const rows = groups.flatMap(({ sales, subtotalLabel, subtotal }, groupIndex) => {
    const subtotalStyle = groupIndex === groups.length - 1 ? 'lastSubtotalRow' : 'subtotalRow';
    const saleRows = sales.map(sale => {
      const cells = columns.map(column => column.createCell(sale[column.name]));
      return createRow('bodyRow', cells);
    });
    return [...saleRows, createTotalRow(subtotalLabel, subtotal, subtotalStyle, 'strong')];
  });

  const headings = columns.map(column => column.heading);
  return {
    headerRows: [createRow('headerRow', headings)],
    rows: [...rows, createGrandTotalRow(context, snapshot)],
  };
}
