import { fireEvent, screen } from '@testing-library/react-native';
import { listStoredSales } from '../../support/database';
import { getSaleRow, listProductNames, renderHistory, swipeRow } from '../../support/history';
import { advanceTime, pressButton, waitUntilIdle } from '../../support/interactions';
import { launchApp } from '../../support/renderApp';

let services;

async function listStoredNames() {
  return (await listStoredSales(services.database)).map(sale => sale.productName);
}

beforeEach(async () => {
  services = await renderHistory({ sales: [{ productName: 'Flan' }, { productName: 'Tea' }] });
});

test('a short swipe deletes nothing', async () => {
  await swipeRow('Tea', -60);

  expect(listProductNames()).toEqual(['Tea', 'Flan']);
});

test('the accessibility action deletes the sale', async () => {
  fireEvent(getSaleRow('Tea'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await waitUntilIdle();

  expect(listProductNames()).toEqual(['Flan']);
});

describe('after a swipe', () => {
  beforeEach(() => swipeRow('Tea'));

  test('triggers one haptic', () => {
    expect(services.haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });

  test('names the sale in the toast', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Tea deleted');
  });

  test('can undo until the timeout', async () => {
    await advanceTime(4900);

    await pressButton('Undo');

    expect(listProductNames()).toEqual(['Tea', 'Flan']);
  });

  test('purges the sale at the timeout', async () => {
    await advanceTime(5000);

    expect(await listStoredNames()).toEqual(['Flan']);
  });

  test('purges the sale at the next launch', async () => {
    screen.unmount();

    await launchApp(services);

    expect(await listStoredNames()).toEqual(['Flan']);
  });

  test('does not purge a restored sale', async () => {
    await pressButton('Undo');

    await advanceTime(5000);

    expect(await listStoredNames()).toEqual(['Flan', 'Tea']);
  });

  test('offers Undo again after a failed one', async () => {
    services.database.faults.isNextWriteFailing = true;
    await pressButton('Undo');

    await pressButton('Undo');

    expect(listProductNames()).toEqual(['Tea', 'Flan']);
  });
});

describe('after a second swipe within the timeout', () => {
  beforeEach(async () => {
    await swipeRow('Tea');
    await advanceTime(3000);
    await swipeRow('Flan');
  });

  test('counts both sales in the toast', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('2 sales deleted');
  });

  test('can undo both after the first timeout has passed', async () => {
    await advanceTime(4900);

    await pressButton('Undo');

    expect(listProductNames()).toEqual(['Tea', 'Flan']);
  });

  test('purges both at the second timeout', async () => {
    await advanceTime(5000);

    expect(await listStoredNames()).toEqual([]);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    services.database.faults.isNextWriteFailing = true;
    await swipeRow('Tea');
  });

  test('reports the failure', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Could not delete the sale. Try again.');
  });

  test('makes the row pressable again', async () => {
    await advanceTime(500);

    await pressButton(/^Tea,/);

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Tea');
  });
});

describe('after Delete in the edit form', () => {
  beforeEach(async () => {
    await pressButton(/^Tea,/);
    await pressButton('Delete sale');
  });

  test('returns to the list without the sale', () => {
    expect(listProductNames()).toEqual(['Flan']);
  });

  test('can undo', async () => {
    await pressButton('Undo');

    expect(listProductNames()).toEqual(['Tea', 'Flan']);
  });

  test('purges the sale at the timeout', async () => {
    await advanceTime(5000);

    expect(await listStoredNames()).toEqual(['Flan']);
  });
});
