import type { LocalDate } from '../../src/domain/localDate';
import type { Sale } from '../../src/domain/sale';
import { createSale, type SampleProduct } from './dataSet';

const OPENING_SECOND = 7 * 3600;
const OPEN_SECOND_COUNT = 12 * 3600;
const QUANTITIES = [1, 1, 1, 1, 2, 2, 3, 4];
const PAYMENT_METHODS = ['card', 'card', 'card', 'cash', 'cash', 'cash', 'cash', 'other'] as const;
const NOTES = ['Oat milk', 'For the office next door', 'Loyalty card'];

export type GetRandom = () => number;

/** A Lehmer generator: the same seed gives the same numbers between 0 and 1. */
export function createRandomGenerator(seed: number): GetRandom {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns one day's sales in time order. Earlier products sell more, and midday is busiest. */
export function generateDaySales(
  date: LocalDate,
  saleCount: number,
  products: readonly SampleProduct[],
  getRandom: GetRandom,
): Sale[] {
  const pickItem = <Item>(items: readonly Item[]) =>
    items[Math.floor(getRandom() ** 1.7 * items.length)]!;

  const times = Array.from({ length: saleCount }, () => {
    const second = OPENING_SECOND + ((getRandom() + getRandom()) / 2) ** 1.3 * OPEN_SECOND_COUNT;
    return new Date(second * 1000).toISOString().slice(11, 19);
  });

  return times.sort().map(time =>
    createSale(pickItem(products), `${date}T${time}`, {
      quantity: pickItem(QUANTITIES),
      paymentMethod: pickItem(PAYMENT_METHODS),
      note: getRandom() < 0.04 ? pickItem(NOTES) : null,
    }),
  );
}
