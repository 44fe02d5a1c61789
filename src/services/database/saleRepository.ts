import { createCategory, findCategoryByName } from '../../domain/category';
import { createTimestamp } from '../../domain/localDate';
import type { CategorizedSale, Sale, SaleDraft } from '../../domain/sale';
import { toNameKey, toSearchKey } from '../../domain/text';
import { buildCategoryInsert, listCategories } from './categoryRepository';
import type { Database, SqlStatement, SqlValue } from './database';

/** Selects `CategorizedSale` rows from `SALES_WITH_CATEGORIES`. */
export const CATEGORIZED_SALE_COLUMNS = `
  sales.id AS id, product_name AS productName, unit_amount_minor AS unitAmountMinor, quantity,
  category_id AS categoryId, payment_method AS paymentMethod, note, sold_at AS soldAt,
  sales.created_at AS createdAt, updated_at AS updatedAt, deleted_at AS deletedAt,
  categories.name AS categoryName, categories.color_index AS categoryColorIndex`;

export const SALES_WITH_CATEGORIES = 'sales LEFT JOIN categories ON categories.id = category_id';

export function toProductKeys(productName: string) {
  return { productKey: toNameKey(productName), searchKey: toSearchKey(productName) };
}

function toEditableColumns(
  sale: Sale,
  { productKey, searchKey } = toProductKeys(sale.productName),
): Record<string, SqlValue> {
  return {
    product_name: sale.productName,
    product_key: productKey,
    search_key: searchKey,
    unit_amount_minor: sale.unitAmountMinor,
    quantity: sale.quantity,
    category_id: sale.categoryId,
    payment_method: sale.paymentMethod,
    note: sale.note,
    sold_at: sale.soldAt,
    updated_at: sale.updatedAt,
  };
}

/** Maps each column of the sales table, except sequence_number, to its value. */
export function toSaleColumns(
  sale: Sale,
  productKeys = toProductKeys(sale.productName),
): Record<string, SqlValue> {
  return {
    id: sale.id,
    ...toEditableColumns(sale, productKeys),
    created_at: sale.createdAt,
    deleted_at: sale.deletedAt,
  };
}

function buildSaleUpdate(sale: Sale): SqlStatement {
  const columns = toEditableColumns(sale);
  const assignments = Object.keys(columns).map(name => `${name} = ?`);
  return {
    sql: `UPDATE sales SET ${assignments.join(', ')} WHERE id = ?`,
    parameters: [...Object.values(columns), sale.id],
  };
}

/** Does nothing when a sale with the same id exists. */
export function buildSaleInsert(sale: Sale): SqlStatement {
  const columns = toSaleColumns(sale);
  const names = Object.keys(columns);
  return {
    sql: `INSERT INTO sales (${names.join(', ')}) SELECT ${names.map(() => '?').join(', ')}
          WHERE NOT EXISTS (SELECT 1 FROM sales WHERE id = ?)`,
    parameters: [...Object.values(columns), sale.id],
  };
}

async function resolveCategory(
  database: Database,
  name: string | null,
): Promise<{ categoryId: string | null; statements: SqlStatement[] }> {
  if (name === null) {
    return { categoryId: null, statements: [] };
  }
  const categories = await listCategories(database);
  const existingCategory = findCategoryByName(categories, name);
  if (existingCategory) {
    return { categoryId: existingCategory.id, statements: [] };
  }
  const newCategory = createCategory(name, categories);
  return { categoryId: newCategory.id, statements: [buildCategoryInsert(newCategory)] };
}

/** Inserts or updates by `draft.id`, so a repeated call stores one sale. */
export async function saveSale(database: Database, draft: SaleDraft): Promise<void> {
  const { categoryName, ...fields } = draft;
  const { categoryId, statements } = await resolveCategory(database, categoryName);
  const timestamp = createTimestamp();
  const sale: Sale = {
    ...fields,
    categoryId,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  };
  await database.executeAtomically([...statements, buildSaleUpdate(sale), buildSaleInsert(sale)]);
}

export function listLatestSales(database: Database, limit: number): Promise<CategorizedSale[]> {
  return database.execute({
    sql: `SELECT ${CATEGORIZED_SALE_COLUMNS} FROM ${SALES_WITH_CATEGORIES}
          WHERE deleted_at IS NULL ORDER BY sold_at DESC, sequence_number DESC LIMIT ?`,
    parameters: [limit],
  });
}
