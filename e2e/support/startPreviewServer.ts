import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const configFile = path.join(__dirname, '../../dev/vite.config.mts');

/**
 * Serves a production build of the preview on a free loopback port, and publishes its address as
 * `PREVIEW_URL`. Returns the function that stops it.
 */
export default async function startPreviewServer() {
  const vite = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'tillday-preview-'));
  const config = { configFile, logLevel: 'error', build: { outDir } } as const;

  await vite.build(config);
  const server = await vite.preview({ ...config, preview: { port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls!.local[0];

  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
