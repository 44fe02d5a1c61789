import type { DateRange } from '../../domain/period';
import { formatDateRange } from '../../i18n/dateFormat';
import { i18nInstances } from '../../i18n/instances';
import type { AppServices, SharedFile } from '../appServices';
import { getProfile } from '../database/profileRepository';
import { forEachSalePage } from '../database/saleExportRepository';
import { getSettings } from '../database/settingsRepository';
import { getSaleTotals } from '../database/totalsRepository';
import { buildFileName, createExportPath } from '../files/exportFiles';
import { logError } from '../logError';
import type { TaskControl } from '../task';
import { createCsvFormat } from './csvFormat';

/** Writes the sales of `range`, one page at a time. A failure or cancellation leaves no file. */
export async function createSalesCsv(
  { database, fileStorage }: Pick<AppServices, 'database' | 'fileStorage'>,
  range: DateRange,
  control: TaskControl,
): Promise<SharedFile> {
  const [settings, profile, { saleCount }] = await Promise.all([
    getSettings(database),
    getProfile(database),
    getSaleTotals(database, { range }),
  ]);
  const format = createCsvFormat(settings);
  const businessName = profile.company || profile.ownerName;
  const subject = i18nInstances[settings.language].t('reports.csv.subject');
  const dates = range.start === range.end ? [range.start] : [range.start, range.end];
  const path = await createExportPath(
    fileStorage,
    buildFileName([businessName, subject, ...dates], 'csv'),
  );

  try {
    let writtenCount = 0;
    await fileStorage.appendText(path, format.header);
    await forEachSalePage(database, range, async sales => {
      await fileStorage.appendText(path, format.formatSales(sales));
      writtenCount += sales.length;
      await control.reportProgress(Math.min(1, writtenCount / saleCount));
    });
  } catch (error) {
    await fileStorage.deletePath(path).catch(logError);
    throw error;
  }

  const titleParts = [businessName, subject, formatDateRange(range, settings.language)];
  return { path, mimeType: 'text/csv', title: titleParts.filter(Boolean).join(' · ') };
}
