/** Stores `saleCount` sales of 2.50 in one statement. Their ids are `sale-1`, `sale-2` and so on. */
export function insertIdenticalSales(database, saleCount: number, soldAt = '2027-01-22T09:00:00') {
  return database.execute({
    sql: `INSERT INTO sales (id, product_name, product_key, search_key, unit_amount_minor, quantity,
            sold_at, created_at, updated_at)
          WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
          SELECT 'sale-' || n, 'Espresso', 'espresso', 'espresso', 250, 1, ?, ?, ? FROM numbers`,
    parameters: [saleCount, soldAt, `${soldAt}.000Z`, `${soldAt}.000Z`],
  });
}
