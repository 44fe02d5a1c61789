import { screen } from '@testing-library/react-native';
import { listProductNames } from '../../support/history';
import { fillField, openTab, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { addSale } from '../../support/saleForm';

const sales = [
  { productName: 'Quiche', soldAt: '2027-01-21T10:00:00', paymentMethod: 'cash' },
  { productName: 'Quince tart', soldAt: '2027-01-21T11:00:00', paymentMethod: 'card' },
  { productName: 'Flan', soldAt: '2027-01-21T12:00:00', paymentMethod: 'cash' },
  { productName: 'Espresso', soldAt: '2027-01-22T10:00:00', paymentMethod: 'card' },
];

test.each([
  [/^January revenue/, 'Month total, 4 sales, 10.00 €'],
  [/^Today’s revenue/, 'Day total, 1 sale, 2.50 €'],
  [/^Last 7 days/, 'Week total, 4 sales, 10.00 €'],
  [/^Yesterday,/, 'Day total, 3 sales, 7.50 €'],
])('the Dashboard button %s opens "%s"', async (buttonName, expectedFooter) => {
  await renderApp({ sales });

  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedFooter)).toBeOnTheScreen();
});

describe('after leaving a filtered History', () => {
  beforeEach(async () => {
    await renderApp({ sales });
    await pressButton(/^Today’s revenue/);
    await pressButton('Previous period');
    await fillField('Search products', 'qui');
    await pressControl('checkbox', /^Cash,/);
    await openTab('Dashboard');
  });

  test('a tab switch keeps the filter', async () => {
    await openTab('History');

    expect(listProductNames()).toEqual(['Quiche']);
  });

  test('the same Dashboard card resets the filter', async () => {
    await pressButton(/^Today’s revenue/);

    expect(listProductNames()).toEqual(['Espresso']);
  });

  test('a tab switch shows a matching sale that was edited meanwhile', async () => {
    await pressButton(/^Flan,.*×/);
    await fillField('Product', 'Quinoa salad');
    await pressButton('Save');

    await openTab('History');

    expect(listProductNames()).toEqual(['Quinoa salad', 'Quiche']);
  });
});

test('lists a sale that is added from History', async () => {
  await renderApp({ sales });
  await openTab('History');

  await addSale({ productName: 'Tea' });

  expect(listProductNames()).toEqual(['Tea', 'Espresso']);
});
