import { screen } from '@testing-library/react-native';
import { markSaleDeleted } from '../../src/services/database/saleDeletionRepository';
import { createFakeServices } from '../fakes/createFakeServices';
import { createTestDatabase, listStoredSales } from '../support/database';
import { advanceTime, openTab, pressButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import { seedServices } from '../support/seedServices';

const PAGE_BYTE_COUNT = 4096;
const USER_VERSION_OFFSET = 60;

test('a relaunch during the undo window purges only the deleted sale', async () => {
  const services = await renderApp({
    sales: [{ productName: 'Tea' }, { productName: 'Latte' }, { productName: 'Scone' }],
  });
  await openTab('History');
  await pressButton(/^Latte,/);
  await pressButton('Delete sale');
  await advanceTime(2000);
  screen.unmount();
  jest.clearAllTimers();

  await launchApp(services);

  const sales = await listStoredSales(services.database);
  expect(sales.map(sale => sale.productName)).toEqual(['Tea', 'Scone']);
});

/** Launches the app on a database file, and returns the file's bytes before and after. */
async function launchOnFile(alterBytes) {
  const { database } = await seedServices({
    sales: [{ productName: 'Espresso' }, { id: 'deleted' }],
  });
  await markSaleDeleted(database, 'deleted');
  const bytesBefore = alterBytes(Buffer.from(await database.exportFile()));

  // sql.js cannot export a corrupt file, but it writes in place to a Buffer that it is given.
  const bytesAfter = Buffer.from(bytesBefore);
  await launchApp({ ...createFakeServices(), database: createTestDatabase(bytesAfter) });
  return { bytesBefore, bytesAfter };
}

test('the purge at launch changes the bytes of a valid database file', async () => {
  const { bytesBefore, bytesAfter } = await launchOnFile(bytes => bytes);

  expect(bytesAfter.equals(bytesBefore)).toBe(false);
});

describe.each([
  ['a newer schema version', bytes => bytes.fill(1, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 4)],
  ['an overwritten header', bytes => bytes.fill(0xff, 0, 100)],
  ['overwritten pages', bytes => bytes.fill(0xff, PAGE_BYTE_COUNT)],
  ['its end missing', bytes => bytes.subarray(0, 3 * PAGE_BYTE_COUNT)],
  [
    'an overwritten sales table',
    bytes => {
      const pageOffset = Math.floor(bytes.indexOf('Espresso') / PAGE_BYTE_COUNT) * PAGE_BYTE_COUNT;
      return bytes.fill(0xff, pageOffset, pageOffset + PAGE_BYTE_COUNT);
    },
  ],
])('a database file with %s', (_description, alterBytes) => {
  test('is byte-identical after launch', async () => {
    const { bytesBefore, bytesAfter } = await launchOnFile(alterBytes);

    expect(bytesAfter.equals(bytesBefore)).toBe(true);
  });

  test('gets an error with Retry', async () => {
    await launchOnFile(alterBytes);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
