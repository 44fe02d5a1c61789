import { addDays, getDatePart, type LocalDateTime } from '../../src/domain/localDate';
import { getWeekdayIndex, listDates } from '../../src/domain/period';
import { createCategories, type DataSet } from './dataSet';
import { createRandomGenerator, generateDaySales } from './generateDaySales';

const DAY_COUNT = 75;
/** From Monday, when the café is closed, to Sunday. */
const SALE_COUNTS_BY_WEEKDAY = [0, 38, 46, 44, 58, 70, 48];

const MENU: [productName: string, unitAmountMinor: number, categoryName: string | null][] = [
  ['Espresso', 250, 'Drinks'],
  ['Flat white', 380, 'Drinks'],
  ['Croissant', 190, 'Bakery'],
  ['Quiche', 750, 'Lunch'],
  ['Iced tea', 320, 'Drinks'],
  ['Éclair', 300, 'Bakery'],
  ['Soup of the day', 620, 'Lunch'],
  ['Double espresso', 320, 'Drinks'],
  ['Pain au chocolat', 210, 'Bakery'],
  ['Hot chocolate', 400, 'Drinks'],
  ['Reusable cup', 400, null],
];

export const CAFE_PROFILE = {
  ownerName: 'Camille Martin',
  company: 'Corner Café',
  email: 'hello@example.com',
  contactLine: '12 Market Street · 01 99 00 12 34',
};

export function createCafeDataSet(now: LocalDateTime): DataSet {
  const getRandom = createRandomGenerator(2027);
  const categories = createCategories(['Drinks', 'Bakery', 'Lunch']);
  const products = MENU.map(([productName, unitAmountMinor, categoryName]) => ({
    productName,
    unitAmountMinor,
    categoryId: categories.find(category => category.name === categoryName)?.id ?? null,
  }));

  const today = getDatePart(now);
  const sales = listDates({ start: addDays(today, 1 - DAY_COUNT), end: today }).flatMap(date => {
    const usualCount = SALE_COUNTS_BY_WEEKDAY[getWeekdayIndex(date)]!;
    const saleCount = Math.round(usualCount * (0.8 + getRandom() * 0.4));
    return generateDaySales(date, saleCount, products, getRandom);
  });

  return { profile: CAFE_PROFILE, categories, sales: sales.filter(sale => sale.soldAt <= now) };
}
