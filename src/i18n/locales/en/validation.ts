import type { ValidationCode } from '../../../domain/validation';

export const validation: Record<ValidationCode, string> = {
  productNameRequired: 'Enter a product name.',
  productNameTooLong: 'Use 60 characters or fewer.',
  amountRequired: 'Enter a price.',
  amountMalformed: 'Enter a number, such as 12.50.',
  amountAmbiguous: 'Thousands or decimals? Remove the separator, or use two decimals.',
  amountTooPrecise: 'Use two decimals at most.',
  amountNotWhole: 'This currency takes whole numbers only.',
  amountNotPositive: 'Enter an amount greater than 0.',
  amountTooLarge: 'The highest price is 9,999,999.99.',
  quantityOutOfRange: 'Enter a whole quantity from 1 to 9,999.',
  noteTooLong: 'Use 280 characters or fewer.',
  dateMalformed: 'This date does not exist.',
  dateInFuture: 'Choose a date and time that are not in the future.',
  categoryNameRequired: 'Enter a category name.',
  categoryNameTooLong: 'Use 30 characters or fewer.',
  categoryNameDuplicate: 'A category with this name already exists.',
  currencySymbolRequired: 'Enter a symbol.',
  currencySymbolTooLong: 'Use 4 characters or fewer.',
  emailMalformed: 'Enter an e-mail address such as name@example.com.',
  profileFieldTooLong: 'Use 100 characters or fewer.',
};
