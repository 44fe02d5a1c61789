import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../services/appServices';
import { createSerialQueue } from '../services/serialQueue';
import { fileStorage } from './fileStorage';

/**
 * A4 in points; iOS is reported to add a blank page when the height is rounded up. Without the last
 * two options, it adds a 10-point margin and a beige background.
 */
const PAGE_OPTIONS = { width: 595.28, height: 841.89, padding: 0, bgColor: '#FFFFFF' };
/** iOS never settles when the page fails to load. Android rejects by itself after 30 seconds. */
const RENDER_TIMEOUT_MS = 60_000;

function generateFile(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF did not settle within ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    // Without `fileName` and `directory`, both platforms create a uniquely named temporary file.
    generatePDF({ html, ...PAGE_OPTIONS })
      .then(result => resolve(result.filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function renderFile(html: string): Promise<string> {
  const path = await generateFile(html);
  // iOS resolves even when it could not write the file.
  if (!(await fileStorage.getFileSize(path))) {
    await fileStorage.deletePath(path);
    throw new Error(`generatePDF wrote no data to filePath ${path}`);
  }
  return path;
}

export function createPdfRenderer(): PdfRenderer {
  // The library has one web view: a concurrent call fails on Android and drops the first on iOS.
  const enqueueOperation = createSerialQueue();
  return { renderPdf: html => enqueueOperation(() => renderFile(html)) };
}
