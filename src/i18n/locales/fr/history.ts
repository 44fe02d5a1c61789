import type { Translation } from '../../translation';
import type { en } from '../en';

export const history: Translation<typeof en.history> = {
  periodUnit: 'Période',
  units: { day: 'Jour', week: 'Semaine', month: 'Mois', year: 'Année' },
  currentPeriod: {
    day: 'Aujourd’hui',
    week: 'Cette semaine',
    month: 'Ce mois-ci',
    year: 'Cette année',
  },
  backToCurrentPeriod: {
    day: 'Revenir à aujourd’hui',
    week: 'Revenir à cette semaine',
    month: 'Revenir au mois en cours',
    year: 'Revenir à cette année',
  },
  periodTotal: {
    day: 'Total du jour',
    week: 'Total de la semaine',
    month: 'Total du mois',
    year: 'Total de l’année',
  },
  paymentTotal: 'Total · {{paymentMethod}}',
  search: 'Rechercher un produit',
  clearSearch: 'Effacer la recherche',
  noSales: {
    title: 'Aucune vente sur cette période',
    message: 'Appuyez sur + pour ajouter une vente, ou changez de période.',
  },
  noMatch: {
    title: 'Aucun résultat pour «\u00a0{{searchText}}\u00a0»',
    message: 'Essayez un autre nom ou une autre période.',
  },
  noPaymentMatch: {
    title: 'Aucune vente pour «\u00a0{{paymentMethod}}\u00a0»',
    message: 'Essayez un autre mode de paiement ou une autre période.',
    action: 'Voir tous les paiements',
  },
};
