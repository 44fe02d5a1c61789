import { defineConfig } from 'vite';
import { pdfRendererPlugin } from './server/pdfRenderer.mts';
import { workletsPlugin } from './server/workletsPlugin.mts';

// `.web.js` comes first, to select the web builds that the UI libraries publish.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-toast-message publishes JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin, pdfRendererPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  server: { host: '127.0.0.1' },
  optimizeDeps: {
    entries: ['index.html', 'services/databaseWorker.ts'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  build: { rolldownOptions: { moduleTypes } },
}));
