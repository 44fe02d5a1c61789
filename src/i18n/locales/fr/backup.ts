import type { Translation } from '../../translation';
import type { en } from '../en';

export const backup: Translation<typeof en.backup> = {
  title: 'Sauvegarde',
  firstUseLink: 'Restaurer une sauvegarde',
  fileTitle: 'Tillday sauvegarde',
  dateTime: '{{date}} à {{time}}',
  age: {
    never: 'Jamais',
    days_zero: 'Aujourd’hui',
    days_one: 'Hier',
    days: 'Il y a {{count, number}} jours',
  },
  overdue: 'Pensez à sauvegarder',
  status: {
    label: 'Dernière sauvegarde',
    none: 'Aucune',
    noSales: 'Vous pourrez sauvegarder dès votre première vente.',
    salesSince: 'Les ventes saisies ou modifiées depuis le {{date}} ne sont pas sauvegardées.',
  },
  create: {
    description:
      'Un seul fichier réunit vos ventes, catégories, profil, logo et réglages. Gardez-le en lieu sûr, ailleurs que sur ce téléphone.',
    action: 'Sauvegarder',
    progress: 'Sauvegarde en cours',
    success: 'Sauvegarde envoyée. Vérifiez qu’elle est bien arrivée.',
    failed:
      'Sauvegarde impossible. Vérifiez qu’il reste de la place sur ce téléphone, puis réessayez.',
    tooLarge: 'Vos données dépassent 1\u00a0Go, la limite d’une sauvegarde. Exportez-les en CSV.',
  },
  choose: {
    title: 'Restaurer une sauvegarde',
    description:
      'Nouveau téléphone ou réinstallation\u00a0? Choisissez votre fichier\u00a0: vous verrez ce qu’il contient avant de remplacer quoi que ce soit.',
    action: 'Choisir un fichier',
    progress: 'Vérification du fichier',
    unchanged: 'Rien n’a été modifié sur ce téléphone.',
  },
  fileErrors: {
    empty: {
      title: 'Ce fichier est vide',
      advice: 'Téléchargez-le à nouveau ou choisissez une autre sauvegarde.',
    },
    truncated: {
      title: 'Cette sauvegarde est incomplète',
      advice:
        'Il manque la fin du fichier. Téléchargez-le à nouveau ou choisissez une autre sauvegarde.',
    },
    unknownFormat: {
      title: 'Ce n’est pas une sauvegarde Tillday',
      advice:
        'Cherchez un fichier dont le nom commence par «\u00a0Tillday\u00a0» et finit par «\u00a0.jsonl\u00a0».',
    },
    newerVersion: {
      title: 'Cette sauvegarde vient d’une version plus récente',
      advice: 'Mettez Tillday à jour, puis choisissez à nouveau le fichier.',
    },
    corrupt: {
      title: 'Cette sauvegarde est endommagée',
      advice: 'Le fichier a été altéré depuis sa création. Choisissez une autre copie.',
    },
    tooLarge: {
      title: 'Ce fichier est trop volumineux',
      advice: 'Une sauvegarde Tillday ne dépasse jamais 1\u00a0Go.',
    },
    unreadable: {
      title: 'Impossible d’ouvrir ce fichier',
      advice:
        'Vérifiez qu’il est bien téléchargé et qu’il reste de la place sur ce téléphone, puis réessayez.',
    },
  },
  review: {
    title: 'Restaurer ce fichier\u00a0?',
    madeOn: 'Créé le {{dateTime}}',
    inBackup: 'Sauvegarde',
    onPhone: 'Ce téléphone',
    firstSale: 'Première vente',
    lastSale: 'Dernière vente',
    lostSales_zero: 'Toutes les ventes de ce téléphone figurent dans cette sauvegarde.',
    lostSales_one: '1 vente de ce téléphone ne figure pas dans cette sauvegarde et sera perdue.',
    lostSales:
      '{{count, number}} ventes de ce téléphone ne figurent pas dans cette sauvegarde et seront perdues.',
    editedSales_zero: 'Aucune vente n’a été modifiée depuis cette sauvegarde.',
    editedSales_one: '1 vente a été modifiée depuis cette sauvegarde. La modification sera perdue.',
    editedSales:
      '{{count, number}} ventes ont été modifiées depuis cette sauvegarde. Les modifications seront perdues.',
    consequence:
      'La restauration remplace les ventes, les catégories, le profil et les réglages de ce téléphone. Elle est définitive.',
    restore: 'Restaurer',
    replace: 'Remplacer mes données',
    progress: 'Restauration en cours',
    progressMessage: 'Gardez Tillday ouvert. Une grosse sauvegarde peut prendre quelques minutes.',
    success: 'Sauvegarde restaurée',
    failed:
      'Restauration impossible. Rien n’a été modifié. Vérifiez qu’il reste de la place sur ce téléphone, puis réessayez.',
  },
};
