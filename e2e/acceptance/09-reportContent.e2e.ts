import path from 'node:path';
import { expect, test } from '../support/fixtures';
import { listImageSizes, readPdfLines } from '../support/pdf';
import { addSale, generateMonthlyPdf } from '../support/userActions';

const LOGO_PATH = path.join(__dirname, '../../dev/sampleData/logo.svg');

test.describe('Acceptance check 9: report content', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    await addSale(app);
    await addSale(app, {
      productName: 'Quiche',
      amountText: '6',
      quantityText: '2',
      categoryName: 'Lunch',
    });
    page.once('filechooser', fileChooser => fileChooser.setFiles(LOGO_PATH));
    await app.openTab('Settings');
    await app.pressButton(/Add your name and logo/);
    await app.pressButton('Add a logo');
    await page.getByRole('button', { name: 'Remove logo' }).waitFor();
    await app.fillField('Company', 'Corner Café');
    await app.pressButton('Save');
  });

  test('shares a branded PDF whose totals match the Dashboard', async ({ app, page }) => {
    await app.openTab('Dashboard');
    await expect(page.getByRole('button', { name: 'January revenue, 19.50 €' })).toBeVisible();

    const { bytes } = await generateMonthlyPdf(app);

    const lines = await readPdfLines(bytes);
    expect(lines).toContain('Corner Café Monthly sales report');
    expect(await listImageSizes(bytes, 1)).toEqual([{ width: 512, height: 512 }]);
    expect(lines.filter(line => line.includes('total'))).toEqual([
      'Subtotal · Lunch 12.00 €',
      'Subtotal · Drinks 7.50 €',
      'Grand total 19.50 €',
    ]);
  });
});
