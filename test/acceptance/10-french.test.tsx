import { screen } from '@testing-library/react-native';
import { openTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { selectFrench } from '../support/settings';

// The PDF is checked in e2e/acceptance/10-french.e2e.ts.
describe('Acceptance check 10: French', () => {
  test.each([
    ['Accueil', 'Vente moyenne, 7,50 €'],
    ['Rapports', 'Total, 7,50 €, 1 vente'],
  ])('shows %s in French, with decimal commas', async (tabName, expectedLabel) => {
    await renderApp({ sales: [{ unitAmountMinor: 250, quantity: 3 }] });
    await selectFrench();

    await openTab(tabName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
