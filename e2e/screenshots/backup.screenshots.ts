import type { Page } from '@playwright/test';
import { type AppDriver, test } from '../support/fixtures';

const SALES_OF_TODAY = { saleCount: 42, seed: 1 };

async function openBackupScreen(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(new RegExp(`^${app.t('backup.title')},`));
}

async function createBackup(app: AppDriver): Promise<Buffer> {
  await openBackupScreen(app);
  const file = await app.receiveSharedFile(() => app.pressButton(app.t('backup.create.action')));
  return file.bytes;
}

async function chooseFile(app: AppDriver, page: Page, buffer: Buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressButton(app.t('backup.choose.action'));
  const name = 'Tillday-backup_Corner-Café_2027-01-22_14-32.jsonl';
  await (await chooserPromise).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

function waitForHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).waitFor({ timeout: 100_000 });
}

/** Keeps a progress dialog open for long enough to capture it. */
function delayDatabaseCalls(page: Page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      setTimeout(() => postMessage.call(this, message), 400);
    };
  });
}

test('first use', async ({ app }) => {
  await app.launch();
  await app.pressButton(app.t('backup.firstUseLink'));
  await app.saveScreenshot('backup-first-use');
});

const BACKUP_STATES = [
  ['never', null, SALES_OF_TODAY],
  ['recent', '2027-01-19T19:05:00', SALES_OF_TODAY],
  ['overdue', '2026-11-09T19:05:00', 'sample'],
] as const;

for (const [state, lastBackupAt, dataSet] of BACKUP_STATES) {
  test(`last backup ${state}`, async ({ app, page }) => {
    await app.launch(dataSet);
    await page.evaluate(changes => window.previewControls.updateSettings(changes), {
      lastBackupAt,
    });
    await app.relaunch();
    await app.openTab('Settings');
    await page.mouse.move(100, 300);
    await page.mouse.wheel(0, 2000);
    await app.saveScreenshot(`backup-row-${state}`);

    await openBackupScreen(app);
    await app.saveScreenshot(`backup-${state}`);
  });
}

test('backup outcomes', async ({ app, page }) => {
  await app.launch(SALES_OF_TODAY);
  await createBackup(app);
  await app.saveScreenshot('backup-sent');

  await page.getByText(app.t('backup.create.success')).waitFor({ state: 'hidden' });
  await page.evaluate(() => window.previewControls.setReadsFailing(true));
  await app.pressButton(app.t('backup.create.action'));
  await app.saveScreenshot('backup-failed');
});

test('rejected files', async ({ app, page }) => {
  await app.launch(SALES_OF_TODAY);
  await openBackupScreen(app);

  await chooseFile(app, page, Buffer.from('{"format":"tillday-backup","version":1}\n'));
  await app.saveScreenshot('backup-file-truncated');

  await chooseFile(app, page, Buffer.from('Date,Product,Total\n'));
  await app.saveScreenshot('backup-file-unknown');
});

for (const dataSet of ['sample', 'extreme'] as const) {
  test(`review of ${dataSet} data`, async ({ app, page }) => {
    await app.launch(dataSet);
    const bytes = await createBackup(app);
    await app.launch(dataSet === 'sample' ? SALES_OF_TODAY : undefined);
    await openBackupScreen(app);
    await chooseFile(app, page, bytes);
    await waitForHeading(page, app.t('backup.review.title'));
    await app.saveScreenshot(`backup-review-${dataSet}`);

    await page.evaluate(() => window.previewControls.failNextWrite());
    await app.pressButton(app.t('backup.review.replace'));
    await app.saveScreenshot(`backup-review-${dataSet}-failed`);

    await app.pressButton(app.t('backup.review.replace'));
    await page.getByText(app.t('backup.review.success')).waitFor();
    await app.saveScreenshot(`backup-restored-${dataSet}`);
  });
}

test('move to a new phone', async ({ app, page }) => {
  await app.launch('sample');
  await openBackupScreen(app);
  await delayDatabaseCalls(page);
  const { bytes } = await app.receiveSharedFile(async () => {
    await app.pressButton(app.t('backup.create.action'));
    await page.getByText(/^[1-9]\d\s?%$/).waitFor();
    await app.saveScreenshot('backup-progress');
  });
  await page.getByText(app.t('backup.create.success')).waitFor();

  await page.evaluate(() => window.previewControls.resetApp());
  await app.launch();
  await app.pressButton(app.t('backup.firstUseLink'));
  await delayDatabaseCalls(page);
  await chooseFile(app, page, bytes);
  await page.getByRole('progressbar', { name: app.t('backup.choose.progress') }).waitFor();
  await app.saveScreenshot('backup-validating');

  await waitForHeading(page, app.t('backup.review.title'));
  await app.saveScreenshot('backup-review-new-phone');

  await app.pressButton(app.t('backup.review.restore'));
  await page.getByText(app.t('backup.review.progress')).waitFor();
  await app.saveScreenshot('backup-restoring');
});
