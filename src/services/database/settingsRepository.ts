import { getCurrencyDecimals } from '../../domain/currency';
import type { Settings, SettingsChanges } from '../../domain/settings';
import type { Database, SqlStatement, SqlValue } from './database';

type StoredField = keyof SettingsChanges;
type BooleanField = 'reminderEnabled' | 'reminderPermissionRequested';
type SettingsRow = Omit<Settings, 'decimals' | BooleanField> & Record<BooleanField, number>;

const COLUMNS: Record<StoredField, string> = {
  currencySymbol: 'currency_symbol',
  currencyPosition: 'currency_position',
  language: 'language',
  theme: 'theme',
  reminderEnabled: 'reminder_enabled',
  reminderNotificationId: 'reminder_notification_id',
  reminderPermissionRequested: 'reminder_permission_requested',
  defaultPaymentMethod: 'default_payment_method',
  lastBackupAt: 'last_backup_at',
};

const FIELDS = Object.keys(COLUMNS) as StoredField[];

function toSqlValue(value: SettingsChanges[StoredField] = null): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Resolves with `undefined` before the first launch has stored the defaults. */
export async function findSettings(database: Database): Promise<Settings | undefined> {
  const selections = FIELDS.map(field => `${COLUMNS[field]} AS ${field}`);
  const [row] = await database.execute<SettingsRow>({
    sql: `SELECT ${selections.join(', ')} FROM settings`,
  });
  return (
    row && {
      ...row,
      decimals: getCurrencyDecimals(row.currencySymbol),
      reminderEnabled: row.reminderEnabled === 1,
      reminderPermissionRequested: row.reminderPermissionRequested === 1,
    }
  );
}

export async function getSettings(database: Database): Promise<Settings> {
  const settings = await findSettings(database);
  if (!settings) {
    throw new Error('the settings table must have one row, received none');
  }
  return settings;
}

export function buildSettingsReplacement(settings: Settings): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO settings (id, ${FIELDS.map(field => COLUMNS[field]).join(', ')})
          VALUES (1, ${FIELDS.map(() => '?').join(', ')})`,
    parameters: FIELDS.map(field => toSqlValue(settings[field])),
  };
}

/** Writes only the changed columns, so that concurrent changes do not overwrite each other. */
export async function updateSettings(database: Database, changes: SettingsChanges): Promise<void> {
  const changedFields = FIELDS.filter(field => changes[field] !== undefined);
  await database.execute({
    sql: `UPDATE settings SET ${changedFields.map(field => `${COLUMNS[field]} = ?`).join(', ')}`,
    parameters: changedFields.map(field => toSqlValue(changes[field])),
  });
}
