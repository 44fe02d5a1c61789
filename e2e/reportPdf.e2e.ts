import { expect, test } from '@playwright/test';
import { CAFE_PROFILE } from '../dev/sampleData/cafeDataSet';
import { createSale } from '../dev/sampleData/dataSet';
import { createExtremeDataSet } from '../dev/sampleData/extremeDataSet';
import { readPdfLines, readPdfPages } from './support/pdf';
import { NOW, renderReport } from './support/renderReport';

const ESPRESSO_ROW = '22 Jan 2027 Espresso Uncategorised 1 2.50 € 2.50 €';
const WIDE_FONT = "'DejaVu Sans', Verdana, sans-serif";

function buildDataSet(saleCount: number, overrides = {}) {
  const product = { productName: 'Espresso', unitAmountMinor: 250, categoryId: null };
  const sales = Array.from({ length: saleCount }, () => createSale(product, NOW, overrides));
  return { profile: CAFE_PROFILE, categories: [], sales };
}

/** A page that overflows, or a blank one, leaves a sheet that does not end with its own number. */
async function listMisnumberedPages(bytes: Buffer) {
  const pages = await readPdfPages(bytes);
  return pages.filter((text, index) => !text.endsWith(`Page ${index + 1} of ${pages.length}`));
}

for (const { saleCount, pageCount, grandTotal } of [
  { saleCount: 200, pageCount: 6, grandTotal: 'Grand total 500.00 €' },
  { saleCount: 1000, pageCount: 26, grandTotal: 'Grand total 2,500.00 €' },
]) {
  test.describe(`${saleCount} sales`, () => {
    test.describe.configure({ mode: 'default' });
    let pages: string[];
    let lines: string[];

    test.beforeAll(async ({ browser }) => {
      const page = await browser.newPage();
      pages = await readPdfPages(await renderReport(page, buildDataSet(saleCount)));
      lines = pages.join('\n').split('\n');
      await page.close();
    });

    test('have one row each', () => {
      expect(lines.filter(line => line === ESPRESSO_ROW)).toHaveLength(saleCount);
    });

    test('have column headings on every page', () => {
      expect(pages).toEqual(
        Array(pageCount).fill(expect.stringContaining('Date Product Category Qty Unit Total')),
      );
    });

    test('have one grand total', () => {
      expect(lines.filter(line => line.startsWith('Grand total'))).toEqual([grandTotal]);
    });
  });
}

test('prints markup as typed', async ({ page }) => {
  const bytes = await renderReport(page, buildDataSet(1, { productName: '<b>Tea & "cake"</b>' }));

  expect(await readPdfLines(bytes)).toContain(
    '22 Jan 2027 <b>Tea & "cake"</b> Uncategorised 1 2.50 € 2.50 €',
  );
});

test('keeps the largest amounts on one line', async ({ page }) => {
  const dataSet = buildDataSet(1, { unitAmountMinor: 999_999_999, quantity: 9999 });

  const bytes = await renderReport(page, dataSet, {
    settings: { currencySymbol: 'FCFA' },
    fontFamily: WIDE_FONT,
  });

  // The total and average tiles, the row, its subtotal and the grand total.
  const lines = await readPdfLines(bytes);
  expect(lines.filter(line => line.endsWith('99,989,999,900.01 FCFA'))).toHaveLength(5);
});

for (const [rendererName, rendererOptions] of Object.entries({
  'Android’s page width': { paperWidth: 793 },
  'WebKit’s page width': { paperWidth: 744, fontFamily: 'Helvetica, Arial, sans-serif' },
  'the default viewport of iOS': { paperWidth: 980 },
  'a wide font': { paperWidth: 744, fontFamily: WIDE_FONT },
})) {
  for (const kind of ['full', 'summary']) {
    test(`each page of a ${kind} report fits one sheet with ${rendererName}`, async ({ page }) => {
      const extremeDataSet = createExtremeDataSet(NOW);
      const sales = [
        ...extremeDataSet.sales,
        ...buildDataSet(80).sales,
        ...buildDataSet(12, { productName: '🍰'.repeat(60) }).sales,
        ...buildDataSet(20, { productName: 'شاي بالنعناع '.repeat(4).trim() }).sales,
      ];

      const bytes = await renderReport(
        page,
        { ...extremeDataSet, sales },
        { kind, ...rendererOptions },
      );

      expect(await listMisnumberedPages(bytes)).toEqual([]);
    });
  }
}
