import { addDays, getDatePart, type LocalDateTime } from '../../src/domain/localDate';
import { CAFE_PROFILE } from './cafeDataSet';
import { createCategories, type DataSet } from './dataSet';
import { createRandomGenerator, generateDaySales } from './generateDaySales';

const FLAVORS = 'Almond Apple Butter Caramel Cherry Chocolate Coffee Honey Lemon Vanilla'.split(
  ' ',
);
const PASTRIES = (
  'bagel brioche brownie bun cake cookie crêpe croissant donut éclair ' +
  'flan loaf macaron madeleine muffin pie roll scone tart waffle'
).split(' ');

export interface LargeDataSetOptions {
  saleCount: number;
  seed: number;
  salesPerDay?: number;
}

/** A bakery with 200 products. Its last day is today, with that whole day's sales. */
export function createLargeDataSet(
  { saleCount, seed, salesPerDay = 300 }: LargeDataSetOptions,
  now: LocalDateTime,
): DataSet {
  const getRandom = createRandomGenerator(seed);
  const categories = createCategories(['Bread', 'Pastry', 'Cakes', 'Snacks', 'Seasonal']);
  const products = PASTRIES.flatMap((pastry, pastryIndex) =>
    FLAVORS.map(flavor => ({
      productName: `${flavor} ${pastry}`,
      unitAmountMinor: 100 + Math.floor(getRandom() * 90) * 10,
      categoryId: categories[pastryIndex % (categories.length + 1)]?.id ?? null,
    })),
  );

  function* generateSales() {
    for (let dayOffset = Math.ceil(saleCount / salesPerDay) - 1; dayOffset >= 0; dayOffset--) {
      const daySaleCount = Math.min(salesPerDay, saleCount - dayOffset * salesPerDay);
      const date = addDays(getDatePart(now), -dayOffset);
      yield* generateDaySales(date, daySaleCount, products, getRandom);
    }
  }

  return { profile: CAFE_PROFILE, categories, sales: generateSales() };
}
