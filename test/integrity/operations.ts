import fc from 'fast-check';
import { createId } from '../../src/domain/createId';
import {
  deleteCategory,
  listCategories,
  renameCategory,
} from '../../src/services/database/categoryRepository';
import {
  markSaleDeleted,
  purgeSales,
  undoSaleDeletions,
} from '../../src/services/database/saleDeletionRepository';
import { saveSale } from '../../src/services/database/saleRepository';
import { openStorage } from '../../src/services/openStorage';
import { createBackupText, restoreContent } from '../support/backup';

const CATEGORY_NAMES = ['Drinks', 'Pâtisserie', 'Lunch; "hot"', '=Gifts'];

/** The edges of a day, a week, a month and a year, as seen on 22 January 2027. */
const SALE_TIMES = [
  '2026-12-31T23:59:59',
  '2027-01-01T00:00:00',
  '2027-01-15T23:59:59',
  '2027-01-16T00:00:00',
  '2027-01-21T23:59:59',
  '2027-01-22T00:00:00',
  '2027-01-22T14:32:00',
];

const saleFieldsArbitrary = fc.record({
  productName: fc.constantFrom('Éclair', 'éclair', '抹茶', 'Tea, "large"', '=1+1'),
  unitAmountMinor: fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.constant(999_999_999)),
  quantity: fc.constantFrom(1, 2, 3, 9_999),
  categoryName: fc.constantFrom(null, ...CATEGORY_NAMES),
  paymentMethod: fc.constantFrom(null, 'cash', 'card', 'other'),
  note: fc.constantFrom(null, 'Two\nlines, "quoted"'),
  soldAt: fc.constantFrom(...SALE_TIMES),
});

function pickItem(items, index) {
  return items[index % items.length];
}

function pickSale(model, index, isDeleted) {
  return pickItem(
    model.sales.filter(sale => sale.isDeleted === isDeleted),
    index,
  );
}

async function findCategoryId(database, name) {
  return (await listCategories(database)).find(category => category.name === name).id;
}

async function storeSale(model, database, draft) {
  await saveSale(database, draft);
  model.sales = [
    ...model.sales.filter(({ id }) => id !== draft.id),
    { ...draft, isDeleted: false },
  ];
  if (draft.categoryName && !model.categoryNames.includes(draft.categoryName)) {
    model.categoryNames.push(draft.categoryName);
  }
}

function replaceCategoryName(model, oldName, newName) {
  const replaceName = name => (name === oldName ? newName : name);
  model.categoryNames = model.categoryNames.map(replaceName).filter(Boolean);
  model.sales.forEach(sale => (sale.categoryName = replaceName(sale.categoryName)));
}

/** Each operation applies one change to both the app and the model, or to neither. */
const OPERATIONS = {
  async addSale(model, { database }, { fields }) {
    await storeSale(model, database, { ...fields, id: createId() });
  },
  async editSale(model, { database }, { index, fields }) {
    const sale = pickSale(model, index, false);
    if (sale) {
      await storeSale(model, database, { ...fields, id: sale.id });
    }
  },
  async deleteSale(model, { database }, { index }) {
    const sale = pickSale(model, index, false);
    if (sale) {
      await markSaleDeleted(database, sale.id);
      sale.isDeleted = true;
    }
  },
  async undoDeletion(model, { database }, { index }) {
    const sale = pickSale(model, index, true);
    if (sale) {
      await undoSaleDeletions(database, [sale.id]);
      sale.isDeleted = false;
    }
  },
  async purgeSales(model, { database }) {
    // The ids include live sales, as when a purge arrives after an Undo.
    await purgeSales(
      database,
      model.sales.map(sale => sale.id),
    );
    model.sales = model.sales.filter(sale => !sale.isDeleted);
  },
  async renameCategory(model, { database }, { index, newName }) {
    const name = pickItem(model.categoryNames, index);
    if (name && !model.categoryNames.includes(newName)) {
      await renameCategory(database, { id: await findCategoryId(database, name), name: newName });
      replaceCategoryName(model, name, newName);
    }
  },
  async deleteCategory(model, { database }, { index }) {
    const name = pickItem(model.categoryNames, index);
    if (name) {
      await deleteCategory(database, await findCategoryId(database, name));
      replaceCategoryName(model, name, null);
    }
  },
  async restoreNewBackup(model, services) {
    await restoreContent(services, await createBackupText(services));
    model.sales = model.sales.filter(sale => !sale.isDeleted);
  },
  async relaunchApp(model, services) {
    await openStorage(services);
    model.sales = model.sales.filter(sale => !sale.isDeleted);
  },
};

export const operationArbitrary = fc.record({
  // The repeats make the sale count grow, and make an Undo likely before the next purge.
  name: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    ...Array(4).fill('addSale'),
    'deleteSale',
    'undoDeletion',
  ),
  index: fc.nat(50),
  fields: saleFieldsArbitrary,
  newName: fc.constantFrom(...CATEGORY_NAMES),
});

export function applyOperation(model, services, operation) {
  return OPERATIONS[operation.name](model, services, operation);
}
