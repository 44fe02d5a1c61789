import { fillField, pressButton } from '../../support/interactions';
import { addSale } from '../../support/saleForm';
import { listTileLabels, renderAppWithTiles } from './tiles';

beforeEach(() => renderAppWithTiles());

describe('a tile with a mistyped price', () => {
  beforeEach(async () => {
    await addSale({ productName: 'Espresso', amountText: '26' });
    await pressButton(/^Espresso, 26\.00/);
  });

  test('takes the corrected price of its sale', async () => {
    await fillField('Unit price', '2.60');

    await pressButton('Save');

    expect(listTileLabels()[0]).toBe('Sell Espresso, 2.60\u00a0€');
  });

  test('returns to the earlier price when its sale is deleted', async () => {
    await pressButton('Delete sale');

    expect(listTileLabels()[0]).toBe('Sell Espresso, 2.50\u00a0€');
  });
});

describe('a tile with a mistyped name', () => {
  beforeEach(async () => {
    await addSale({ productName: 'Tae', amountText: '3' });
    await pressButton(/^Tae, 3\.00/);
  });

  test('takes the corrected name of its sale', async () => {
    await fillField('Product', 'Tea');

    await pressButton('Save');

    expect(listTileLabels().slice(2)).toEqual(['Sell Tea, 3.00\u00a0€']);
  });

  test('is freed when its sale is deleted', async () => {
    await pressButton('Delete sale');

    expect(listTileLabels().slice(2)).toEqual([]);
  });
});
