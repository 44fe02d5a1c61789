import type { Translation } from '../../translation';
import type { en } from '../en';

export const saleForm: Translation<typeof en.saleForm> = {
  addTitle: 'Nouvelle vente',
  editTitle: 'Modifier la vente',
  total: 'Total',
  product: 'Produit',
  productPlaceholder: 'Qu’avez-vous vendu\u00a0?',
  unitPrice: 'Prix unitaire',
  quantity: 'Quantité',
  decreaseQuantity: 'Diminuer la quantité',
  increaseQuantity: 'Augmenter la quantité',
  category: 'Catégorie',
  moreCategories: '{{hiddenCount, number}} de plus',
  newCategoryChip: 'Nouvelle',
  newCategory: 'Nouvelle catégorie',
  categoryName: 'Nom de la catégorie',
  addCategory: 'Ajouter la catégorie',
  date: 'Date',
  time: 'Heure',
  addNote: 'Ajouter une note',
  note: 'Note',
  deleteSale: 'Supprimer la vente',
  saved: 'Vente enregistrée',
  updated: 'Vente modifiée',
  saveFailed: 'La vente n’a pas été enregistrée. Réessayez.',
};
