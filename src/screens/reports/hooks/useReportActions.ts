import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FileExport, useFileExport } from '../../../components/exports/useFileExport';
import type { ReportKind, ReportRequest } from '../../../domain/report';
import type { SharedFile } from '../../../services/appServices';
import { createSalesCsv } from '../../../services/csv/createSalesCsv';
import { createReportPdf } from '../../../services/report/createReportPdf';
import { useServices } from '../../../state/contexts';

export type ReportAction = 'sharePdf' | 'shareSummaryPdf' | 'printPdf' | 'shareCsv';

/** `kind` is the document that "sharePdf" and "printPdf" create. */
export function useReportActions(request: ReportRequest, kind: ReportKind) {
  const { t } = useTranslation();
  const services = useServices();
  const { isExporting, runExport, progressDialog } = useFileExport();
  const [lastAction, setLastAction] = useState<ReportAction | null>(null);

  const shareFile = (file: SharedFile) => services.shareService.shareFile(file);
  const printFile = (file: SharedFile) => services.printService.printPdf(file.path);

  function buildPdfExport(pdfKind: ReportKind): Omit<FileExport<SharedFile>, 'deliverFile'> {
    return {
      icon: 'document-text',
      progressTitle: t('reports.pdfProgress'),
      failureMessage: t('reports.pdfFailed'),
      createFile: control => createReportPdf(services, request, pdfKind, control),
    };
  }

  const exportsByAction: Record<ReportAction, FileExport<SharedFile>> = {
    sharePdf: { ...buildPdfExport(kind), deliverFile: shareFile },
    shareSummaryPdf: { ...buildPdfExport('summary'), deliverFile: shareFile },
    printPdf: { ...buildPdfExport(kind), deliverFile: printFile },
    shareCsv: {
      icon: 'download',
      progressTitle: t('reports.csv.progress'),
      failureMessage: t('reports.csv.failed'),
      createFile: control => createSalesCsv(services, request, control),
      deliverFile: shareFile,
    },
  };

  function runAction(action: ReportAction) {
    if (!isExporting) {
      setLastAction(action);
      runExport(exportsByAction[action]);
    }
  }

  return { runningAction: isExporting ? lastAction : null, runAction, progressDialog };
}
