import { JANUARY_2027 } from '../../../test/support/builders';
import { insertIdenticalSales } from '../../../test/support/bulkSales';
import { readCsvRows } from '../../../test/support/csv';
import { seedServices } from '../../../test/support/seedServices';
import { markSaleDeleted } from '../database/saleDeletionRepository';
import { TaskCancelledError } from '../task';
import { createSalesCsv } from './createSalesCsv';

const WEDDING_CAKE = {
  id: 'a1',
  productName: 'Wedding cake',
  unitAmountMinor: 123_450,
  quantity: 2,
  categoryName: 'Orders',
  paymentMethod: 'card',
  note: 'Deposit paid',
  soldAt: '2027-01-09T08:05:30',
};

function createJanuaryCsv(services, reportProgress = jest.fn()) {
  return createSalesCsv(services, JANUARY_2027, { reportProgress });
}

async function exportText(storedData) {
  const services = await seedServices(storedData);
  const { path } = await createJanuaryCsv(services);
  return services.fileStorage.files.get(path).toString();
}

async function exportRows(storedData) {
  const services = await seedServices(storedData);
  return readCsvRows(services, await createJanuaryCsv(services));
}

test('has a title that serves as a mail subject', async () => {
  const file = await createJanuaryCsv(await seedServices({ profile: { ownerName: 'Ana Ruiz' } }));

  expect(file.title).toBe('Ana Ruiz · Sales · 1 – 31 January 2027');
});

describe('dialects', () => {
  test('writes every field in English', async () => {
    expect(await exportText({ sales: [WEDDING_CAKE] })).toBe(
      '\ufeffDate,Time,Product,Category,Quantity,Unit price,Total,Currency,Payment method,' +
        'Note,Created (UTC),Updated (UTC),Sale ID\r\n' +
        '2027-01-09,08:05:30,"Wedding cake","Orders",2,1234.50,2469.00,"€",Card,' +
        '"Deposit paid",2027-01-22T13:32:00.000Z,2027-01-22T13:32:00.000Z,"a1"\r\n',
    );
  });

  test('writes every field in French', async () => {
    expect(await exportText({ sales: [WEDDING_CAKE], settings: { language: 'fr' } })).toBe(
      '\ufeffDate;Heure;Produit;Catégorie;Quantité;Prix unitaire;Total;Devise;Moyen de paiement;' +
        'Note;Création (UTC);Modification (UTC);Identifiant\r\n' +
        '2027-01-09;08:05:30;"Wedding cake";"Orders";2;1234,50;2469,00;"€";Carte;' +
        '"Deposit paid";2027-01-22T13:32:00.000Z;2027-01-22T13:32:00.000Z;"a1"\r\n',
    );
  });
});

describe('user text', () => {
  test.each([
    ['Thé glacé', 'Thé glacé'],
    ['抹茶', '抹茶'],
    ['Tea, "large"; iced', 'Tea, "large"; iced'],
    ['7 Up', '7 Up'],
    ['=1+1', "'=1+1"],
    ['+1 shot', "'+1 shot"],
    ['-10% cake', "'-10% cake"],
    ['@home kit', "'@home kit"],
    ['1664', '1664'],
    ['007', '\t007'],
    ['1/2', '\t1/2'],
    ['2E5', '\t2E5'],
    ['3017620422003', '\t3017620422003'],
  ])('writes the product %j as the text %j', async (productName, expectedCell) => {
    const [row] = await exportRows({ sales: [{ productName }] });

    expect(row.Product).toBe(expectedCell);
  });

  test.each([
    ['Category', { sales: [{ categoryName: '=A1' }] }, "'=A1"],
    ['Note', { sales: [{ note: '=1+1\nsecond line' }] }, "'=1+1\nsecond line"],
    ['Currency', { sales: [{}], settings: { currencySymbol: '=N=' } }, "'=N="],
  ])('escapes a formula in the %s column', async (heading, storedData, expectedCell) => {
    const [row] = await exportRows(storedData);

    expect(row[heading]).toBe(expectedCell);
  });
});

describe('rows', () => {
  test.each([
    ['€', { unitAmountMinor: 5 }, '0.05'],
    ['€', { unitAmountMinor: 999_999_999, quantity: 9999 }, '99989999900.01'],
    ['¥', { unitAmountMinor: 50_000 }, '500'],
    ['¥', { unitAmountMinor: 250 }, '2.50'],
  ])('with %s, the total of %j is %s', async (currencySymbol, sale, expectedCell) => {
    const [row] = await exportRows({ sales: [sale], settings: { currencySymbol } });

    expect(row.Total).toBe(expectedCell);
  });

  test('names the fields that a sale leaves empty', async () => {
    expect(await exportRows({ sales: [{}] })).toMatchObject([
      { Category: 'Uncategorised', 'Payment method': 'Not specified', Note: '' },
    ]);
  });

  test('leaves out a deleted sale', async () => {
    const services = await seedServices({ sales: [{ id: 'kept' }, { id: 'deleted' }] });
    await markSaleDeleted(services.database, 'deleted');

    const file = await createJanuaryCsv(services);

    expect(readCsvRows(services, file)).toMatchObject([{ 'Sale ID': 'kept' }]);
  });
});

describe('a file of several pages', () => {
  let services;

  beforeEach(async () => {
    services = await seedServices();
    await insertIdenticalSales(services.database, 2500);
  });

  test('has one row for each sale', async () => {
    expect(readCsvRows(services, await createJanuaryCsv(services))).toHaveLength(2500);
  });

  test('reports progress after each page', async () => {
    const reportProgress = jest.fn();

    await createJanuaryCsv(services, reportProgress);

    expect(reportProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  test('is deleted on cancellation', async () => {
    const reportProgress = jest.fn().mockRejectedValue(new TaskCancelledError());

    await expect(createJanuaryCsv(services, reportProgress)).rejects.toThrow(TaskCancelledError);

    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });
});
