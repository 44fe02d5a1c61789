import { screen } from '@testing-library/react-native';
import { listDayHeadings, listProductNames } from '../support/history';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { addSale } from '../support/saleForm';

describe('Acceptance check 4: past date', () => {
  beforeEach(async () => {
    await renderApp({ sales: [{ productName: 'Espresso' }] });
    await addSale({ productName: 'Quiche', amountText: '7.50', date: '2027-01-21' });
  });

  test('lists the sale under yesterday in History', async () => {
    await openTab('History');

    await pressButton('Previous period');

    expect(listDayHeadings()).toEqual(['Yesterday, 1 sale, 7.50 €']);
    expect(listProductNames()).toEqual(['Quiche']);
  });

  test('keeps today’s count', () => {
    expect(screen.getByRole('button', { name: 'Today’s sales, 1' })).toBeOnTheScreen();
  });

  test('raises yesterday’s bar', () => {
    expect(screen.getByRole('button', { name: 'Yesterday, 7.50 €' })).toBeOnTheScreen();
  });
});
