import type { Category } from './category';
import { getDatePart, type LocalDate, type LocalDateTime } from './localDate';
import { calculateLineTotal, type SaleTotals, ZERO_TOTALS } from './money';
import { countDays, type DateRange } from './period';
import type { ProfileDetails } from './profile';
import type { Sale } from './sale';
import type { Settings } from './settings';

const OVERDUE_DAY_COUNT = 30;

/** Describes all the sales of a backup file or of the database. */
export interface SalesOverview extends SaleTotals {
  /** `null` without sales. */
  dateRange: DateRange | null;
}

/** The settings that move to another phone. The others are derived, or describe one device. */
type PortableSettings = Omit<
  Settings,
  'decimals' | 'lastBackupAt' | 'reminderNotificationId' | 'reminderPermissionRequested'
>;

export interface BackupHeader {
  createdAt: LocalDateTime;
  settings: PortableSettings;
  profile: ProfileDetails;
  categories: Category[];
  logoBase64: string | null;
}

/** Everything in a backup file except its individual sales. */
export interface BackupSummary extends BackupHeader {
  overview: SalesOverview;
}

/** A validated backup that awaits confirmation, and what it would replace. */
export interface StagedRestore {
  backup: BackupSummary;
  currentOverview: SalesOverview;
  /** The number of current sales that the backup does not hold. */
  lostSaleCount: number;
  /** The number of current sales of which the backup holds an earlier version. */
  editedSaleCount: number;
}

/** The state of the database when a backup was written. */
export interface BackupCheckpoint {
  createdAt: LocalDateTime;
  /** The number of changes to sales between the previous backup and this one. */
  changeCount: number;
}

export interface BackupCoverage {
  hasSales: boolean;
  /** When a sale was first logged, edited or deleted after the last backup, if one was. */
  firstUncoveredChangeAt: LocalDateTime | null;
}

export const EMPTY_OVERVIEW: SalesOverview = { ...ZERO_TOTALS, dateRange: null };

export function addSaleToOverview(overview: SalesOverview, sale: Sale): SalesOverview {
  const date = getDatePart(sale.soldAt);
  const { start, end } = overview.dateRange ?? { start: date, end: date };
  return {
    saleCount: overview.saleCount + 1,
    revenueMinor: overview.revenueMinor + calculateLineTotal(sale),
    dateRange: { start: date < start ? date : start, end: date > end ? date : end },
  };
}

/** Returns 0 for a time after `today`, which a backup from another time zone can have. */
export function countDaysSince(dateTime: LocalDateTime, today: LocalDate): number {
  return Math.max(countDays({ start: getDatePart(dateTime), end: today }) - 1, 0);
}

export function isBackupOverdue(
  { firstUncoveredChangeAt }: BackupCoverage,
  today: LocalDate,
): boolean {
  return (
    firstUncoveredChangeAt !== null &&
    countDaysSince(firstUncoveredChangeAt, today) >= OVERDUE_DAY_COUNT
  );
}
