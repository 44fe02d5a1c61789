import { blockRevenueQueries } from '../support/blockRevenueQueries';
import { test } from '../support/fixtures';

test('first use', async ({ app }) => {
  await app.launch();
  await app.saveScreenshot('dashboard-first-use');
});

test('loading', async ({ app, page }) => {
  await blockRevenueQueries(page);
  await app.launch();
  await app.saveScreenshot('dashboard-loading');
});

for (const dataSet of ['sample', 'extreme'] as const) {
  test(`${dataSet} data`, async ({ app, page }) => {
    await app.launch(dataSet);
    await page.getByRole('heading', { name: app.t('dashboard.quickSale.title') }).waitFor();
    await app.saveScreenshot(`dashboard-${dataSet}`);

    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 2000);
    await app.saveScreenshot(`dashboard-${dataSet}-scrolled`);
  });
}

test('quick sale', async ({ app, page }) => {
  const { t } = app;
  const getTile = (productName: string) =>
    page.getByRole('button', {
      name: t('dashboard.quickSale.sellProduct', { productName, price: '' }),
    });
  await app.launch('sample');
  await page.getByRole('checkbox', { name: t('common.paymentMethods.cash') }).click();
  await getTile('Espresso').click({ clickCount: 3 });
  await page.getByText('Espresso × 3').waitFor();
  await app.saveScreenshot('dashboard-quick-sale');

  await page.evaluate(() => window.previewControls.failNextWrite());
  await getTile('Croissant').click();
  await app.saveScreenshot('dashboard-quick-sale-failed');

  await page.evaluate(() => window.previewControls.setReadsFailing(true));
  await page.clock.setSystemTime('2027-01-23T08:00:00+01:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await app.saveScreenshot('dashboard-error');
});
