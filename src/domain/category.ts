import { createId } from './createId';
import { createTimestamp, type Timestamp } from './localDate';
import { toNameKey } from './text';
import { createNameSchema, toIssue } from './validation';

export const MAX_CATEGORY_NAME_LENGTH = 30;
export const CATEGORY_COLOR_COUNT = 8;

export interface Category {
  id: string;
  name: string;
  /** An index into the theme's category palette, fixed at creation. */
  colorIndex: number;
  createdAt: Timestamp;
}

/** What a row shows of its category. Both fields are `null` for "Uncategorised". */
export interface CategoryLabel {
  categoryName: string | null;
  categoryColorIndex: number | null;
}

export const categoryNameSchema = createNameSchema(MAX_CATEGORY_NAME_LENGTH, {
  required: 'categoryNameRequired',
  tooLong: 'categoryNameTooLong',
});

export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  const nameKey = toNameKey(name);
  return categories.find(category => toNameKey(category.name) === nameKey);
}

/** Returns the first of the least used colors. */
export function pickColorIndex(categories: readonly Category[]): number {
  const usageCounts = Array.from(
    { length: CATEGORY_COLOR_COUNT },
    (_, colorIndex) => categories.filter(category => category.colorIndex === colorIndex).length,
  );
  return usageCounts.indexOf(Math.min(...usageCounts));
}

export function createCategory(name: string, existingCategories: readonly Category[]): Category {
  const colorIndex = pickColorIndex(existingCategories);
  return { id: createId(), name, colorIndex, createdAt: createTimestamp() };
}

export function createUniqueCategoryNameSchema(otherCategories: readonly Category[]) {
  return categoryNameSchema.refine(
    name => !findCategoryByName(otherCategories, name),
    toIssue('categoryNameDuplicate'),
  );
}
