import { JANUARY_2027 } from '../../../test/support/builders';
import { openTestDatabase } from '../../../test/support/database';
import { listCategoryPaymentTotals, listDatedHourTotals } from './reportTotalsRepository';
import { markSaleDeleted } from './saleDeletionRepository';

describe('listCategoryPaymentTotals', () => {
  test('totals each pair that has sales', async () => {
    const database = await openTestDatabase([
      { categoryName: 'Drinks', paymentMethod: 'cash', unitAmountMinor: 250, quantity: 3 },
      { categoryName: 'Drinks', paymentMethod: 'cash', unitAmountMinor: 100 },
      { categoryName: 'Bakery', paymentMethod: null, unitAmountMinor: 190 },
      { categoryName: null, paymentMethod: 'card', unitAmountMinor: 400 },
    ]);

    expect(await listCategoryPaymentTotals(database, JANUARY_2027)).toMatchObject([
      { categoryName: null, paymentMethod: 'card', revenueMinor: 400, saleCount: 1 },
      { categoryName: 'Bakery', paymentMethod: null, revenueMinor: 190, saleCount: 1 },
      { categoryName: 'Drinks', paymentMethod: 'cash', revenueMinor: 850, saleCount: 2 },
    ]);
  });

  test('leaves out a deleted sale', async () => {
    const database = await openTestDatabase([{ id: 'deleted' }]);
    await markSaleDeleted(database, 'deleted');

    expect(await listCategoryPaymentTotals(database, JANUARY_2027)).toEqual([]);
  });

  test('reads only the index entries of the range', async () => {
    const database = await openTestDatabase();
    const execute = jest.spyOn(database, 'execute');
    await listCategoryPaymentTotals(database, JANUARY_2027);
    const [{ sql, parameters }] = execute.mock.lastCall;

    const plan = await database.execute({ sql: `EXPLAIN QUERY PLAN ${sql}`, parameters });

    const saleSteps = plan.map(step => step.detail).filter(detail => detail.includes('sales'));
    expect([...new Set(saleSteps)]).toEqual([
      'SEARCH sales USING COVERING INDEX sales_by_category ' +
        '(category_id=? AND payment_method=? AND deleted_at=? AND sold_at>? AND sold_at<?)',
    ]);
  });
});

test('listDatedHourTotals starts a new group on the hour', async () => {
  const database = await openTestDatabase([
    { soldAt: '2027-01-04T09:00:00' },
    { soldAt: '2027-01-04T08:00:00' },
    { soldAt: '2027-01-04T08:59:59' },
  ]);

  expect(await listDatedHourTotals(database, JANUARY_2027)).toEqual([
    { date: '2027-01-04', hour: 8, revenueMinor: 500, saleCount: 2 },
    { date: '2027-01-04', hour: 9, revenueMinor: 250, saleCount: 1 },
  ]);
});
