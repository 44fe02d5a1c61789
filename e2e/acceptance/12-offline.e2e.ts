import { expect, test } from '../support/fixtures';
import { locateSaleRows } from '../support/history';
import { readPdfLines } from '../support/pdf';
import { addSale, generateMonthlyPdf } from '../support/userActions';

test.describe('Acceptance check 12: offline', () => {
  test('reports sales that were added, edited or deleted without a request', async ({
    app,
    page,
  }) => {
    await app.launch();
    // A phone has the fonts in its bundle, and a native renderer in place of /render-pdf.
    await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
    const blockedUrls: string[] = [];
    await page.context().route(
      url => url.href !== new URL('/render-pdf', process.env.PREVIEW_URL).href,
      route => {
        blockedUrls.push(route.request().url());
        return route.abort('internetdisconnected');
      },
    );

    await addSale(app);
    await addSale(app, { productName: 'Quiche', categoryName: 'Lunch' });
    await app.openTab('History');
    await locateSaleRows(page).filter({ hasText: 'Espresso' }).click();
    await app.fillField('Quantity', '4');
    await app.pressButton('Save');
    await locateSaleRows(page).filter({ hasText: 'Quiche' }).click();
    await app.pressButton('Delete sale');
    const { bytes } = await generateMonthlyPdf(app);

    expect(await readPdfLines(bytes)).toEqual(
      expect.arrayContaining([
        '22 Jan 2027 Espresso Drinks 4 2.50 € 10.00 €',
        'Grand total 10.00 €',
      ]),
    );
    expect(blockedUrls).toEqual([]);
  });
});
