import type { Translation } from '../../translation';
import type { en } from '../en';

export const dashboard: Translation<typeof en.dashboard> = {
  monthRevenue: 'Chiffre d’affaires en {{month}}',
  comparedDays: 'vs {{days}}',
  monthSaleCount: '{{saleCount}} ce mois-ci',
  todayRevenue: 'Recette du jour',
  todaySales: 'Ventes du jour',
  bestSeller: 'Meilleure vente',
  averageSale: 'Vente moyenne',
  lastSevenDays: '7 derniers jours',
  todayBar: 'Auj.',
  latestSales: 'Dernières ventes',
  seeAll: 'Tout voir',
  quickSale: {
    title: 'Vente rapide',
    sellProduct: 'Vendre {{productName}}, {{price}}',
    openForm: 'Ouvrir dans le formulaire de vente',
    newProduct: 'Nouveau produit',
    saved: '{{productName}} × {{quantity, number}} · {{total}}',
    saveFailed: 'Vente non enregistrée\u00a0: {{productName}}. Réessayez.',
    notSaved: 'À refaire',
  },
  firstUse: {
    title: 'Pas encore de vente',
    message: 'Vos chiffres s’afficheront ici.\nSans compte ni connexion.',
    action: 'Noter ma première vente',
  },
};
