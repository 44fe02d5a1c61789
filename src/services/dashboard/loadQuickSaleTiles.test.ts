import { insertSales, openTestDatabase } from '../../../test/support/database';
import { addDays } from '../../domain/localDate';
import { markSaleDeleted } from '../database/saleDeletionRepository';
import { loadQuickSaleTiles } from './loadQuickSaleTiles';

const TODAY = '2027-01-22';

/** One sale for each letter, which is its product's name. Its id is `date/index`. */
function buildSales(letters, date = '2027-01-21') {
  return [...letters].map((productName, index) => ({
    id: `${date}/${index}`,
    productName,
    soldAt: `${date}T10:00:00`,
  }));
}

/** The tiles' letters in order, with a dot for a free tile. */
async function loadTileLetters(database, today = TODAY) {
  const tiles = await loadQuickSaleTiles(database, today);
  return tiles.map(product => product?.productName ?? '.').join('');
}

async function openDatabaseWithTiles(letters) {
  const database = await openTestDatabase(buildSales(letters));
  await loadQuickSaleTiles(database, TODAY);
  return database;
}

describe('ranking', () => {
  test('takes the six products sold most often, the most recent first among equals', async () => {
    const database = await openTestDatabase(buildSales('AAABBCDEFG'));

    expect(await loadTileLetters(database)).toBe('ABGFED');
  });

  test('counts sales before units', async () => {
    const database = await openTestDatabase([
      ...buildSales('AA'),
      { productName: 'B', quantity: 50 },
    ]);

    expect(await loadTileLetters(database)).toBe('AB....');
  });

  test.each([
    [29, 'BA....'],
    [30, 'B.....'],
  ])('after %i later days with sales, gives %s', async (dayCount, expected) => {
    const laterDates = Array.from({ length: dayCount }, (_, index) => addDays(TODAY, -2 * index));
    const database = await openTestDatabase([
      ...buildSales('A', '2026-01-05'),
      ...laterDates.flatMap(date => buildSales('B', date)),
    ]);

    expect(await loadTileLetters(database)).toBe(expected);
  });

  test('keeps the earlier products on the second day after a two-month break', async () => {
    const database = await openTestDatabase([
      ...buildSales('AAABB', '2026-11-15'),
      ...buildSales('C'),
    ]);

    expect(await loadTileLetters(database)).toBe('ABC...');
  });

  test('describes a product by its most recent sale', async () => {
    const database = await openTestDatabase([
      { productName: 'Éclair', unitAmountMinor: 320, categoryName: 'Bakery' },
      { productName: 'éclair', unitAmountMinor: 300, soldAt: '2027-01-20T10:00:00' },
    ]);

    const [product] = await loadQuickSaleTiles(database, TODAY);

    expect(product).toMatchObject({
      productName: 'Éclair',
      unitAmountMinor: 320,
      categoryName: 'Bakery',
    });
  });

  test('returns the tiles when their positions cannot be stored', async () => {
    const database = await openTestDatabase(buildSales('AAB'));
    database.faults.isNextWriteFailing = true;

    expect(await loadTileLetters(database)).toBe('AB....');
  });
});

describe('positions', () => {
  test.each([TODAY, '2027-01-20'])('stay when sales dated %s change the ranking', async date => {
    const database = await openDatabaseWithTiles('AAB');

    await insertSales(database, buildSales('BBB', date));

    expect(await loadTileLetters(database)).toBe('AB....');
  });

  test('stay when the deletion of an old sale changes the ranking', async () => {
    const database = await openDatabaseWithTiles('AAB');

    await markSaleDeleted(database, '2027-01-21/0');

    expect(await loadTileLetters(database)).toBe('AB....');
  });

  test('stay around a product whose only sale is deleted', async () => {
    const database = await openDatabaseWithTiles('CBA');

    await markSaleDeleted(database, '2027-01-21/1');

    expect(await loadTileLetters(database)).toBe('A.C...');
  });

  test('give a new product the first free tile', async () => {
    const database = await openDatabaseWithTiles('BA');

    await insertSales(database, buildSales('CCC', TODAY));

    expect(await loadTileLetters(database)).toBe('ABC...');
  });

  test.each([
    [TODAY, 'ABCDEF'],
    ['2027-01-23', 'GABCDE'],
  ])('with a seventh product, on %s are %s', async (date, expected) => {
    const database = await openDatabaseWithTiles('FEDCBA');

    await insertSales(database, buildSales('GGG', TODAY));

    expect(await loadTileLetters(database, date)).toBe(expected);
  });
});
