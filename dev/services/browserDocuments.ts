import type { AppServices } from '../../src/services/appServices';
import type { BrowserFiles } from './browserFiles';

/** Renders through the dev server, shares as a download, and prints by opening the PDF in a tab. */
export function createDocumentServices(
  files: BrowserFiles,
): Pick<AppServices, 'pdfRenderer' | 'shareService' | 'printService'> {
  function createFileUrl(path: string, mimeType: string): string {
    return URL.createObjectURL(new Blob([files.getBlob(path)], { type: mimeType }));
  }

  return {
    pdfRenderer: {
      async renderPdf(html) {
        const response = await fetch('/render-pdf', { method: 'PUT', body: html });
        if (!response.ok) {
          throw new Error(await response.text());
        }
        return files.writeTemporaryBlob(await response.blob());
      },
    },
    shareService: {
      async shareFile({ path, mimeType }) {
        const link = document.createElement('a');
        link.href = createFileUrl(path, mimeType);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
        return 'shared';
      },
    },
    printService: {
      async printPdf(path) {
        window.open(createFileUrl(path, 'application/pdf'));
      },
    },
  };
}
