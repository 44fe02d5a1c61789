import type { Page } from '@playwright/test';
import type { DataSet } from '../../dev/sampleData/dataSet';
import { storeDataSet } from '../../dev/sampleData/storeDataSet';
import { createReportRequest } from '../../src/domain/report';
import { updateSettings } from '../../src/services/database/settingsRepository';
import { openStorage } from '../../src/services/openStorage';
import { createReportPdf } from '../../src/services/report/createReportPdf';
import { createFakeFileStorage } from '../../test/fakes/fakeFileStorage';
import { createTestDatabase } from '../../test/support/database';

export const NOW = '2027-01-22T14:32:00';
const A4_ASPECT_RATIO = 842 / 595;

/** Imitates another platform's web view: its CSS size of an A4 page, and its system font. */
function createPdfRenderer(
  page: Page,
  fileStorage,
  { paperWidth = 794, aspectRatio = A4_ASPECT_RATIO, fontFamily },
) {
  return {
    async renderPdf(html: string) {
      await page.setContent(html);
      if (fontFamily) {
        await page.addStyleTag({ content: `body { font-family: ${fontFamily}; }` });
      }
      const bytes = await page.pdf({ width: paperWidth, height: paperWidth * aspectRatio });
      fileStorage.files.set('/cache/part.pdf', bytes);
      return '/cache/part.pdf';
    },
  };
}

/** Runs the report service in Node, without the screens, and returns the PDF of January 2027. */
export async function renderReport(
  page: Page,
  dataSet: DataSet,
  { kind = 'full', settings, ...rendererOptions } = {},
) {
  const fileStorage = createFakeFileStorage();
  const services = {
    clock: { getNow: () => NOW },
    database: createTestDatabase(),
    deviceLocale: {
      getLanguage: () => 'en',
      getCurrencyCode: () => 'EUR',
      uses24HourClock: () => true,
    },
    fileStorage,
    pdfRenderer: createPdfRenderer(page, fileStorage, rendererOptions),
  };
  await openStorage(services);
  await updateSettings(services.database, { currencyPosition: 'after', ...settings });
  await storeDataSet(services.database, dataSet, null);

  const request = createReportRequest('monthly', '2027-01-22');
  const { path } = await createReportPdf(services, request, kind, {
    reportProgress: async () => {},
  });
  return fileStorage.files.get(path);
}
