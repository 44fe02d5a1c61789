/** The sales as a plain array. It shares no code with the app. */
export function createReferenceModel() {
  return { sales: [], categoryNames: [] };
}

/** Lists the sales that count, between two dates. */
export function listSalesInRange(model, { start, end }) {
  return model.sales.filter(({ isDeleted, soldAt }) => {
    const date = soldAt.slice(0, 10);
    return !isDeleted && start <= date && date <= end;
  });
}

export function sumSales(sales) {
  const revenueMinor = sales.reduce((sum, sale) => sum + sale.unitAmountMinor * sale.quantity, 0);
  return { revenueMinor, saleCount: sales.length };
}

/** Maps each value of `getKey` to the totals of its sales. */
export function sumSalesBy(sales, getKey) {
  const keys = new Set(sales.map(getKey));
  return new Map([...keys].map(key => [key, sumSales(sales.filter(sale => getKey(sale) === key))]));
}
