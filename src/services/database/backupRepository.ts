import { type BackupCoverage, EMPTY_OVERVIEW, type SalesOverview } from '../../domain/backup';
import type { LocalDateTime } from '../../domain/localDate';
import type { Database } from './database';
import { getSaleDateRange } from './saleExportRepository';
import { getSaleTotals } from './totalsRepository';

export async function getSalesOverview(database: Database): Promise<SalesOverview> {
  const range = await getSaleDateRange(database);
  if (!range) {
    return EMPTY_OVERVIEW;
  }
  return { ...(await getSaleTotals(database, { range })), dateRange: range };
}

export async function getBackupCoverage(database: Database): Promise<BackupCoverage> {
  const [firstUncoveredSale] = await database.execute<{ soldAt: LocalDateTime }>({
    sql: `SELECT sold_at AS soldAt FROM sales
          WHERE deleted_at IS NULL AND sold_at > (SELECT COALESCE(last_backup_at, '') FROM settings)
          ORDER BY sold_at LIMIT 1`,
  });
  return {
    hasSales: (await getSaleDateRange(database)) !== null,
    firstUncoveredSoldAt: firstUncoveredSale?.soldAt ?? null,
  };
}
