import type { Database } from '../../src/services/database/database';

export function listSchemaObjects(database: Database) {
  return database.execute({ sql: 'SELECT type, name, sql FROM sqlite_master ORDER BY name' });
}

/** Every column of every row of the app's tables, in a form that two states can be compared in. */
export async function readTables(database: Database) {
  const selectAll = (source: string) => database.execute({ sql: `SELECT * FROM ${source}` });
  return {
    sales: await selectAll('sales ORDER BY sold_at, sequence_number'),
    categories: await selectAll('categories ORDER BY rowid'),
    profile: await selectAll('profile'),
    settings: await selectAll('settings'),
  };
}

/** Like `readTables`, with the logo's bytes for its path and the sales' order for their numbers. */
export async function readStoredData({ database, fileStorage }) {
  const tables = await readTables(database);
  const [{ logo_path: logoPath, ...profile }] = tables.profile;
  return {
    ...tables,
    sales: tables.sales.map((sale, index) => ({ ...sale, sequence_number: index })),
    profile,
    logoBytes: logoPath && fileStorage.files.get(`${fileStorage.documentDirectory}/${logoPath}`),
  };
}

/** Stored data in which no field has its default value. The sales total 48.10. */
export const CAFE_DATA = {
  sales: [
    {
      productName: 'Thé glacé 🍋',
      unitAmountMinor: 380,
      quantity: 2,
      categoryName: 'Boissons fraîches',
      paymentMethod: 'cash',
      note: 'Line 1\nLine 2\u2028"quoted" \\ \t end',
      soldAt: '2027-01-22T09:15:00',
    },
    {
      productName: "<b>抹茶</b>'); DROP TABLE sales;--",
      unitAmountMinor: 4000,
      categoryName: 'Gifts',
      paymentMethod: 'card',
      soldAt: '2026-12-31T23:59:59',
    },
    { productName: '007', unitAmountMinor: 50, note: '1e3', soldAt: '2027-01-22T09:15:00' },
  ],
  settings: {
    currencySymbol: 'CHF',
    currencyPosition: 'before',
    language: 'fr',
    theme: 'light',
    reminderEnabled: false,
    defaultPaymentMethod: 'card',
  },
  profile: {
    ownerName: 'Zoé Martin',
    company: 'Corner Café',
    email: 'zoe@example.com',
    contactLine: '+41 21 000 00 00',
  },
  logoBase64: '/9j/4AAQSkZJRgD/2Q==',
};
