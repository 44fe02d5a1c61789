import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { addSale } from '../../support/saleForm';
import { pressSettingsRow, selectCurrency } from '../../support/settings';

describe('the currency sheet', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderApp());
    await pressSettingsRow(/^Currency,/);
  });

  test.each([
    ['CHF', '12.50 CHF'],
    ['¥', '1,250 ¥'],
    ['Before', '€12.50'],
  ])('shows the example for "%s" as "%s"', async (optionName, expected) => {
    await pressControl('radio', optionName);

    expect(screen.getByLabelText(`Example, ${expected}`)).toBeOnTheScreen();
  });

  test('stores a custom symbol without its surrounding spaces', async () => {
    await pressControl('radio', 'Other');
    await fillField('Your symbol', ' FCFA ');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Currency, 12.50 FCFA' })).toBeOnTheScreen();
  });

  test.each([
    [' ', 'Enter a symbol.'],
    ['franc', 'Use 4 characters or fewer.'],
  ])('refuses the custom symbol "%s"', async (symbol, expected) => {
    await pressControl('radio', 'Other');
    await fillField('Your symbol', symbol);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('changes nothing when it is closed', async () => {
    await pressControl('radio', 'CHF');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Currency, 12.50 €' })).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    database.faults.isNextWriteFailing = true;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not save. Try again.');
  });
});

test('opens the sheet on a stored custom symbol', async () => {
  await renderApp({ settings: { currencySymbol: 'kr' } });

  await pressSettingsRow(/^Currency,/);

  expect(screen.getByLabelText('Your symbol')).toHaveDisplayValue('kr');
});

describe('after a switch from 500.00 € to ¥', () => {
  beforeEach(async () => {
    await renderApp({ sales: [{ unitAmountMinor: 50_000 }] });
    await selectCurrency('¥');
    await openTab('Dashboard');
  });

  test('totals 500', () => {
    expect(screen.getByRole('button', { name: /^January revenue, 500 ¥/ })).toBeOnTheScreen();
  });

  test('totals 800 with a new sale of 300', async () => {
    await addSale({ amountText: '300' });

    expect(screen.getByRole('button', { name: /^January revenue, 800 ¥/ })).toBeOnTheScreen();
  });

  test('totals 800.00 with that sale after a switch back to €', async () => {
    await addSale({ amountText: '300' });

    await selectCurrency('€');
    await openTab('Dashboard');

    expect(screen.getByRole('button', { name: /^January revenue, 800\.00 €/ })).toBeOnTheScreen();
  });
});
