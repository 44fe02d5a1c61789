import { expect, test } from './support/fixtures';
import { readPdfLines } from './support/pdf';
import { addSale, generateMonthlyPdf } from './support/userActions';

test('the first sale of a fresh install persists across a relaunch', async ({ app, page }) => {
  await page.goto(process.env.PREVIEW_URL!);
  await addSale(app);
  await page.getByText('Sale saved').waitFor();

  await app.relaunch();

  await expect(page.getByRole('button', { name: 'January revenue, €7.50' })).toBeVisible();
  const { bytes } = await generateMonthlyPdf(app);
  expect(await readPdfLines(bytes)).toEqual(
    expect.arrayContaining(['22 Jan 2027 Espresso Drinks 3 €2.50 €7.50', 'Grand total €7.50']),
  );
});
