import type { DateRange } from '../../domain/period';
import { getBusinessName } from '../../domain/profile';
import { i18nInstances } from '../../i18n/instances';
import type { AppServices, SharedFile } from '../appServices';
import { getProfile } from '../database/profileRepository';
import { forEachSalePage } from '../database/saleExportRepository';
import { getSettings } from '../database/settingsRepository';
import { getSaleTotals } from '../database/totalsRepository';
import { buildRangeFileName, buildRangeTitle, writeExportFile } from '../files/exportFiles';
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
  const { t } = i18nInstances[settings.language];
  const nameParts = [getBusinessName(profile), t('reports.csv.subject')];
  const fileName = buildRangeFileName(nameParts, range, 'csv');

  const path = await writeExportFile(fileStorage, fileName, async outputPath => {
    let writtenCount = 0;
    await fileStorage.appendText(outputPath, format.header);
    await forEachSalePage(database, range, async sales => {
      await fileStorage.appendText(outputPath, format.formatSales(sales));
      writtenCount += sales.length;
      await control.reportProgress(Math.min(1, writtenCount / saleCount));
    });
  });
  return {
    path,
    mimeType: 'text/csv',
    title: buildRangeTitle(nameParts, range, settings.language),
  };
}
