import type { Page } from '@playwright/test';
import type { DataSetSpec } from '../../dev/sampleData/createDataSet';
import { type AppDriver, test } from '../support/fixtures';

async function launchSettings(app: AppDriver, dataSetSpec?: DataSetSpec) {
  await app.launch(dataSetSpec);
  await app.openTab('Settings');
}

function pressRow(app: AppDriver, title: string) {
  return app.pressButton(new RegExp(`^${title}`));
}

function pressFirstButton(page: Page, namePrefix: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .first()
    .click();
}

test('first use', async ({ app }) => {
  const { t } = app;
  await launchSettings(app);
  await app.saveScreenshot('settings-first-use');

  await pressRow(app, t('settings.profile.emptyCardTitle'));
  await app.saveScreenshot('settings-profile-empty');

  await app.fillField(t('settings.profile.company'), 'Corner Café');
  await app.fillField(t('settings.profile.email'), 'hello@corner');
  await app.pressButton(t('common.save'));
  await app.saveScreenshot('settings-profile-invalid');

  await app.pressButton(t('common.back'));
  await app.saveScreenshot('settings-profile-discard-dialog');

  await app.pressButton(t('common.discard.confirm'));
  await pressRow(app, t('settings.categories.title'));
  await app.saveScreenshot('settings-categories-empty');

  await app.pressButton(t('settings.categories.add'));
  await app.pressButton(t('common.save'));
  await app.saveScreenshot('settings-categories-add-invalid');
});

for (const dataSet of ['sample', 'extreme'] as const) {
  test(`${dataSet} data`, async ({ app, page }) => {
    const { t } = app;
    await launchSettings(app, dataSet);
    await page.getByRole('switch').click();
    await app.saveScreenshot(`settings-${dataSet}`);

    await app.pressButton(new RegExp(t('settings.profile.cardSubtitle')));
    await app.saveScreenshot(`settings-profile-${dataSet}`);

    await app.pressButton(t('common.back'));
    await pressRow(app, t('settings.categories.title'));
    await app.saveScreenshot(`settings-categories-${dataSet}`);

    await pressFirstButton(page, t('settings.categories.renameLabel', { name: '' }));
    await app.saveScreenshot(`settings-categories-rename-${dataSet}`);

    await app.pressButton(t('common.close'));
    await pressFirstButton(page, t('settings.categories.deleteLabel', { name: '' }));
    await app.saveScreenshot(`settings-categories-delete-${dataSet}`);
  });
}

test('preference sheets', async ({ app, page }) => {
  const { t } = app;
  await launchSettings(app);
  await pressRow(app, t('settings.currency.title'));
  await app.saveScreenshot('settings-currency');

  await page.getByRole('radio', { name: t('settings.currency.custom') }).click();
  await app.saveScreenshot('settings-currency-custom');

  await app.fillField(t('settings.currency.customSymbol'), 'francs');
  await app.saveScreenshot('settings-currency-invalid');

  await app.pressButton(t('common.close'));
  await pressRow(app, t('settings.language.title'));
  await app.saveScreenshot('settings-language');

  await app.pressButton(t('common.close'));
  await pressRow(app, t('settings.appearance.title'));
  await app.saveScreenshot('settings-appearance');

  await page.evaluate(() => window.previewControls.failNextWrite());
  await page.getByRole('radio', { checked: false }).click();
  await app.saveScreenshot('settings-appearance-save-failed');
});

test('refused notifications', async ({ app, page }) => {
  await launchSettings(app);
  await page.evaluate(() => window.previewControls.denyNotifications());
  await page.getByRole('switch').click();
  await page.getByText(app.t('settings.reminder.refused')).waitFor();
  await page.mouse.wheel(0, 200);
  await app.saveScreenshot('settings-reminder-refused');
});

test('failed read', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => window.previewControls.setReadsFailing(true));
  await app.openTab('Settings');
  await pressRow(app, app.t('settings.categories.title'));
  await app.saveScreenshot('settings-categories-error');
});

test('deleting all data', async ({ app, page }) => {
  const { t } = app;
  await launchSettings(app, 'sample');
  await app.pressButton(t('settings.deleteAll.title'));
  await app.saveScreenshot('settings-delete-all');

  await app.fillField(t('settings.deleteAll.confirmation', { word: 'DELETE' }), 'DELETE');
  await page.evaluate(() => window.previewControls.failNextWrite());
  await app.pressButton(t('settings.deleteAll.confirm'));
  await app.saveScreenshot('settings-delete-all-failed');

  await app.pressButton(t('settings.deleteAll.confirm'));
  await page.getByRole('textbox').waitFor({ state: 'detached' });
  await app.saveScreenshot('settings-delete-all-done');
});
