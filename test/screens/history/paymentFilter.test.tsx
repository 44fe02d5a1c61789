import { screen } from '@testing-library/react-native';
import {
  listDayHeadings,
  listPaymentChips,
  listProductNames,
  renderHistory,
} from '../../support/history';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const sales = [
  { productName: 'Shampoo', unitAmountMinor: 900, soldAt: '2027-01-21T10:00:00' },
  { productName: 'Haircut', unitAmountMinor: 2500, paymentMethod: 'cash' },
  { productName: 'Shave', unitAmountMinor: 1500, paymentMethod: 'cash' },
  { productName: 'Beard trim', unitAmountMinor: 1200, paymentMethod: 'card' },
  { productName: 'Hair wax', unitAmountMinor: 800, paymentMethod: null },
];

test('shows a split that equals today’s total, one tap from the Dashboard', async () => {
  await renderApp({ sales });

  await pressButton(/^Today’s revenue/);

  expect(listPaymentChips()).toEqual(['Cash, 40.00 €', 'Card, 12.00 €', 'Not specified, 8.00 €']);
  expect(screen.getByLabelText('Day total, 4 sales, 60.00 €')).toBeOnTheScreen();
});

test('shows no split when no sale has a payment method', async () => {
  await renderHistory({ sales: [{ paymentMethod: null }] });

  expect(listPaymentChips()).toEqual([]);
});

test.each([
  ['Cash, 40.00 €', ['Shave', 'Haircut']],
  ['Not specified, 8.00 €', ['Hair wax']],
])('the chip "%s" lists %j', async (chipName, expectedNames) => {
  await renderHistory({ sales });

  await pressControl('checkbox', chipName);

  expect(listProductNames()).toEqual(expectedNames);
});

test('totals only the selected payment method', async () => {
  await renderHistory({ sales });

  await pressControl('checkbox', /^Cash,/);

  expect(listDayHeadings()).toEqual(['Today, 2 sales, 40.00 €']);
  expect(screen.getByLabelText('Total · Cash, 2 sales, 40.00 €')).toBeOnTheScreen();
});

test('clears the filter on a second tap', async () => {
  await renderHistory({ sales });
  await pressControl('checkbox', /^Cash,/);

  await pressControl('checkbox', /^Cash,/);

  expect(listProductNames()).toEqual(['Hair wax', 'Beard trim', 'Shave', 'Haircut']);
});

test('splits only the sales that match the search', async () => {
  await renderHistory({ sales });

  await fillField('Search products', 'hair');

  expect(listPaymentChips()).toEqual(['Cash, 25.00 €', 'Not specified, 8.00 €']);
});

describe('in a period without the selected payment method', () => {
  beforeEach(async () => {
    await renderHistory({ sales });
    await pressControl('checkbox', /^Cash,/);
    await pressButton('Previous period');
  });

  test('keeps the selected chip', () => {
    expect(screen.getByRole('checkbox', { name: 'Cash, 0.00 €' })).toBeChecked();
  });

  test('offers to show all payments', async () => {
    await pressButton('Show all payments');

    expect(listProductNames()).toEqual(['Shampoo']);
  });
});
