import { hasPaymentSplit } from '../../domain/totals';
import { buildRangeTitle } from '../files/exportFiles';
import type { PagedDocument } from './layout/pagedDocument';
import { paginateSections } from './layout/paginateSections';
import { CONTENT_HEIGHT } from './layout/styles';
import type { ReportContext } from './loadReportContext';
import type { SalesSnapshot } from './loadReportData';
import { createKeyFigures, createPaymentSummary } from './sections/figureTiles';
import { createFooter } from './sections/footer';
import { createLetterhead } from './sections/letterhead';
import { createSalesTable } from './sections/salesTable';
import { createSummaryTables } from './sections/summaryTables';

export function buildReportDocument(
  context: ReportContext,
  snapshot: SalesSnapshot,
): PagedDocument {
  const { businessName, kind, language, request, title } = context;
  const sections = [
    createLetterhead(context),
    createKeyFigures(context, snapshot),
    ...(hasPaymentSplit(snapshot.paymentTotals) ? [createPaymentSummary(context, snapshot)] : []),
    ...(kind === 'full'
      ? [createSalesTable(context, snapshot)]
      : createSummaryTables(context, snapshot)),
  ];
  const bodyHeight = CONTENT_HEIGHT - createFooter(context, 1, 1).height;
  const bodies = paginateSections(sections, bodyHeight);

  return {
    title: buildRangeTitle([businessName, title], request, language),
    language,
    pages: bodies.map((body, pageIndex) => ({
      body,
      footer: createFooter(context, pageIndex + 1, bodies.length),
    })),
  };
}
