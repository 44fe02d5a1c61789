import {
  type BackupCheckpoint,
  type BackupCoverage,
  EMPTY_OVERVIEW,
  type SalesOverview,
} from '../../domain/backup';
import { type Timestamp, toLocalDateTime } from '../../domain/localDate';
import type { Database } from './database';
import { getSaleDateRange } from './saleExportRepository';
import { selectRow } from './selectRow';
import { getSaleTotals } from './totalsRepository';

export async function getSalesOverview(database: Database): Promise<SalesOverview> {
  const range = await getSaleDateRange(database);
  if (!range) {
    return EMPTY_OVERVIEW;
  }
  return { ...(await getSaleTotals(database, { range })), dateRange: range };
}

export async function getBackupCoverage(database: Database): Promise<BackupCoverage> {
  const hasSales = (await getSaleDateRange(database)) !== null;
  const { changedAt } = await selectRow<{ changedAt: Timestamp | null }>(database, {
    sql: 'SELECT first_uncovered_change_at AS changedAt FROM settings',
  });
  return {
    hasSales,
    firstUncoveredChangeAt: hasSales && changedAt ? toLocalDateTime(new Date(changedAt)) : null,
  };
}

export async function countUncoveredChanges(database: Database): Promise<number> {
  const { changeCount } = await selectRow<{ changeCount: number }>(database, {
    sql: 'SELECT uncovered_change_count AS changeCount FROM settings',
  });
  return changeCount;
}

/** The sales count as covered only when none has changed since the backup was written. */
export function recordBackup(
  database: Database,
  { createdAt, changeCount }: BackupCheckpoint,
): Promise<void> {
  return database.executeAtomically([
    { sql: 'UPDATE settings SET last_backup_at = ?', parameters: [createdAt] },
    {
      sql: `UPDATE settings SET uncovered_change_count = 0, first_uncovered_change_at = NULL
            WHERE uncovered_change_count = ?`,
      parameters: [changeCount],
    },
  ]);
}
