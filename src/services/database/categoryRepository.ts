import type { Category } from '../../domain/category';
import { toNameKey } from '../../domain/text';
import type { Database, SqlStatement } from './database';

export interface CountedCategory extends Category {
  saleCount: number;
}

/** Lists the categories in creation order, so that a chip never moves in the sale form. */
export function listCategories(database: Database): Promise<CountedCategory[]> {
  return database.execute({
    sql: `SELECT id, name, color_index AS colorIndex, created_at AS createdAt,
            sale_count AS saleCount
          FROM categories ORDER BY rowid`,
  });
}

export function buildCategoryInsert(category: Category): SqlStatement {
  const { id, name, colorIndex, createdAt } = category;
  return {
    sql: `INSERT INTO categories (id, name, name_key, color_index, created_at)
          VALUES (?, ?, ?, ?, ?)`,
    parameters: [id, name, toNameKey(name), colorIndex, createdAt],
  };
}

export async function insertCategory(database: Database, category: Category): Promise<void> {
  await database.execute(buildCategoryInsert(category));
}

export async function renameCategory(
  database: Database,
  { id, name }: Pick<Category, 'id' | 'name'>,
): Promise<void> {
  await database.execute({
    sql: 'UPDATE categories SET name = ?, name_key = ? WHERE id = ?',
    parameters: [name, toNameKey(name), id],
  });
}

/** The category's sales are kept, and become uncategorized. */
export function deleteCategory(database: Database, categoryId: string): Promise<void> {
  return database.executeAtomically([
    { sql: 'UPDATE sales SET category_id = NULL WHERE category_id = ?', parameters: [categoryId] },
    { sql: 'DELETE FROM categories WHERE id = ?', parameters: [categoryId] },
  ]);
}
