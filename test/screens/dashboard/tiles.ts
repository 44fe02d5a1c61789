import { fireEvent, screen } from '@testing-library/react-native';
import { listStoredSales } from '../../support/database';
import { waitUntilIdle } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const YESTERDAY_SALES = [
  { productName: 'Croissant', unitAmountMinor: 190 },
  { productName: 'Espresso', unitAmountMinor: 250, categoryName: 'Drinks', note: 'Oat milk' },
].map(sale => ({ ...sale, paymentMethod: 'other', soldAt: '2027-01-21T10:00:00' }));

/** Starts the app with two tiles, Espresso then Croissant, and no sale today. */
export function renderAppWithTiles(settings?) {
  return renderApp({ sales: YESTERDAY_SALES, settings });
}

export async function listNewSales(database) {
  return (await listStoredSales(database)).slice(YESTERDAY_SALES.length);
}

export function getTile(productName: string) {
  return screen.getByRole('button', { name: new RegExp(`^Sell ${productName},`) });
}

export function listTileLabels() {
  return screen
    .getAllByRole('button', { name: /^Sell / })
    .map(tile => tile.props.accessibilityLabel);
}

/** Presses the tiles without waiting between them. */
export async function pressTiles(...productNames: string[]) {
  productNames.map(getTile).forEach(tile => fireEvent.press(tile));
  await waitUntilIdle();
}
