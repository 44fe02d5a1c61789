import type { ValidationCode } from '../../../domain/validation';

export const validation: Record<ValidationCode, string> = {
  productNameRequired: 'Saisissez le nom du produit.',
  productNameTooLong: '60 caractères au maximum.',
  amountRequired: 'Saisissez un prix.',
  amountMalformed: 'Saisissez un nombre, par exemple 12,50.',
  amountAmbiguous: 'Milliers ou décimales\u00a0? Retirez le séparateur, ou gardez deux décimales.',
  amountTooPrecise: 'Deux décimales au maximum.',
  amountNotWhole: 'Cette devise n’accepte que des nombres entiers.',
  amountNotPositive: 'Saisissez un montant supérieur à 0.',
  amountTooLarge: 'Le prix maximal est de 9\u00a0999\u00a0999,99.',
  quantityOutOfRange: 'Saisissez une quantité entière de 1 à 9\u00a0999.',
  noteTooLong: '280 caractères au maximum.',
  dateMalformed: 'Cette date n’existe pas.',
  dateInFuture: 'La date et l’heure ne peuvent pas être dans le futur.',
  categoryNameRequired: 'Saisissez le nom de la catégorie.',
  categoryNameTooLong: '30 caractères au maximum.',
  categoryNameDuplicate: 'Une catégorie porte déjà ce nom.',
  currencySymbolRequired: 'Saisissez un symbole.',
  currencySymbolTooLong: '4 caractères au maximum.',
  emailMalformed: 'Saisissez une adresse e-mail, par exemple nom@exemple.fr.',
  profileFieldTooLong: '100 caractères au maximum.',
};
