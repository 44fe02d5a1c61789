import { test as baseTest, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { DataSetSpec } from '../../dev/sampleData/createDataSet';
import type { Language, ThemeName } from '../../src/domain/settings';
import { i18nInstances } from '../../src/i18n/instances';

export { expect } from '@playwright/test';

/** A Friday. The clock starts here and keeps running. */
const START_TIME = '2027-01-22T14:32:00+01:00';
const ANIMATION_SETTLE_MS = 500;
const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface AppOptions {
  language: Language;
  theme: ThemeName;
  safeAreaInsets: { top: number; bottom: number };
}

function createAppDriver(page: Page, language: Language, theme: ThemeName, projectName: string) {
  const { t } = i18nInstances[language];
  const waitForLaunch = () => page.getByRole('tablist').waitFor({ timeout: 100_000 });

  async function relaunch() {
    await page.reload();
    await waitForLaunch();
  }

  return {
    t,
    relaunch,

    /** Starts the app with amounts such as "7.50 €", and with no sales unless a data set is given. */
    async launch(dataSetSpec?: DataSetSpec) {
      await page.goto(process.env.PREVIEW_URL!);
      await waitForLaunch();
      const settings = { language, theme, currencySymbol: '€', currencyPosition: 'after' } as const;
      await page.evaluate(changes => window.previewControls.updateSettings(changes), settings);
      if (dataSetSpec) {
        await page.evaluate(spec => window.previewControls.loadDataSet(spec), dataSetSpec);
      }
      await relaunch();
    },

    openTab: (tabName: 'Dashboard' | 'History' | 'Reports' | 'Settings') =>
      page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).click(),

    pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),

    fillField: (name: string, text: string) =>
      page.getByRole('textbox', { name, exact: true }).fill(text),

    /** Runs an action that opens the share sheet, and returns the shared file. */
    async receiveSharedFile(action: () => Promise<void>) {
      const downloadPromise = page.waitForEvent('download', { timeout: 100_000 });
      await action();
      const download = await downloadPromise;
      return {
        fileName: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      };
    },

    async saveScreenshot(name: string) {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, projectName, `${name}.png`) });
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  language: ['en', { option: true }],
  theme: ['dark', { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  async app({ page, language, theme, safeAreaInsets }, provideFixture, testInfo) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.clock.setSystemTime(START_TIME);
    await provideFixture(createAppDriver(page, language, theme, testInfo.project.name));
  },
});
