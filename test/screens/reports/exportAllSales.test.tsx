import { screen } from '@testing-library/react-native';
import { readSharedCsvRows } from '../../support/csv';
import { advanceTime, openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function exportAllSales() {
  await openTab('Settings');
  await pressButton('Export all sales, CSV');
  await advanceTime(100);
}

test('shares the sales of every year', async () => {
  const services = await renderApp({
    sales: [{ soldAt: '2027-01-22T10:00:00' }, { soldAt: '2019-05-02T10:00:00' }],
  });

  await exportAllSales();

  expect(readSharedCsvRows(services).map(row => row.Date)).toEqual(['2019-05-02', '2027-01-22']);
});

test('says so when there is nothing to export', async () => {
  await renderApp();

  await exportAllSales();

  expect(screen.getByText('No sales to export yet.')).toBeOnTheScreen();
});
