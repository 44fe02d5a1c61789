import { type Category, CATEGORY_COLOR_COUNT } from '../../src/domain/category';
import { createId } from '../../src/domain/createId';
import type { LocalDateTime } from '../../src/domain/localDate';
import type { ProfileDetails } from '../../src/domain/profile';
import type { Sale } from '../../src/domain/sale';

export interface DataSet {
  profile: ProfileDetails;
  categories: Category[];
  /** Oldest first. A generator, so that a million sales are never in memory at once. */
  sales: Iterable<Sale>;
}

export type SampleProduct = Pick<Sale, 'productName' | 'unitAmountMinor' | 'categoryId'>;

export function createCategories(names: string[]): Category[] {
  return names.map((name, index) => ({
    id: createId(),
    name,
    colorIndex: index % CATEGORY_COLOR_COUNT,
    createdAt: '2016-01-01T08:00:00.000Z',
  }));
}

export function createSale(
  product: SampleProduct,
  soldAt: LocalDateTime,
  overrides: Partial<Sale> = {},
): Sale {
  const timestamp = new Date(soldAt).toISOString();
  return {
    id: createId(),
    ...product,
    quantity: 1,
    paymentMethod: null,
    note: null,
    soldAt,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    ...overrides,
  };
}
