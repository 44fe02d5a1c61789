import type { ReportKind, ReportRequest } from '../../domain/report';
import type { SharedFile } from '../appServices';
import { buildRangeFileName, writeExportFile } from '../files/exportFiles';
import type { TaskControl } from '../task';
import { buildReportDocument } from './buildReportDocument';
import { loadReportContext, type ReportServices } from './loadReportContext';
import { loadReportData } from './loadReportData';
import { renderPdfFile } from './renderPdfFile';

/** Writes the report to the export directory. A failed or cancelled call leaves no file. */
export async function createReportPdf(
  services: ReportServices,
  request: ReportRequest,
  kind: ReportKind,
  control: TaskControl,
): Promise<SharedFile> {
  const context = await loadReportContext(services, request, kind);
  const snapshot = await loadReportData(services.database, request, kind);
  await control.reportProgress(0);
  const document = buildReportDocument(context, snapshot);

  const nameParts = [context.businessName, context.t(`reportDocument.fileNames.${kind}`)];
  const fileName = buildRangeFileName(nameParts, request, 'pdf');
  const path = await writeExportFile(services.fileStorage, fileName, async outputPath => {
    await renderPdfFile(services, document, outputPath, control);
    await control.reportProgress(1);
  });
  return { path, mimeType: 'application/pdf', title: document.title };
}
