import { type Browser, chromium } from '@playwright/test';
import { text as readText } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { findChromium } from './findChromium.mts';

export async function renderHtmlToPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await page.close();
  }
}

function addPdfRoute(server: ViteDevServer | PreviewServer): void {
  // Launched for the first report, so that the preview also starts without Chromium.
  let browserPromise: Promise<Browser> | undefined;
  server.httpServer?.once('close', async () => (await browserPromise)?.close());

  server.middlewares.use('/render-pdf', async (request, response, next) => {
    // Unlike POST, PUT needs a CORS preflight, which keeps other sites from using this route.
    if (request.method !== 'PUT') {
      return next();
    }
    try {
      browserPromise ??= chromium.launch({ executablePath: findChromium() });
      response.end(await renderHtmlToPdf(await browserPromise, await readText(request)));
    } catch (error) {
      server.config.logger.error(String(error));
      response.writeHead(500).end(String(error));
    }
  });
}

export const pdfRendererPlugin: Plugin = {
  name: 'pdf-renderer',
  configureServer: addPdfRoute,
  configurePreviewServer: addPdfRoute,
};
