import { expect, test } from '@playwright/test';
import countBy from 'lodash/countBy';
import { CAFE_PROFILE } from '../dev/sampleData/cafeDataSet';
import { createSale } from '../dev/sampleData/dataSet';
import { createExtremeDataSet } from '../dev/sampleData/extremeDataSet';
import { readPdfLines, readPdfPages } from './support/pdf';
import { NOW, renderReport } from './support/renderReport';

const WIDE_FONT = "'DejaVu Sans', Verdana, sans-serif";
const RENDERER_OPTIONS = {
  'Android’s page width': { paperWidth: 793 },
  'WebKit’s page width': { paperWidth: 744, fontFamily: 'Helvetica, Arial, sans-serif' },
  'the default viewport of iOS': { paperWidth: 980 },
  'a sheet 5% shorter than A4': { aspectRatio: 1.344 },
  'a wide font': { paperWidth: 744, fontFamily: WIDE_FONT },
};

function buildDataSet(saleCount: number, overrides = {}) {
  const product = { productName: 'Espresso', unitAmountMinor: 250, categoryId: null };
  const sales = Array.from({ length: saleCount }, () => createSale(product, NOW, overrides));
  return { profile: CAFE_PROFILE, categories: [], sales };
}

function buildLongNameDataSet() {
  const extremeDataSet = createExtremeDataSet(NOW);
  const sales = [
    ...extremeDataSet.sales,
    ...buildDataSet(80).sales,
    ...buildDataSet(12, { productName: '🍰'.repeat(60) }).sales,
    ...buildDataSet(20, { productName: 'شاي بالنعناع '.repeat(4).trim() }).sales,
  ];
  return { ...extremeDataSet, sales };
}

/** A page that overflows, or a blank one, leaves a sheet that does not end with its own number. */
async function listMisnumberedPages(bytes: Buffer) {
  const pages = await readPdfPages(bytes);
  return pages.filter((text, index) => !text.endsWith(`Page ${index + 1} of ${pages.length}`));
}

test('a report of two merged parts prints every row as typed', async ({ page }) => {
  const dataSet = buildDataSet(1000, { productName: '<b>Tea & "cake"</b>' });

  const bytes = await renderReport(page, dataSet);

  expect(countBy(await readPdfLines(bytes))).toMatchObject({
    'Date Product Category Qty Unit Total': 27,
    '22 Jan 2027 <b>Tea & "cake"</b> Uncategorised 1 2.50 € 2.50 €': 1000,
    'Grand total 2,500.00 €': 1,
    'Corner Café · 1 – 31 January 2027 Page 27 of 27': 1,
  });
  expect(await listMisnumberedPages(bytes)).toEqual([]);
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

for (const kind of ['full', 'summary']) {
  test(`each page of a ${kind} report fits one sheet`, async ({ page }) => {
    for (const [description, rendererOptions] of Object.entries(RENDERER_OPTIONS)) {
      const bytes = await renderReport(page, buildLongNameDataSet(), { kind, ...rendererOptions });

      expect.soft(await listMisnumberedPages(bytes), `with ${description}`).toEqual([]);
    }
  });
}
