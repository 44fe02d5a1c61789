import { JANUARY_2027 } from '../../../test/support/builders';
import { insertIdenticalSales } from '../../../test/support/bulkSales';
import { openTestDatabase } from '../../../test/support/database';
import { markSaleDeleted } from './saleDeletionRepository';
import { forEachSalePage, getSaleDateRange } from './saleExportRepository';

async function listIdPages(database) {
  const pages = [];
  await forEachSalePage(database, JANUARY_2027, async sales => {
    pages.push(sales.map(sale => sale.id));
  });
  return pages;
}

describe('forEachSalePage', () => {
  test('visits the sales of the range, oldest first', async () => {
    const database = await openTestDatabase([
      { id: 'after', soldAt: '2027-02-01T00:00:00' },
      { id: 'last', soldAt: '2027-01-31T23:59:59' },
      { id: 'first', soldAt: '2027-01-01T00:00:00' },
      { id: 'before', soldAt: '2026-12-31T23:59:59' },
    ]);

    expect(await listIdPages(database)).toEqual([['first', 'last']]);
  });

  test('continues within one second across pages', async () => {
    const database = await openTestDatabase();
    await insertIdenticalSales(database, 2000);

    const pages = await listIdPages(database);

    expect(pages.map(ids => [ids[0], ids.at(-1)])).toEqual([
      ['sale-1', 'sale-1000'],
      ['sale-1001', 'sale-2000'],
    ]);
  });

  test('reaches a later sale that was logged before the previous page', async () => {
    const database = await openTestDatabase([{ id: 'latest', soldAt: '2027-01-22T12:00:00' }]);
    await insertIdenticalSales(database, 1000, '2027-01-21T12:00:00');

    expect((await listIdPages(database))[1]).toEqual(['latest']);
  });
});

describe('getSaleDateRange', () => {
  test('is null without sales', async () => {
    expect(await getSaleDateRange(await openTestDatabase())).toBeNull();
  });

  test('spans the sales that are not deleted', async () => {
    const database = await openTestDatabase([
      { soldAt: '2027-01-05T10:00:00' },
      { soldAt: '2025-03-09T10:00:00' },
      { id: 'deleted', soldAt: '2020-01-01T10:00:00' },
    ]);
    await markSaleDeleted(database, 'deleted');

    expect(await getSaleDateRange(database)).toEqual({ start: '2025-03-09', end: '2027-01-05' });
  });
});
