import type { Profile } from '../../domain/profile';
import type { Database, SqlStatement } from './database';
import { selectRow } from './selectRow';

export function getProfile(database: Database): Promise<Profile> {
  return selectRow(database, {
    sql: `SELECT owner_name AS ownerName, company, email, contact_line AS contactLine,
            logo_path AS logoPath
          FROM profile`,
  });
}

export function buildProfileUpdate(profile: Profile): SqlStatement {
  const { ownerName, company, email, contactLine, logoPath } = profile;
  return {
    // iOS binds an empty string from a zero-length buffer, which SQLite can read as NULL.
    sql: `UPDATE profile SET owner_name = COALESCE(?, ''), company = COALESCE(?, ''),
            email = COALESCE(?, ''), contact_line = COALESCE(?, ''), logo_path = ?`,
    parameters: [ownerName, company, email, contactLine, logoPath],
  };
}
