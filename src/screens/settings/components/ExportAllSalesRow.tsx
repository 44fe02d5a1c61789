import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useFileExport } from '../../../components/exports/useFileExport';
import { showErrorToast } from '../../../components/toast/showToast';
import { createSalesCsv } from '../../../services/csv/createSalesCsv';
import { getSaleDateRange } from '../../../services/database/saleExportRepository';
import { useServices } from '../../../state/contexts';
import { SettingsRow } from './SettingsRow';

export function ExportAllSalesRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <SettingsRow
        icon="download"
        iconColor="blue"
        title={t('reports.csv.exportAll')}
        value={t('reports.csv.format')}
        trailing={isExporting ? <ActivityIndicator color={colors.textSecondary} /> : undefined}
        onPress={exportAllSales}
      />
      {progressDialog}
    </>
  );
}
