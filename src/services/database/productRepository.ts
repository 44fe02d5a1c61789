import type { Product } from '../../domain/product';
import { toSearchKey } from '../../domain/text';
import type { Database } from './database';

/** Selects a `Product` for each row of a `products (key)` table expression. */
const SELECT_PRODUCTS = `
  SELECT product_key AS productKey, product_name AS productName,
    unit_amount_minor AS unitAmountMinor,
    categories.name AS categoryName, categories.color_index AS categoryColorIndex
  FROM products
  CROSS JOIN sales ON sales.sequence_number = (
    SELECT sequence_number FROM sales INDEXED BY sales_by_product
    WHERE product_key = products.key AND deleted_at IS NULL
    ORDER BY sold_at DESC, sequence_number DESC LIMIT 1
  )
  LEFT JOIN categories ON categories.id = category_id`;

/** Lists the exact match first, then names that start with the text, each by most recent sale. */
export function searchProducts(
  database: Database,
  searchText: string,
  limit: number,
): Promise<Product[]> {
  const searchKey = toSearchKey(searchText);
  return database.execute({
    // The recursion visits each distinct key once, where GROUP BY would read every sale.
    sql: `WITH RECURSIVE products (key) AS (
            SELECT MIN(product_key) FROM sales
            UNION ALL
            SELECT (SELECT MIN(product_key) FROM sales WHERE product_key > products.key)
            FROM products WHERE products.key IS NOT NULL
          )
          ${SELECT_PRODUCTS}
          WHERE instr(search_key, COALESCE(?, '')) > 0
          ORDER BY search_key = ? DESC, instr(search_key, ?) = 1 DESC,
            sold_at DESC, sequence_number DESC
          LIMIT ?`,
    parameters: [searchKey, searchKey, searchKey, limit],
  });
}
