import { z } from 'zod';
import type { CategoryLabel } from './category';
import { isLocalDateTime, type LocalDateTime, type Timestamp } from './localDate';
import type { PaymentMethod } from './paymentMethod';
import type { DateRange } from './period';
import { countCodePoints, normalizeMultilineText } from './text';
import { createNameSchema, toIssue } from './validation';

export const MAX_PRODUCT_NAME_LENGTH = 60;
export const MAX_UNIT_AMOUNT_MINOR = 999_999_999;
export const MAX_QUANTITY = 9_999;
export const MAX_NOTE_LENGTH = 280;

export interface Sale {
  id: string;
  productName: string;
  unitAmountMinor: number;
  quantity: number;
  categoryId: string | null;
  paymentMethod: PaymentMethod | null;
  note: string | null;
  soldAt: LocalDateTime;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** Set while the deletion can be undone. Such a sale counts nowhere. */
  deletedAt: Timestamp | null;
}

export type CategorizedSale = Sale & CategoryLabel;

/** A sale as the owner enters it. Saving creates its category when the name is new. */
export interface SaleDraft extends Omit<
  Sale,
  'categoryId' | 'createdAt' | 'updatedAt' | 'deletedAt'
> {
  categoryName: string | null;
}

export interface SaleFilter {
  range: DateRange;
  searchText?: string;
  /** `null` selects the sales without a payment method; `undefined` selects all sales. */
  paymentMethod?: PaymentMethod | null;
}

export const productNameSchema = createNameSchema(MAX_PRODUCT_NAME_LENGTH, {
  required: 'productNameRequired',
  tooLong: 'productNameTooLong',
});

export const unitAmountSchema = z
  .number(toIssue('amountTooLarge'))
  .min(1, toIssue('amountNotPositive'))
  .max(MAX_UNIT_AMOUNT_MINOR, toIssue('amountTooLarge'))
  .int(toIssue('amountTooPrecise'));

export const quantitySchema = z
  .number(toIssue('quantityOutOfRange'))
  .refine(
    quantity => Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY,
    toIssue('quantityOutOfRange'),
  );

/** An empty note becomes `null`. */
export const noteSchema = z
  .string()
  .overwrite(normalizeMultilineText)
  .refine(note => countCodePoints(note) <= MAX_NOTE_LENGTH, toIssue('noteTooLong'))
  .transform(note => note || null);

export const soldAtSchema = z.string().refine(isLocalDateTime, toIssue('dateMalformed'));
