import { test } from '../support/fixtures';

test('a database that fails to open', async ({ app, page }) => {
  await app.launch();
  await page.context().route('**/*.wasm', route => route.abort());
  await page.reload();
  await page.getByRole('heading', { name: app.t('common.startupError.title') }).waitFor();
  await app.saveScreenshot('startup-error');
});
