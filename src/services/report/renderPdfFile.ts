import { Buffer } from 'buffer';
import chunk from 'lodash/chunk';
import type { AppServices } from '../appServices';
import type { TaskControl } from '../task';
import { type PagedDocument, renderDocumentHtml } from './layout/pagedDocument';
import { loadPdfLibrary } from './loadPdfLibrary';

/** About 1,000 rows. Bounds the web view's memory, and its time under Android's 30 s timeout. */
const PAGES_PER_PART = 25;

type RenderServices = Pick<AppServices, 'fileStorage' | 'pdfRenderer'>;

async function renderPart(
  { fileStorage, pdfRenderer }: RenderServices,
  part: PagedDocument,
  outputPath: string,
): Promise<void> {
  const temporaryPath = await pdfRenderer.renderPdf(renderDocumentHtml(part));
  try {
    await fileStorage.moveFile(temporaryPath, outputPath);
  } finally {
    await fileStorage.deletePath(temporaryPath);
  }
}

/** Each part replaces the previous one at `outputPath`, so there is only one file to clean up. */
async function renderMergedParts(
  services: RenderServices,
  document: PagedDocument,
  outputPath: string,
  control: TaskControl,
): Promise<void> {
  const { PDFDocument, ParseSpeeds } = await loadPdfLibrary();
  const mergedPdf = await PDFDocument.create();
  mergedPdf.setTitle(document.title);

  const parts = chunk(document.pages, PAGES_PER_PART);
  for (const [partIndex, pages] of parts.entries()) {
    await control.reportProgress(partIndex / parts.length);
    await renderPart(services, { ...document, pages }, outputPath);
    const partPdf = await PDFDocument.load(await services.fileStorage.readBase64(outputPath), {
      parseSpeed: ParseSpeeds.Fastest,
    });
    const copiedPages = await mergedPdf.copyPages(partPdf, partPdf.getPageIndices());
    copiedPages.forEach(page => mergedPdf.addPage(page));
  }

  const bytes = await mergedPdf.save();
  await services.fileStorage.writeBase64(outputPath, Buffer.from(bytes).toString('base64'));
}

export function renderPdfFile(
  services: RenderServices,
  document: PagedDocument,
  outputPath: string,
  control: TaskControl,
): Promise<void> {
  return document.pages.length <= PAGES_PER_PART
    ? renderPart(services, document, outputPath)
    : renderMergedParts(services, document, outputPath, control);
}
