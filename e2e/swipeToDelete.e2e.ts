import { expect, test } from './support/fixtures';
import { dragRow, locateSaleRows } from './support/history';

test.beforeEach(async ({ app }) => {
  await app.launch({ saleCount: 2, seed: 1 });
  await app.openTab('History');
});

test('a drag to the left deletes the sale', async ({ page }) => {
  const rows = locateSaleRows(page);
  const remainingText = await rows.last().textContent();
  await dragRow(rows.first(), -150);

  await page.mouse.up();

  await expect(rows).toHaveText([remainingText!]);
});

test('Undo returns the row to its position', async ({ app, page }) => {
  const row = locateSaleRows(page).last();
  const expectedBox = await row.boundingBox();
  await dragRow(row, -150);
  await page.mouse.up();

  await app.pressButton('Undo');

  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('the row slides back after a short drag', async ({ page }) => {
  const row = locateSaleRows(page).last();
  const expectedBox = await row.boundingBox();
  await dragRow(row, -60);
  await page.getByText('Delete', { exact: true }).waitFor();

  await page.mouse.up();

  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('a tap opens the edit form', async ({ page }) => {
  await locateSaleRows(page).first().click();

  await expect(page.getByRole('heading', { name: 'Edit sale' })).toBeVisible();
});
