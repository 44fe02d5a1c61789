import sumBy from 'lodash/sumBy';
import { JANUARY_2027 } from '../../../test/support/builders';
import { openTestDatabase } from '../../../test/support/database';
import { calculateLineTotal } from '../../domain/money';
import { loadReportData } from './loadReportData';

/** A database in which each completed statement is followed by a change to every sale. */
async function openChangingDatabase() {
  const database = await openTestDatabase([{ unitAmountMinor: 100, quantity: 1 }]);
  return {
    ...database,
    async execute(statement) {
      const rows = await database.execute(statement);
      await database.execute({ sql: 'UPDATE sales SET quantity = quantity + 1' });
      return rows;
    },
  };
}

test('reads the rows of a full report from the same state as its totals', async () => {
  const snapshot = await loadReportData(await openChangingDatabase(), JANUARY_2027, 'full');

  expect([
    sumBy(snapshot.sales, calculateLineTotal),
    sumBy(snapshot.categoryTotals, 'revenueMinor'),
    sumBy(snapshot.paymentTotals, 'revenueMinor'),
    snapshot.totals.revenueMinor,
  ]).toEqual([200, 200, 200, 200]);
});

test('reads all totals of a summary from one state', async () => {
  const snapshot = await loadReportData(await openChangingDatabase(), JANUARY_2027, 'summary');

  expect([
    sumBy(snapshot.dailyTotals, 'revenueMinor'),
    sumBy(snapshot.categoryTotals, 'revenueMinor'),
    sumBy(snapshot.topProducts, 'revenueMinor'),
    snapshot.totals.revenueMinor,
  ]).toEqual([100, 100, 100, 100]);
});
