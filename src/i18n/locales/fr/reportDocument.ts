import type { Translation } from '../../translation';
import type { en } from '../en';

export const reportDocument: Translation<typeof en.reportDocument> = {
  titles: {
    full: {
      daily: 'Ventes du jour',
      weekly: 'Ventes de la semaine',
      monthly: 'Ventes du mois',
      quarterly: 'Ventes du trimestre',
      yearly: 'Ventes de l’année',
      custom: 'Ventes de la période',
    },
    summary: {
      daily: 'Synthèse du jour',
      weekly: 'Synthèse de la semaine',
      monthly: 'Synthèse du mois',
      quarterly: 'Synthèse du trimestre',
      yearly: 'Synthèse de l’année',
      custom: 'Synthèse de la période',
    },
  },
  fileNames: { full: 'Ventes', summary: 'Synthèse des ventes' },
  generatedOn: 'Édité le {{date}}',
  page: 'Page {{pageNumber, number}} sur {{pageCount, number}}',
  saleCount: 'Ventes',
  averageSale: 'Vente moyenne',
  bestSeller: 'Meilleure vente',
  date: 'Date',
  month: 'Mois',
  product: 'Produit',
  category: 'Catégorie',
  quantity: 'Qté',
  unitAmount: 'Prix unit.',
  total: 'Total',
  subtotal: 'Sous-total · {{category}}',
  grandTotal: 'Total général',
  byPaymentMethod: 'Par moyen de paiement',
  byDay: 'Par jour',
  byMonth: 'Par mois',
  byCategory: 'Par catégorie',
  topProducts: 'Produits les plus vendus',
};
