import { expect, test } from './support/fixtures';
import { readPdfLines } from './support/pdf';
import { addSale, generateMonthlyPdf } from './support/userActions';

test.describe('the first sale of a fresh install, after a relaunch', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto(process.env.PREVIEW_URL!);
    await addSale(app);
    await page.getByText('Sale saved').waitFor();
    await app.relaunch();
  });

  test('is on the Dashboard', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'January revenue, €7.50' })).toBeVisible();
  });

  test('is in the monthly PDF', async ({ app }) => {
    const { bytes } = await generateMonthlyPdf(app);

    expect(await readPdfLines(bytes)).toEqual(
      expect.arrayContaining(['22 Jan 2027 Espresso Drinks 3 €2.50 €7.50', 'Grand total €7.50']),
    );
  });
});
