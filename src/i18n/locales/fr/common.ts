import type { Translation } from '../../translation';
import type { en } from '../en';

export const common: Translation<typeof en.common> = {
  appName: 'Tillday',
  addSale: 'Ajouter une vente',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'OK',
  retry: 'Réessayer',
  save: 'Enregistrer',
  undo: 'Annuler',
  loading: 'Chargement',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  unavailable: 'Indisponible',
  uncategorized: 'Sans catégorie',
  percent: '{{value, number}}\u00a0%',
  saleCount_zero: '0 vente',
  saleCount_one: '1 vente',
  saleCount: '{{count, number}} ventes',
  previousPeriod: 'Période précédente',
  nextPeriod: 'Période suivante',
  saveFailed: 'Enregistrement impossible. Réessayez.',
  tabs: {
    Dashboard: 'Accueil',
    History: 'Historique',
    Reports: 'Rapports',
    Settings: 'Réglages',
  },
  paymentMethods: {
    cash: 'Espèces',
    card: 'Carte',
    other: 'Autre',
    unspecified: 'Non précisé',
  },
  loadError: {
    title: 'Chargement impossible',
    message: 'Rien n’a été modifié. Réessayez.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Vos ventes enregistrées sont intactes.',
  },
  startupError: {
    title: 'Impossible d’ouvrir vos ventes',
    message:
      'Rien n’a été supprimé. Vérifiez qu’il reste de la place sur ce téléphone, puis réessayez.',
    newerVersionMessage:
      'Elles viennent d’une version plus récente de Tillday. Mettez l’application à jour pour les ouvrir.',
  },
  discard: {
    title: 'Abandonner la saisie\u00a0?',
    message: 'Ce que vous avez saisi n’a pas été enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer',
  },
  deletion: {
    oneSale: 'Vente supprimée\u00a0: {{productName}}',
    severalSales: '{{saleCount, number}} ventes supprimées',
    failed: 'Suppression impossible. Réessayez.',
    undoFailed: 'Annulation impossible. Réessayez.',
  },
};
