import { fireEvent, screen } from '@testing-library/react-native';
import { getSaleList, listDayHeadings, renderHistory, swipeRow } from '../../support/history';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  waitUntilIdle,
} from '../../support/interactions';

let database;

async function scrollToEnd() {
  fireEvent(getSaleList(), 'endReached');
  await waitUntilIdle();
}

/** Without a layout the list mounts only its first rows, so this counts its items. */
function countLoadedSales() {
  return getSaleList().props.data.filter(item => item.type === 'sale').length;
}

async function countSalesReadDuring(action: () => Promise<void>) {
  const executeSpy = jest.spyOn(database, 'execute');
  await action();
  const results = await Promise.all(executeSpy.mock.results.map(result => result.value));
  return results.flat().filter(row => 'sequenceNumber' in row).length;
}

beforeEach(async () => {
  ({ database } = await renderHistory({
    sales: [...Array(249).fill({ productName: 'Espresso' }), { productName: 'Tea' }],
  }));
});

test('totals the sales that are not loaded', () => {
  expect(listDayHeadings()).toEqual(['Today, 250 sales, 625.00 €']);
  expect(screen.getByLabelText('Day total, 250 sales, 625.00 €')).toBeOnTheScreen();
});

test('reads only the next page at the end of the list', async () => {
  expect(await countSalesReadDuring(scrollToEnd)).toBe(100);
});

describe('with two pages loaded', () => {
  beforeEach(scrollToEnd);

  test('a deletion reads no sale', async () => {
    expect(await countSalesReadDuring(() => swipeRow('Tea'))).toBe(0);
  });

  test('an undo reads only the restored sale', async () => {
    await swipeRow('Tea');

    expect(await countSalesReadDuring(() => pressButton('Undo'))).toBe(1);
  });

  test('the last page loads after a deletion', async () => {
    await swipeRow('Tea');

    await scrollToEnd();

    expect(countLoadedSales()).toBe(249);
  });

  test('a deletion keeps both pages', async () => {
    await swipeRow('Tea');

    expect(countLoadedSales()).toBe(199);
  });

  test('a visit to another tab keeps both pages', async () => {
    await openTab('Dashboard');
    await advanceTime(10_000);

    await openTab('History');

    expect(countLoadedSales()).toBe(200);
  });

  test('a search starts again at the first page', async () => {
    await fillField('Search products', 'espresso');

    expect(countLoadedSales()).toBe(100);
  });
});
