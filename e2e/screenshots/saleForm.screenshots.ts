import { test } from '../support/fixtures';

test('first sale', async ({ app, page }) => {
  const { t } = app;
  await app.launch();
  await app.pressButton(t('common.addSale'));
  await app.saveScreenshot('form-empty');

  await app.fillField(t('saleForm.unitPrice'), '0');
  await app.pressButton(t('saleForm.newCategory'));
  await app.pressButton(t('common.save'));
  await app.saveScreenshot('form-invalid');

  await app.fillField(t('saleForm.product'), 'Espresso');
  await app.fillField(t('saleForm.unitPrice'), '2.50');
  await page.evaluate(() => window.previewControls.failNextWrite());
  await app.pressButton(t('common.save'));
  await app.saveScreenshot('form-save-failed');

  await app.pressButton(t('common.save'));
  await app.saveScreenshot('form-saved');
});

test('repeat sale', async ({ app, page }) => {
  const { t } = app;
  await app.launch('sample');
  await app.pressButton(t('common.addSale'));
  await app.saveScreenshot('form-frequent-products');

  await app.fillField(t('saleForm.product'), 'Muffin');
  await app.saveScreenshot('form-new-product');

  await app.fillField(t('saleForm.product'), 'esp');
  await app.pressButton(/^Espresso,/);
  await app.fillField(t('saleForm.quantity'), '3');
  await page.getByRole('checkbox', { name: t('common.paymentMethods.cash') }).click();
  await app.saveScreenshot('form-filled');

  await app.pressButton(t('common.close'));
  await app.saveScreenshot('form-discard-dialog');

  await app.pressButton(t('common.discard.cancel'));
  await app.pressButton(t('saleForm.saveAndAddAnother'));
  await app.saveScreenshot('form-add-another');
});

test('editing extreme data', async ({ app, page }) => {
  await app.launch('extreme');
  await page.getByRole('button', { name: /×/ }).first().click();
  await app.saveScreenshot('form-edit-extreme');

  await page.getByRole('textbox', { name: app.t('saleForm.note') }).focus();
  await app.saveScreenshot('form-edit-extreme-note');
});
