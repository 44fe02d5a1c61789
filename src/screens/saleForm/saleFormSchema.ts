import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { MAX_CATEGORY_NAME_LENGTH } from '../../domain/category';
import type { Currency } from '../../domain/currency';
import type { LocalDateTime } from '../../domain/localDate';
import { normalizeDigits, parseAmount } from '../../domain/parseAmount';
import { PAYMENT_METHODS } from '../../domain/paymentMethod';
import {
  noteSchema,
  productNameSchema,
  quantitySchema,
  type SaleDraft,
  soldAtSchema,
  unitAmountSchema,
} from '../../domain/sale';
import { createLineSchema, toIssue } from '../../domain/validation';
import type { Clock } from '../../services/appServices';

export type SaleFormValues = z.input<ReturnType<typeof createSaleFormSchema>>;
export type SaleFormOutput = Omit<SaleDraft, 'id'>;
export type SaleForm = UseFormReturn<SaleFormValues, unknown, SaleFormOutput>;

export function createAmountTextSchema(currency: Currency) {
  return z
    .string()
    .transform((text, context) => {
      const result = parseAmount(text, currency);
      if ('errorCode' in result) {
        context.addIssue(result.errorCode);
        return z.NEVER;
      }
      return result.amountMinor;
    })
    .pipe(unitAmountSchema);
}

export const quantityTextSchema = z
  .string()
  .overwrite(text => normalizeDigits(text).replace(/ (?=\d{3}$)/, ''))
  .regex(/^\d+$/, toIssue('quantityOutOfRange'))
  .transform(Number)
  .pipe(quantitySchema);

interface SaleFormRules {
  currency: Currency;
  clock: Clock;
  /** The stored date of an edited sale. It stays valid after a move to an earlier time zone. */
  storedSoldAt: LocalDateTime | undefined;
}

export function createSaleFormSchema({ currency, clock, storedSoldAt }: SaleFormRules) {
  const isAllowedDate = (soldAt: LocalDateTime) =>
    soldAt === storedSoldAt || soldAt <= clock.getNow();

  return z
    .object({
      productName: productNameSchema,
      amountText: createAmountTextSchema(currency),
      quantityText: quantityTextSchema,
      categoryName: z.string().nullable(),
      /** A name that is typed but not yet confirmed. Saving uses it, so that it is not lost. */
      newCategoryName: createLineSchema(MAX_CATEGORY_NAME_LENGTH, 'categoryNameTooLong'),
      paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
      note: noteSchema,
      /** `null` means the moment of saving. */
      soldAt: soldAtSchema.refine(isAllowedDate, toIssue('dateInFuture')).nullable(),
    })
    .transform((values): SaleFormOutput => ({
      productName: values.productName,
      unitAmountMinor: values.amountText,
      quantity: values.quantityText,
      categoryName: values.newCategoryName || values.categoryName,
      paymentMethod: values.paymentMethod,
      note: values.note,
      soldAt: values.soldAt ?? clock.getNow(),
    }));
}
