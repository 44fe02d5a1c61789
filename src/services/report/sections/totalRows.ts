import { createRow, createText } from '../layout/boxes';
import type { SectionRow } from '../layout/paginateSections';
import { type BoxStyleName, COLUMN_GAP, ROW_WIDTH, type TextStyleName } from '../layout/styles';
import { estimateTextWidth } from '../layout/textMetrics';
import type { ReportContext } from '../loadReportContext';
import type { SalesSnapshot } from '../loadReportData';

export function createTotalRow(
  label: string,
  amount: string,
  boxStyleName: BoxStyleName,
  textStyleName: TextStyleName,
): SectionRow {
  const amountWidth = estimateTextWidth(amount, textStyleName);
  const row = createRow(boxStyleName, [
    createText(label, textStyleName, ROW_WIDTH - COLUMN_GAP - amountWidth),
    createText(amount, textStyleName, amountWidth, 'right'),
  ]);
  return { ...row, isKeptWithPrevious: true };
}

export function createGrandTotalRow(
  { formatter, t }: ReportContext,
  { totals }: SalesSnapshot,
): SectionRow {
  const amount = formatter.formatMoney(totals.revenueMinor);
  return createTotalRow(t('reportDocument.grandTotal'), amount, 'grandTotalRow', 'figure');
}
