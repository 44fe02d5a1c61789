import { MAX_CATEGORY_NAME_LENGTH } from '../../src/domain/category';
import {
  addDays,
  getDatePart,
  getStartOfDay,
  type LocalDateTime,
} from '../../src/domain/localDate';
import { PAYMENT_METHODS } from '../../src/domain/paymentMethod';
import { MAX_PROFILE_FIELD_LENGTH } from '../../src/domain/profile';
import {
  MAX_NOTE_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_UNIT_AMOUNT_MINOR,
} from '../../src/domain/sale';
import { createCategories, createSale, type DataSet } from './dataSet';

const CATEGORY_COUNT = 30;
const PRODUCT_NAME_PATTERNS = [
  'Wedding cake with sugar flowers ',
  'W',
  '抹茶ラテ',
  '<b>Tea & "cake"</b>',
];

function repeatToLength(text: string, length: number): string {
  return text.padEnd(length, text).trim();
}

/** The longest names, 30 categories and the largest amounts, for checking layouts. */
export function createExtremeDataSet(now: LocalDateTime): DataSet {
  const categories = createCategories(
    Array.from({ length: CATEGORY_COUNT }, (_, index) =>
      repeatToLength(`${index + 1} Seasonal specialities `, MAX_CATEGORY_NAME_LENGTH),
    ),
  );

  const sales = categories.map((category, index) => {
    const namePattern = PRODUCT_NAME_PATTERNS[index % PRODUCT_NAME_PATTERNS.length]!;
    const hasMaxQuantity = index % 5 === 1;
    const product = {
      productName: repeatToLength(namePattern, MAX_PRODUCT_NAME_LENGTH - 1) + (index % 8),
      unitAmountMinor: hasMaxQuantity ? 99 : MAX_UNIT_AMOUNT_MINOR,
      categoryId: category.id,
    };
    const date = addDays(getDatePart(now), index < 10 ? -1 : 0);
    return createSale(product, getStartOfDay(date), {
      quantity: hasMaxQuantity ? MAX_QUANTITY : 4,
      paymentMethod: PAYMENT_METHODS[index % 4] ?? null,
      note: index % 2 === 1 ? repeatToLength('A very long note. ', MAX_NOTE_LENGTH) : null,
    });
  });

  const profile = {
    ownerName: repeatToLength('Marie-Charlotte de La Rochefoucauld ', MAX_PROFILE_FIELD_LENGTH),
    company: repeatToLength('Boulangerie-Pâtisserie du Vieux Marché ', MAX_PROFILE_FIELD_LENGTH),
    email: `${repeatToLength('accounts.', 62)}@example.com`,
    contactLine: repeatToLength('128 avenue du Général-Leclerc ', MAX_PROFILE_FIELD_LENGTH),
  };
  return { profile, categories, sales };
}
