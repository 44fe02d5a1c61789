import { buildSaleDraft } from '../../../test/support/builders';
import { listStoredSales, openTestDatabase } from '../../../test/support/database';
import { setNow } from '../../../test/support/time';
import { listCategories } from './categoryRepository';
import { listLatestSales, saveSale } from './saleRepository';

test('stores one sale when the same draft is saved twice', async () => {
  const database = await openTestDatabase();
  const draft = buildSaleDraft();

  await Promise.all([saveSale(database, draft), saveSale(database, draft)]);

  expect(await listStoredSales(database)).toHaveLength(1);
});

test('keeps the creation time of an edited sale', async () => {
  const database = await openTestDatabase([{ id: 'sale-1' }]);
  setNow('2027-01-23T09:00:00');

  await saveSale(database, buildSaleDraft({ id: 'sale-1' }));

  expect(await listStoredSales(database)).toMatchObject([
    { createdAt: '2027-01-22T13:32:00.000Z', updatedAt: '2027-01-23T08:00:00.000Z' },
  ]);
});

test('reuses a category whose name differs only in case', async () => {
  const database = await openTestDatabase([{ categoryName: 'Épicerie' }]);

  await saveSale(database, buildSaleDraft({ categoryName: 'éPICERIE' }));

  expect(await listCategories(database)).toMatchObject([{ name: 'Épicerie', saleCount: 2 }]);
});

test('moves the sale count when a sale changes category', async () => {
  const database = await openTestDatabase([{ id: 'sale-1', categoryName: 'Drinks' }]);

  await saveSale(database, buildSaleDraft({ id: 'sale-1', categoryName: 'Lunch' }));

  expect(await listCategories(database)).toMatchObject([{ saleCount: 0 }, { saleCount: 1 }]);
});

test('stores SQL in a product name as text', async () => {
  const database = await openTestDatabase([{ productName: "'); DROP TABLE sales; --" }]);

  expect(await listStoredSales(database)).toMatchObject([
    { productName: "'); DROP TABLE sales; --" },
  ]);
});

test.each([
  { productName: '' },
  { unitAmountMinor: 0 },
  { unitAmountMinor: 2.5 },
  { quantity: 10_000 },
  { paymentMethod: 'cheque' },
  { soldAt: '2027-01-22' },
])('refuses %j by a constraint', async invalidFields => {
  const database = await openTestDatabase();

  await expect(saveSale(database, buildSaleDraft(invalidFields))).rejects.toThrow('CHECK');
});

test('lists sales of the same second with the last logged first', async () => {
  const database = await openTestDatabase([{ productName: 'Tea' }, { productName: 'Latte' }]);

  const sales = await listLatestSales(database, 5);

  expect(sales.map(sale => sale.productName)).toEqual(['Latte', 'Tea']);
});
