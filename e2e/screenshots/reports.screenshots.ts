import type { Page } from '@playwright/test';
import type { ReportRangeType } from '../../src/domain/report';
import { type AppDriver, test } from '../support/fixtures';

function selectRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function selectMoreRange(app: AppDriver, page: Page, rangeType: ReportRangeType) {
  await page
    .getByRole('radiogroup', { name: app.t('reports.rangeType') })
    .getByRole('radio')
    .last()
    .click();
  await selectRadio(page, app.t(`reports.rangeTypes.${rangeType}`));
}

function waitForCharts(page: Page) {
  return page.getByRole('figure').first().waitFor();
}

async function scrollToChart(page: Page, index: number) {
  await page
    .getByRole('figure')
    .nth(index)
    .evaluate(element => element.scrollIntoView());
}

test('no sales', async ({ app }) => {
  await app.launch();
  await app.openTab('Reports');
  await app.saveScreenshot('reports-empty');
});

for (const dataSet of ['sample', 'extreme'] as const) {
  test(`${dataSet} data`, async ({ app, page }) => {
    await app.launch(dataSet);
    await app.openTab('Reports');
    await waitForCharts(page);
    await app.saveScreenshot(`reports-${dataSet}`);

    await scrollToChart(page, 0);
    await app.saveScreenshot(`reports-${dataSet}-trend`);

    await scrollToChart(page, 1);
    await app.saveScreenshot(`reports-${dataSet}-busiest-times`);
  });
}

test('all categories', async ({ app }) => {
  await app.launch('extreme');
  await app.openTab('Reports');
  await app.pressButton(app.t('reports.seeAllCategories', { categoryCount: 30 }));
  await app.saveScreenshot('reports-extreme-categories');
});

test('range types', async ({ app, page }) => {
  await app.launch('sample');
  await app.openTab('Reports');
  await selectRadio(page, app.t('reports.rangeTypes.daily'));
  await scrollToChart(page, 0);
  await app.saveScreenshot('reports-range-daily');

  await selectRadio(page, app.t('reports.more'));
  await app.saveScreenshot('reports-range-more');

  await selectRadio(page, app.t('reports.rangeTypes.quarterly'));
  await app.pressButton(app.t('common.previousPeriod'));
  await app.saveScreenshot('reports-range-quarterly');

  await selectMoreRange(app, page, 'custom');
  await app.saveScreenshot('reports-range-custom');
});

test('many sales', async ({ app, page }) => {
  await app.launch({ saleCount: 40_000, seed: 1 });
  await app.openTab('Reports');
  await app.pressButton(app.t('reports.generatePdf'));
  await page.getByRole('progressbar', { name: app.t('reports.pdfProgress') }).waitFor();
  await app.saveScreenshot('reports-large-progress');

  await app.relaunch();
  await app.openTab('Reports');
  await selectMoreRange(app, page, 'yearly');
  await app.pressButton(app.t('common.previousPeriod'));
  await page.getByText(app.t('reports.tooLarge.title')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('reports-large-notice');

  await scrollToChart(page, 0);
  await app.saveScreenshot('reports-large-trend');
});

test('failures', async ({ app, page }) => {
  await app.launch('sample');
  await app.openTab('Reports');
  await waitForCharts(page);
  await page.evaluate(() => window.previewControls.setReadsFailing(true));
  await app.pressButton(app.t('reports.generatePdf'));
  await app.saveScreenshot('reports-error-pdf');

  await app.pressButton(app.t('common.previousPeriod'));
  await app.saveScreenshot('reports-error-load');
});
