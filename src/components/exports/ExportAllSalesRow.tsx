import { useTranslation } from 'react-i18next';
import { ExportRow } from './ExportRow';
import { useFileExport } from './useFileExport';
import { showErrorToast } from '../toast/showToast';
import { createSalesCsv } from '../../services/csv/createSalesCsv';
import { getSaleDateRange } from '../../services/database/saleExportRepository';
import { useServices } from '../../state/contexts';

export function ExportAllSalesRow() {
  const { t } = useTranslation();
  const services = useServices();
  const { isExporting, runExport, progressDialog } = useFileExport();

  function exportAllSales() {
    runExport({
      icon: 'download',
      progressTitle: t('reports.csv.progress'),
      failureMessage: t('reports.csv.failed'),
      async createFile(control) {
        const range = await getSaleDateRange(services.database);
        return range && createSalesCsv(services, range, control);
      },
      async deliverFile(file) {
        if (file) {
          await services.shareService.shareFile(file);
        } else {
          showErrorToast(t('reports.csv.noSales'));
        }
      },
    });
  }

  return (
    <>
      <ExportRow
        icon="download"
        iconColor="blue"
        title={t('reports.csv.exportAll')}
        value={t('reports.csv.format')}
        isBusy={isExporting}
        onPress={exportAllSales}
      />
      {progressDialog}
    </>
  );
}
