import {
  createTestReport,
  getRenderedPages,
  seedLargeMonth,
} from '../../../test/support/reportDocument';
import { TaskCancelledError } from '../task';

// Jest cannot run import(), so the same library is loaded with require.
jest.mock('./loadPdfLibrary', () => ({ loadPdfLibrary: async () => require('@cantoo/pdf-lib') }));

const GLOBALS_MISSING_FROM_HERMES = [
  'TextDecoder',
  'structuredClone',
  'crypto',
  'CompressionStream',
];
const SALE_COUNT = 1200;

let PDFDocument;

beforeAll(async () => {
  // sql.js needs TextDecoder to load; the PDF library must load without it.
  await seedLargeMonth(0);
  GLOBALS_MISSING_FROM_HERMES.forEach(name => delete global[name]);
  delete Array.prototype.toSorted;
  ({ PDFDocument } = require('@cantoo/pdf-lib'));
});

// The PDF library yields through setTimeout.
beforeEach(() => jest.useRealTimers());

/** Renders blank pages, each as many points wide as its printed page number. */
async function renderNumberedPages(fileStorage, html) {
  const pdf = await PDFDocument.create();
  for (const [, pageNumber] of html.matchAll(/Page (\d+) of/g)) {
    pdf.addPage([Number(pageNumber), 842]);
  }
  await fileStorage.writeBase64('/cache/part.pdf', await pdf.saveAsBase64());
  return '/cache/part.pdf';
}

async function seedTwoPartReport() {
  const services = await seedLargeMonth(SALE_COUNT);
  services.pdfRenderer.renderPdf.mockImplementation(html =>
    renderNumberedPages(services.fileStorage, html),
  );
  return services;
}

test('renders at most 25 pages at a time', async () => {
  const services = await seedTwoPartReport();

  await createTestReport(services);

  const { calls } = services.pdfRenderer.renderPdf.mock;
  expect(calls.map(([html]) => html.match(/<section>/g).length)).toEqual([25, 7]);
});

test('renders each sale in exactly one part', async () => {
  const services = await seedTwoPartReport();

  await createTestReport(services);

  expect(
    getRenderedPages(services)
      .join()
      .match(/ Jan 2027/g),
  ).toHaveLength(1200);
});

test('merges the pages in order without the globals that Hermes lacks', async () => {
  const services = await seedTwoPartReport();

  const { path } = await createTestReport(services);

  const mergedPdf = await PDFDocument.load(await services.fileStorage.readBase64(path));
  expect(mergedPdf.getPages().map(page => page.getWidth())).toEqual(
    Array.from({ length: 32 }, (_, index) => index + 1),
  );
});

test('reports progress between parts', async () => {
  const fractions = new Set();

  await createTestReport(await seedTwoPartReport(), {
    reportProgress: async fraction => fractions.add(fraction),
  });

  expect([...fractions]).toEqual([0, 0.5, 1]);
});

test('leaves only the merged file', async () => {
  const services = await seedTwoPartReport();

  const { path } = await createTestReport(services);

  expect([...services.fileStorage.files.keys()]).toEqual([path]);
});

test('leaves no file when the second part fails', async () => {
  const services = await seedTwoPartReport();
  services.pdfRenderer.renderPdf
    .mockImplementationOnce(html => renderNumberedPages(services.fileStorage, html))
    .mockRejectedValueOnce(new Error('timed out'));

  await expect(createTestReport(services)).rejects.toThrow('timed out');

  expect(services.fileStorage.files.size).toBe(0);
});

describe('cancellation during the first part', () => {
  async function createCancelledReport() {
    const services = await seedTwoPartReport();
    async function reportProgress(fraction) {
      if (fraction > 0) {
        throw new TaskCancelledError();
      }
    }
    await expect(createTestReport(services, { reportProgress })).rejects.toThrow(
      TaskCancelledError,
    );
    return services;
  }

  test('renders no further part', async () => {
    const { pdfRenderer } = await createCancelledReport();

    expect(pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });

  test('leaves no file', async () => {
    const { fileStorage } = await createCancelledReport();

    expect(fileStorage.files.size).toBe(0);
  });
});
