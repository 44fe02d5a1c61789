import { type Box, createRow, createText, isolateDirection } from '../layout/boxes';
import { COLUMN_GAP, CONTENT_WIDTH } from '../layout/styles';
import type { ReportContext } from '../loadReportContext';

const NO_BREAK_SPACE = '\u00a0';
const PAGE_NUMBER_WIDTH = 150;

/** Its height is the same on every page. */
export function createFooter(context: ReportContext, pageNumber: number, pageCount: number): Box {
  const { businessName, formatter, request, t } = context;
  const rangeText = formatter.formatDateRange(request).replace(/ /g, NO_BREAK_SPACE);
  const description = businessName ? `${isolateDirection(businessName)} · ${rangeText}` : rangeText;
  const pageText = t('reportDocument.page', { pageNumber, pageCount });

  return createRow('footer', [
    createText(description, 'caption', CONTENT_WIDTH - COLUMN_GAP - PAGE_NUMBER_WIDTH),
    createText(pageText, 'caption', PAGE_NUMBER_WIDTH, 'right'),
  ]);
}
