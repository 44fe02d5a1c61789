import { screen } from '@testing-library/react-native';
import { listStoredSales } from '../support/database';
import { renderApp } from '../support/renderApp';
import { addSale } from '../support/saleForm';

describe('Acceptance check 3: amount validation', () => {
  test('shows an inline error for an amount of 0', async () => {
    await renderApp();

    await addSale({ amountText: '0' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount greater than 0.');
  });

  test('stores nothing for an amount of 0', async () => {
    const { database } = await renderApp();

    await addSale({ amountText: '0' });

    expect(await listStoredSales(database)).toEqual([]);
  });
});
