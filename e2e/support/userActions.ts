import type { AppDriver } from './fixtures';

/** Saves a sale in a new category. By default, Espresso at 2.50 × 3 in Drinks. */
export async function addSale(
  app: AppDriver,
  {
    productName = 'Espresso',
    amountText = '2.50',
    quantityText = '3',
    categoryName = 'Drinks',
  } = {},
) {
  await app.pressButton('Add sale');
  await app.fillField('Product', productName);
  await app.fillField('Unit price', amountText);
  await app.fillField('Quantity', quantityText);
  await app.pressButton('New category');
  await app.fillField('Category name', categoryName);
  await app.pressButton('Add category');
  await app.pressButton('Save');
}

/** Returns the file that reaches the share sheet. Reports opens on the current month. */
export async function generateMonthlyPdf(app: AppDriver) {
  await app.openTab('Reports');
  return app.receiveSharedFile(() => app.pressButton('Generate PDF'));
}
