import { clear as clearIndexedDb } from 'idb-keyval';
import type { SettingsChanges } from '../src/domain/settings';
import type { AppServices } from '../src/services/appServices';
import { updateSettings } from '../src/services/database/settingsRepository';
import { writeLogo } from '../src/services/files/logoFiles';
import { createDataSet, type DataSetSpec } from './sampleData/createDataSet';
import logoUrl from './sampleData/logo.svg';
import { storeDataSet } from './sampleData/storeDataSet';
import { databaseFaults } from './services/browserDatabase';
import { cropToLogo } from './services/browserPickers';
import { setNotificationPermission } from './services/browserReminders';

/** What the page around the frame, the browser tests and the benchmark can do to the preview. */
export function createPreviewControls({ database, fileStorage, clock }: AppServices) {
  return {
    /** Replaces the sales, categories and profile. The app shows them after a reload. */
    async loadDataSet(spec: DataSetSpec) {
      const dataSet = createDataSet(spec, clock.getNow());
      const logoPath = await writeLogo(fileStorage, await cropToLogo(logoUrl));
      await storeDataSet(database, dataSet, logoPath);
    },
    updateSettings: (changes: SettingsChanges) => updateSettings(database, changes),
    async resetApp() {
      localStorage.clear();
      await clearIndexedDb();
    },
    failNextWrite() {
      databaseFaults.isNextWriteFailing = true;
    },
    setReadsFailing(areReadsFailing: boolean) {
      databaseFaults.areReadsFailing = areReadsFailing;
    },
    denyNotifications: () => setNotificationPermission('denied'),
  };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
