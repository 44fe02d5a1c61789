import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { addSale } from '../support/saleForm';

describe('Acceptance check 2: logging a sale', () => {
  test.each(['January revenue, 7.50 €', 'Today’s sales, 1', 'Best seller, Espresso'])(
    'shows "%s" on the Dashboard',
    async expectedLabel => {
      await renderApp();

      await addSale({
        productName: 'Espresso',
        amountText: '2.50',
        quantityText: '3',
        newCategoryName: 'Drinks',
      });

      expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    },
  );
});
