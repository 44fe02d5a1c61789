import { screen } from '@testing-library/react-native';
import { FAKE_PICKER_TEST_ID } from '../../fakes/FakePicker';
import { listStoredSales } from '../../support/database';
import { confirmPicker, fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { addSale, openFilledSaleForm } from '../../support/saleForm';
import { setNow } from '../../support/time';

async function pickValue(label: 'Date' | 'Time', value: string) {
  await pressButton(new RegExp(`^${label},`));
  await confirmPicker(value);
}

describe('a new sale', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderApp());
  });

  test('is dated at the moment of saving', async () => {
    await openFilledSaleForm();
    setNow('2027-01-23T00:05:10');

    await pressButton('Save');

    expect(await listStoredSales(database)).toMatchObject([{ soldAt: '2027-01-23T00:05:10' }]);
  });

  test('keeps its time of day when backdated', async () => {
    await addSale({ date: '2027-01-10' });

    expect(await listStoredSales(database)).toMatchObject([{ soldAt: '2027-01-10T14:32:00' }]);
  });

  test('takes an evening time on a past date', async () => {
    await openFilledSaleForm({ date: '2027-01-21' });
    await pickValue('Time', '23:00');

    await pressButton('Save');

    expect(await listStoredSales(database)).toMatchObject([{ soldAt: '2027-01-21T23:00:00' }]);
  });

  test('offers no date after today', async () => {
    await pressButton('Add sale');

    await pressButton('Date, Today');

    expect(screen.getByTestId(FAKE_PICKER_TEST_ID)).toHaveProp('maximumDate', '2027-01-22');
  });

  test('refuses a time later than now', async () => {
    await openFilledSaleForm();
    await pickValue('Time', '14:33');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose a date and time that are not in the future.',
    );
  });

  test('moves from yesterday evening to now when today is picked', async () => {
    await openFilledSaleForm({ date: '2027-01-21' });
    await pickValue('Time', '23:00');

    await pickValue('Date', '2027-01-22');

    expect(screen.getByRole('button', { name: 'Time, 14:32' })).toBeOnTheScreen();
  });
});

test('keeps a sale editable after a move to an earlier time zone', async () => {
  setNow('2026-06-30T18:45:00', 'America/Montreal');
  const { database } = await renderApp({ sales: [{ soldAt: '2026-07-01T00:30:00' }] });
  await pressButton(/^Espresso, 2\.50/);
  await fillField('Quantity', '2');

  await pressButton('Save');

  expect(await listStoredSales(database)).toMatchObject([
    { soldAt: '2026-07-01T00:30:00', quantity: 2 },
  ]);
});
