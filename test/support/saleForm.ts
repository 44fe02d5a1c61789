import { confirmPicker, fillField, pressButton } from './interactions';

/** Fills the open sale form, in English. */
export async function fillSaleForm({
  productName = 'Espresso',
  amountText = '2.50',
  quantityText,
  newCategoryName,
  date,
} = {}) {
  await fillField('Product', productName);
  await fillField('Unit price', amountText);
  if (quantityText !== undefined) {
    await fillField('Quantity', quantityText);
  }
  if (newCategoryName !== undefined) {
    await pressButton('New category');
    await fillField('Category name', newCategoryName);
    await pressButton('Add category');
  }
  if (date !== undefined) {
    await pressButton(/^Date,/);
    await confirmPicker(date);
  }
}

export async function openFilledSaleForm(values?) {
  await pressButton('Add sale');
  await fillSaleForm(values);
}

export async function addSale(values?) {
  await openFilledSaleForm(values);
  await pressButton('Save');
}
