import type { ReportKind, ReportRequest } from '../../domain/report';
import type { SharedFile } from '../appServices';
import { buildFileName, createExportPath } from '../files/exportFiles';
import type { TaskControl } from '../task';
import { buildReportDocument } from './buildReportDocument';
import { loadReportContext, type ReportContext, type ReportServices } from './loadReportContext';
import { loadReportData } from './loadReportData';
import { renderPdfFile } from './renderPdfFile';

function buildPdfFileName({ businessName, kind, request, t }: ReportContext): string {
  const dates = request.start === request.end ? [request.start] : [request.start, request.end];
  return buildFileName([businessName, t(`reportDocument.fileNames.${kind}`), ...dates], 'pdf');
}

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

  const path = await createExportPath(services.fileStorage, buildPdfFileName(context));
  try {
    await renderPdfFile(services, document, path, control);
    await control.reportProgress(1);
  } catch (error) {
    await services.fileStorage.deletePath(path);
    throw error;
  }
  return { path, mimeType: 'application/pdf', title: document.title };
}
