import { createId } from '../../src/domain/createId';
import { toLocalDateTime } from '../../src/domain/localDate';
import type { SaleDraft } from '../../src/domain/sale';

export const JANUARY_2027 = { start: '2027-01-01', end: '2027-01-31' };

/** By default, one uncategorized Espresso at 2.50, sold now. */
export function buildSaleDraft(overrides: Partial<SaleDraft> = {}): SaleDraft {
  return {
    id: createId(),
    productName: 'Espresso',
    unitAmountMinor: 250,
    quantity: 1,
    categoryName: null,
    paymentMethod: null,
    note: null,
    soldAt: toLocalDateTime(new Date()),
    ...overrides,
  };
}
