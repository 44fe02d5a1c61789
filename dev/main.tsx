import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { createPreviewControls } from './previewControls';
import { PreviewPage } from './PreviewPage';
import { createBrowserServices } from './services/createBrowserServices';

const MIN_FRAMED_WINDOW_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);

if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  root.render(<PreviewPage />);
} else {
  const services = await createBrowserServices();
  window.previewControls = createPreviewControls(services);
  root.render(<App services={services} />);
}
