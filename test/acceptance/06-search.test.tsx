import { screen } from '@testing-library/react-native';
import { listProductNames, renderHistory } from '../support/history';
import { fillField } from '../support/interactions';

const sales = [
  { productName: 'Haircut', unitAmountMinor: 2500 },
  { productName: 'Beard trim', unitAmountMinor: 1200 },
];

describe('Acceptance check 6: search', () => {
  beforeEach(async () => {
    await renderHistory({ sales });
    await fillField('Search products', 'hair');
  });

  test('shows only the matching sale', () => {
    expect(listProductNames()).toEqual(['Haircut']);
  });

  test('totals the matching sale alone', () => {
    expect(screen.getByLabelText('Day total, 1 sale, 25.00 €')).toBeOnTheScreen();
  });
});
