import type { LocalDate } from '../../domain/localDate';
import type { Product } from '../../domain/product';
import { RANKING_DAY_COUNT, type Tiles } from '../../domain/quickSale';
import { toSearchKey } from '../../domain/text';
import type { Database } from './database';

/** Selects `Product` rows from `PRODUCTS_WITH_LAST_SALES`. */
const PRODUCT_COLUMNS = `
  product_key AS productKey, product_name AS productName, unit_amount_minor AS unitAmountMinor,
  categories.name AS categoryName, categories.color_index AS categoryColorIndex`;

/** Joins each row of a `products (key)` table expression to that product's most recent sale. */
const PRODUCTS_WITH_LAST_SALES = `
  products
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
          SELECT ${PRODUCT_COLUMNS} FROM ${PRODUCTS_WITH_LAST_SALES}
          WHERE instr(search_key, COALESCE(?, '')) > 0
          ORDER BY search_key = ? DESC, instr(search_key, ?) = 1 DESC,
            sold_at DESC, sequence_number DESC
          LIMIT ?`,
    parameters: [searchKey, searchKey, searchKey, limit],
  });
}

/** Ranks by sale count, then by units and recency, over the latest days that have sales. */
export function listFrequentProducts(database: Database, limit: number): Promise<Product[]> {
  const ranking = 'saleCount DESC, unitCount DESC, lastSequenceNumber DESC';
  return database.execute({
    // The recursion steps from one day with sales to the previous one with a single index seek.
    sql: `WITH RECURSIVE sale_days (day) AS (
            SELECT substr((SELECT MAX(sold_at) FROM sales WHERE deleted_at IS NULL), 1, 10)
            UNION ALL
            SELECT substr(
              (SELECT MAX(sold_at) FROM sales WHERE deleted_at IS NULL AND sold_at < day), 1, 10
            )
            FROM sale_days WHERE day IS NOT NULL LIMIT ${RANKING_DAY_COUNT}
          ),
          products (key, saleCount, unitCount, lastSequenceNumber) AS (
            SELECT product_key, COUNT(*) AS saleCount, SUM(quantity) AS unitCount,
              MAX(sequence_number) AS lastSequenceNumber
            FROM sales INDEXED BY sales_by_time
            WHERE deleted_at IS NULL AND sold_at >= (SELECT MIN(day) FROM sale_days)
            GROUP BY product_key ORDER BY ${ranking} LIMIT ?
          )
          SELECT ${PRODUCT_COLUMNS} FROM ${PRODUCTS_WITH_LAST_SALES} ORDER BY ${ranking}`,
    parameters: [limit],
  });
}

/** Lists the products that were given a tile on `date` and still have a sale. */
export function listTileProducts(
  database: Database,
  date: LocalDate,
): Promise<(Product & { tileIndex: number })[]> {
  return database.execute({
    sql: `WITH products (key, tileIndex) AS (
            SELECT product_key, tile_index FROM quick_sale_tiles WHERE assigned_on = ?
          )
          SELECT tileIndex, ${PRODUCT_COLUMNS} FROM ${PRODUCTS_WITH_LAST_SALES}`,
    parameters: [date],
  });
}

export function replaceTiles(database: Database, date: LocalDate, tiles: Tiles): Promise<void> {
  const sql =
    'INSERT INTO quick_sale_tiles (tile_index, product_key, assigned_on) VALUES (?, ?, ?)';
  const inserts = tiles.flatMap((product, index) =>
    product ? [{ sql, parameters: [index, product.productKey, date] }] : [],
  );
  return database.executeAtomically([{ sql: 'DELETE FROM quick_sale_tiles' }, ...inserts]);
}
