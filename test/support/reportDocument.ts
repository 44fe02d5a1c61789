import unescapeHtml from 'lodash/unescape';
import { createReportRequest } from '../../src/domain/report';
import { createReportPdf } from '../../src/services/report/createReportPdf';
import { insertIdenticalSales } from './bulkSales';
import { seedServices } from './seedServices';

/** By default, the full report of January 2027. */
export function createTestReport(
  services,
  {
    request = createReportRequest('monthly', '2027-01-22'),
    kind = 'full',
    reportProgress = async () => {},
  } = {},
) {
  return createReportPdf(services, request, kind, { reportProgress });
}

/** Fake services that hold `saleCount` sales in January 2027. */
export async function seedLargeMonth(saleCount: number) {
  const services = await seedServices();
  await insertIdenticalSales(services.database, saleCount);
  return services;
}

function extractPageText(pageHtml: string): string {
  return Array.from(pageHtml.matchAll(/<p [^>]*>([^<]+)<\/p>/g), match => unescapeHtml(match[1]))
    .join(' | ')
    .replace(/\u00a0/g, ' ')
    .replace(/[\u2068\u2069]/g, '');
}

/** The text of each page that the fake renderer received, with " | " between its cells. */
export function getRenderedPages(services): string[] {
  return services.pdfRenderer.renderPdf.mock.calls
    .flatMap(([html]) => html.split('<section>').slice(1))
    .map(extractPageText);
}

/** Takes the options of both `seedServices` and `createTestReport`. */
export async function renderReportPages(options): Promise<string[]> {
  const services = await seedServices({ sales: [{}], ...options });
  await createTestReport(services, options);
  return getRenderedPages(services);
}
