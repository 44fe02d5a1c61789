import { test } from '../support/fixtures';

test('first use', async ({ app }) => {
  await app.launch();
  await app.saveScreenshot('dashboard-first-use');
});

for (const dataSet of ['sample', 'extreme'] as const) {
  test(`${dataSet} data`, async ({ app, page }) => {
    await app.launch(dataSet);
    await app.saveScreenshot(`dashboard-${dataSet}`);

    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 2000);
    await app.saveScreenshot(`dashboard-${dataSet}-scrolled`);
  });
}
