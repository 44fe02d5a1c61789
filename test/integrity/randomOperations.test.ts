import fc from 'fast-check';
import Papa from 'papaparse';
import { createReportRequest } from '../../src/domain/report';
import { createReportSummary } from '../../src/domain/reportSummary';
import { createSalesCsv } from '../../src/services/csv/createSalesCsv';
import { loadDashboard } from '../../src/services/dashboard/loadDashboard';
import { listCategories } from '../../src/services/database/categoryRepository';
import { listCategoryPaymentTotals } from '../../src/services/database/reportTotalsRepository';
import { listPaymentTotals } from '../../src/services/database/totalsRepository';
import { loadHistory, refreshHistory } from '../../src/services/history/loadHistory';
import { loadReportData } from '../../src/services/report/loadReportData';
import { NO_OP_CONTROL } from '../support/backup';
import { JANUARY_2027 } from '../support/builders';
import { seedServices } from '../support/seedServices';
import { applyOperation, operationArbitrary } from './operations';
import { createReferenceModel, listSalesInRange, sumSales, sumSalesBy } from './referenceModel';

const TODAY = '2027-01-22';
const SEED = 20_270_122;
const SEQUENCE_COUNT = 15;

/** Runs seeded random sequences, and calls `checkState` after each of their operations. */
function assertAfterEachOperation(checkState) {
  const sequenceArbitrary = fc.array(operationArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async operations => {
    const services = await seedServices();
    const model = createReferenceModel();
    for (const operation of operations) {
      await applyOperation(model, services, operation);
      await checkState(services, listSalesInRange(model, JANUARY_2027), model, operation);
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
}

function indexTotals(rows, keyName) {
  return new Map(
    rows
      .filter(row => row.saleCount > 0)
      .map(({ revenueMinor, saleCount, [keyName]: key }) => [key, { revenueMinor, saleCount }]),
  );
}

const getDate = sale => sale.soldAt.slice(0, 10);
const getCategoryName = sale => sale.categoryName;
const getPaymentMethod = sale => sale.paymentMethod;

test('the Dashboard totals equal the reference', () =>
  assertAfterEachOperation(async ({ database }, sales, model) => {
    const { monthTotals, todayTotals, lastSevenDays } = await loadDashboard(database, TODAY);

    expect([monthTotals, todayTotals, indexTotals(lastSevenDays, 'date')]).toMatchObject([
      sumSales(sales),
      sumSales(listSalesInRange(model, { start: TODAY, end: TODAY })),
      sumSalesBy(listSalesInRange(model, { start: '2027-01-16', end: TODAY }), getDate),
    ]);
  }));

test('the History totals equal the reference', () => {
  const filter = { range: JANUARY_2027 };
  const historyByDatabase = new Map();
  const saleOperationNames = ['addSale', 'editSale', 'deleteSale', 'undoDeletion', 'purgeSales'];

  return assertAfterEachOperation(async ({ database }, sales, model, operation) => {
    // Like the screen, it refreshes the loaded rows after a sale changes, and otherwise reloads.
    const previousHistory = historyByDatabase.get(database);
    const saleIds = model.sales.map(sale => sale.id);
    const history =
      previousHistory && saleOperationNames.includes(operation.name)
        ? await refreshHistory(database, previousHistory, saleIds)
        : await loadHistory(database, { filter, pageCount: 1 });
    historyByDatabase.set(database, history);

    expect({
      rows: sumSalesBy(history.sales, getCategoryName),
      days: indexTotals(history.dailyTotals, 'date'),
      footer: indexTotals(await listPaymentTotals(database, filter), 'paymentMethod'),
    }).toEqual({
      rows: sumSalesBy(sales, getCategoryName),
      days: sumSalesBy(sales, getDate),
      footer: sumSalesBy(sales, getPaymentMethod),
    });
  });
});

test('the report preview totals equal the reference', () =>
  assertAfterEachOperation(async ({ database }, sales) => {
    const summary = createReportSummary(await listCategoryPaymentTotals(database, JANUARY_2027));

    expect([summary.totals, indexTotals(summary.categoryTotals, 'categoryName')]).toEqual([
      sumSales(sales),
      sumSalesBy(sales, getCategoryName),
    ]);
  }));

test('the PDF totals equal the reference', () =>
  assertAfterEachOperation(async ({ database }, sales) => {
    const report = await loadReportData(database, createReportRequest('monthly', TODAY), 'full');

    expect({
      total: report.totals,
      subtotals: indexTotals(report.categoryTotals, 'categoryName'),
      rows: sumSales(report.sales),
    }).toEqual({
      total: sumSales(sales),
      subtotals: sumSalesBy(sales, getCategoryName),
      rows: sumSales(sales),
    });
  }));

test('the CSV line totals equal the reference', () =>
  assertAfterEachOperation(async (services, sales) => {
    const { path } = await createSalesCsv(services, JANUARY_2027, NO_OP_CONTROL);

    const text = services.fileStorage.files.get(path).toString();
    const { data: rows } = Papa.parse(text, { header: true, skipEmptyLines: true });
    expect(rows.map(row => Number(row.Total.replace('.', ''))).sort()).toEqual(
      sales.map(sale => sale.unitAmountMinor * sale.quantity).sort(),
    );
  }));

test('the category counts equal the reference', () =>
  assertAfterEachOperation(async ({ database }, _sales, model) => {
    const countSales = name =>
      model.sales.filter(sale => !sale.isDeleted && sale.categoryName === name).length;

    expect(await listCategories(database)).toMatchObject(
      model.categoryNames.map(name => ({ name, saleCount: countSales(name) })),
    );
  }));
