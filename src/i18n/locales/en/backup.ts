export const backup = {
  title: 'Back up and restore',
  firstUseLink: 'Restore a backup',
  fileTitle: 'Tillday backup',
  dateTime: '{{date}} at {{time}}',
  age: {
    never: 'Never',
    days_zero: 'Today',
    days_one: 'Yesterday',
    days: '{{count, number}} days ago',
  },
  overdue: 'Time to back up',
  status: {
    label: 'Last backup',
    none: 'None yet',
    noSales: 'You can back up once you have logged a sale.',
    salesSince: 'Sales logged or changed since {{date}} are not in a backup.',
  },
  create: {
    description:
      'One file holds your sales, categories, profile, logo and settings. Keep it somewhere private, away from this phone.',
    action: 'Back up now',
    progress: 'Preparing your backup',
    success: 'Backup sent. Check that it arrived.',
    failed: 'Could not back up. Check that this phone has free space, then try again.',
    tooLarge: 'Your data is over the 1 GB that a backup can hold. Use “Export all sales” instead.',
  },
  choose: {
    title: 'Restore a backup',
    description:
      'New phone or fresh install? Choose your backup file. You will see what it holds before anything is replaced.',
    action: 'Choose a file',
    progress: 'Checking the backup',
    unchanged: 'Nothing was changed on this phone.',
  },
  fileErrors: {
    empty: {
      title: 'This file is empty',
      advice: 'Download it again, or choose another backup.',
    },
    truncated: {
      title: 'This backup is incomplete',
      advice: 'The end of the file is missing. Download it again, or choose another backup.',
    },
    unknownFormat: {
      title: 'This is not a Tillday backup',
      advice: 'Look for a file whose name starts with “Tillday” and ends in “.jsonl”.',
    },
    newerVersion: {
      title: 'This backup needs a newer Tillday',
      advice: 'Update the app, then choose the file again.',
    },
    corrupt: {
      title: 'This backup is damaged',
      advice: 'It has been altered since it was made. Choose another copy.',
    },
    tooLarge: {
      title: 'This file is too large',
      advice: 'A Tillday backup is never over 1 GB.',
    },
    unreadable: {
      title: 'Could not open this file',
      advice: 'Check that it is downloaded and that this phone has free space, then try again.',
    },
  },
  review: {
    title: 'Restore this backup?',
    madeOn: 'Made on {{dateTime}}',
    inBackup: 'In the backup',
    onPhone: 'On this phone',
    firstSale: 'First sale',
    lastSale: 'Last sale',
    lostSales_zero: 'Every sale on this phone is also in this backup.',
    lostSales_one: '1 sale on this phone is not in this backup and will be lost.',
    lostSales: '{{count, number}} sales on this phone are not in this backup and will be lost.',
    editedSales_zero: 'No sale was edited after this backup.',
    editedSales_one: '1 sale was edited after this backup. That change will be lost.',
    editedSales:
      '{{count, number}} sales were edited after this backup. Those changes will be lost.',
    consequence:
      'Restoring replaces all sales, categories, profile details and settings on this phone. It cannot be undone.',
    restore: 'Restore',
    replace: 'Replace my data',
    progress: 'Restoring your data',
    progressMessage: 'Keep Tillday open until this is done. A large backup can take a few minutes.',
    success: 'Backup restored',
    failed:
      'Could not restore. Nothing was changed. Check that this phone has free space, then try again.',
  },
};
