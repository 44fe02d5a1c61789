import { screen } from '@testing-library/react-native';
import { listDayHeadings, listProductNames, renderHistory, swipeRow } from '../support/history';
import { pressButton } from '../support/interactions';

describe('Acceptance check 7: delete with undo', () => {
  beforeEach(async () => {
    await renderHistory({ sales: [{ productName: 'Espresso', unitAmountMinor: 750 }] });
    await swipeRow('Espresso');
  });

  test('a swipe removes the row', () => {
    expect(listProductNames()).toEqual([]);
  });

  test('a swipe subtracts the sale from the total', () => {
    expect(screen.getByLabelText('Day total, 0 sales, 0.00 €')).toBeOnTheScreen();
  });

  test('Undo restores the row', async () => {
    await pressButton('Undo');

    expect(listProductNames()).toEqual(['Espresso']);
  });

  test('Undo restores the totals', async () => {
    await pressButton('Undo');

    expect(listDayHeadings()).toEqual(['Today, 1 sale, 7.50 €']);
    expect(screen.getByLabelText('Day total, 1 sale, 7.50 €')).toBeOnTheScreen();
  });
});
