import type { Page } from '@playwright/test';
import { HISTORY_PERIOD_UNITS, type HistoryPeriodUnit } from '../../src/domain/period';
import { blockRevenueQueries } from '../support/blockRevenueQueries';
import { type AppDriver, test } from '../support/fixtures';
import { dragRow, locateSaleRows } from '../support/history';

function selectUnit(app: AppDriver, page: Page, unit: HistoryPeriodUnit) {
  return page.getByRole('radio', { name: app.t(`history.units.${unit}`) }).click();
}

function toggleCashFilter(app: AppDriver, page: Page) {
  return page.getByRole('checkbox', { name: `${app.t('common.paymentMethods.cash')},` }).click();
}

test('no data', async ({ app, page }) => {
  await app.launch();
  await app.openTab('History');
  await app.saveScreenshot('history-empty');

  await page.evaluate(() => window.previewControls.setReadsFailing(true));
  await selectUnit(app, page, 'week');
  await app.saveScreenshot('history-error');
});

test('loading', async ({ app, page }) => {
  await blockRevenueQueries(page);
  await app.launch('sample');
  await app.openTab('History');
  await app.saveScreenshot('history-loading');
});

test('periods', async ({ app, page }) => {
  await app.launch('sample');
  await app.openTab('History');
  for (const unit of HISTORY_PERIOD_UNITS) {
    await selectUnit(app, page, unit);
    await app.saveScreenshot(`history-${unit}`);
  }

  await selectUnit(app, page, 'week');
  for (let weekCount = 0; weekCount < 3; weekCount++) {
    await app.pressButton(app.t('common.previousPeriod'));
  }
  await locateSaleRows(page).first().hover();
  await page.mouse.wheel(0, 2600);
  await app.saveScreenshot('history-past-week-scrolled');
});

test('filters', async ({ app, page }) => {
  await app.launch('sample');
  await app.openTab('History');
  await app.fillField(app.t('history.search'), 'espr');
  await app.saveScreenshot('history-search');

  await app.fillField(app.t('history.search'), 'gaufre');
  await app.saveScreenshot('history-search-no-match');

  await app.fillField(app.t('history.search'), '');
  await toggleCashFilter(app, page);
  await app.saveScreenshot('history-payment');

  // The café is closed on Mondays.
  for (let dayCount = 0; dayCount < 4; dayCount++) {
    await app.pressButton(app.t('common.previousPeriod'));
  }
  await app.saveScreenshot('history-payment-no-match');
});

test('payment split in four parts', async ({ app, page }) => {
  await app.launch('sample');
  await app.openTab('History');
  await locateSaleRows(page).first().click();
  await page
    .getByRole('group', { name: app.t('saleForm.paymentMethod') })
    .getByText(app.t('common.paymentMethods.card'))
    .click();
  await app.pressButton(app.t('common.save'));
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.saveScreenshot('history-payment-split');
});

test('deletion', async ({ app, page }) => {
  await app.launch('sample');
  await app.openTab('History');
  await dragRow(locateSaleRows(page).nth(1), -120);
  await app.saveScreenshot('history-swipe');

  await page.mouse.up();
  await app.saveScreenshot('history-undo');
});

test('extreme data', async ({ app, page }) => {
  await app.launch('extreme');
  await app.openTab('History');
  await selectUnit(app, page, 'week');
  await app.saveScreenshot('history-extreme');
});
