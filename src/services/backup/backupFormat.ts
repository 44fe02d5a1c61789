import memoize from 'lodash/memoize';
import { z } from 'zod';
import type { BackupHeader } from '../../domain/backup';
import {
  CATEGORY_COLOR_COUNT,
  categoryNameSchema,
  MAX_CATEGORY_NAME_LENGTH,
} from '../../domain/category';
import { currencySchema, MAX_CURRENCY_SYMBOL_LENGTH } from '../../domain/currency';
import { isLocalDateTime } from '../../domain/localDate';
import { PAYMENT_METHODS } from '../../domain/paymentMethod';
import { MAX_PROFILE_FIELD_LENGTH, profileDetailsSchema } from '../../domain/profile';
import {
  MAX_NOTE_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  noteSchema,
  productNameSchema,
  quantitySchema,
  type Sale,
  soldAtSchema,
  unitAmountSchema,
} from '../../domain/sale';
import { LANGUAGES, THEME_NAMES } from '../../domain/settings';
import { countCodePoints, toNameKey } from '../../domain/text';

// A backup is JSON Lines: a signature, a header, one line per sale and a trailer.
// docs/data-formats.md describes each record.

export const SIGNATURE = { format: 'tillday-backup', version: 1 } as const;

/** A sale's line is an array in this order, which is about half the size of an object. */
export const SALE_FIELDS = [
  'id',
  'soldAt',
  'productName',
  'unitAmountMinor',
  'quantity',
  'categoryId',
  'paymentMethod',
  'note',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Sale)[];

/** Applies a form's rule without its normalization, so that stored text is never rewritten. */
function createVerbatimCheck(formSchema: z.ZodType, maxLength: number) {
  return (text: string) => formSchema.safeParse(text).success && countCodePoints(text) <= maxLength;
}

function createVerbatimSchema(formSchema: z.ZodType, maxLength: number) {
  return z.string().refine(createVerbatimCheck(formSchema, maxLength));
}

function areUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const paymentMethodSchema = z.enum(PAYMENT_METHODS).nullable();
const { currencySymbol, currencyPosition } = currencySchema.shape;
const { ownerName, company, email, contactLine } = profileDetailsSchema.shape;

const categorySchema = z.object({
  id: idSchema,
  name: createVerbatimSchema(categoryNameSchema, MAX_CATEGORY_NAME_LENGTH),
  colorIndex: z.int().nonnegative().lt(CATEGORY_COLOR_COUNT),
  createdAt: timestampSchema,
});

export const signatureSchema = z.object({
  format: z.literal(SIGNATURE.format),
  version: z.int().positive(),
});

export const headerSchema: z.ZodType<BackupHeader> = z.object({
  createdAt: z.string().refine(isLocalDateTime),
  settings: z.object({
    currencySymbol: createVerbatimSchema(currencySymbol, MAX_CURRENCY_SYMBOL_LENGTH),
    currencyPosition,
    language: z.enum(LANGUAGES),
    theme: z.enum(THEME_NAMES),
    reminderEnabled: z.boolean(),
    defaultPaymentMethod: paymentMethodSchema,
  }),
  profile: z.object({
    ownerName: createVerbatimSchema(ownerName, MAX_PROFILE_FIELD_LENGTH),
    company: createVerbatimSchema(company, MAX_PROFILE_FIELD_LENGTH),
    email: createVerbatimSchema(email, MAX_PROFILE_FIELD_LENGTH),
    contactLine: createVerbatimSchema(contactLine, MAX_PROFILE_FIELD_LENGTH),
  }),
  categories: z
    .array(categorySchema)
    .refine(categories => areUnique(categories.map(category => category.id)))
    .refine(categories => areUnique(categories.map(category => toNameKey(category.name)))),
  logoBase64: z
    .string()
    .regex(/^[A-Za-z0-9+/]+={0,2}$/)
    .nullable(),
});

/** The schema checks each distinct product name once, so create one for each file. */
export function createSaleSchema({ categories }: BackupHeader): z.ZodType<Sale> {
  const isProductName = memoize(createVerbatimCheck(productNameSchema, MAX_PRODUCT_NAME_LENGTH));
  return z.object({
    id: idSchema,
    soldAt: soldAtSchema,
    productName: z.string().refine(isProductName),
    unitAmountMinor: unitAmountSchema,
    quantity: quantitySchema,
    categoryId: z.literal([null, ...categories.map(category => category.id)]),
    paymentMethod: paymentMethodSchema,
    note: createVerbatimSchema(noteSchema, MAX_NOTE_LENGTH).min(1).nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: z.null(),
  });
}

export const trailerSchema = z.object({ saleCount: z.number(), revenueMinor: z.number() });
