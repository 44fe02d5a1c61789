import { z } from 'zod';
import { countCodePoints, normalizeName } from './text';

/** Schemas report these codes as their messages. Each is a key of the `validation` translations. */
export type ValidationCode =
  | 'productNameRequired'
  | 'productNameTooLong'
  | 'amountRequired'
  | 'amountMalformed'
  | 'amountAmbiguous'
  | 'amountTooPrecise'
  | 'amountNotWhole'
  | 'amountNotPositive'
  | 'amountTooLarge'
  | 'quantityOutOfRange'
  | 'noteTooLong'
  | 'dateMalformed'
  | 'dateInFuture'
  | 'categoryNameRequired'
  | 'categoryNameTooLong'
  | 'categoryNameDuplicate'
  | 'currencySymbolRequired'
  | 'currencySymbolTooLong'
  | 'emailMalformed'
  | 'profileFieldTooLong';

/** Type-checks a code where zod accepts any string. */
export function toIssue(code: ValidationCode): { message: ValidationCode } {
  return { message: code };
}

/** Optional single-line text, normalized, of at most `maxLength` code points. */
export function createLineSchema(maxLength: number, tooLongCode: ValidationCode) {
  return z
    .string()
    .overwrite(normalizeName)
    .refine(text => countCodePoints(text) <= maxLength, toIssue(tooLongCode));
}

/** Like `createLineSchema`, and not empty. */
export function createNameSchema(
  maxLength: number,
  codes: { required: ValidationCode; tooLong: ValidationCode },
) {
  return createLineSchema(maxLength, codes.tooLong).min(1, toIssue(codes.required));
}
