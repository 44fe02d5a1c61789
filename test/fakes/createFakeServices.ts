import { systemClock } from '../../dev/services/systemClock';
import { createId } from '../../src/domain/createId';
import { createTestDatabase } from '../support/database';
import { createFakeFileStorage } from './fakeFileStorage';
import { FakePicker } from './FakePicker';
import { createFakeReminderScheduler } from './fakeReminderScheduler';

function createFakePreferenceCache() {
  let storedPreferences = null;
  return {
    read: async () => storedPreferences,
    async write(preferences) {
      storedPreferences = preferences;
    },
  };
}

/** Its output file holds the HTML itself. The tests in e2e/ render real PDFs. */
function createFakePdfRenderer(fileStorage) {
  return {
    renderPdf: jest.fn(async html => {
      const path = `${fileStorage.cacheDirectory}/${createId()}.pdf`;
      await fileStorage.appendText(path, html);
      return path;
    }),
  };
}

/** A freshly installed app on an English device in the euro area, with a 24-hour clock. */
export function createFakeServices() {
  const fileStorage = createFakeFileStorage();

  return {
    clock: systemClock,
    database: createTestDatabase(),
    deviceLocale: {
      getLanguage: jest.fn(() => 'en'),
      getCurrencyCode: jest.fn(() => 'EUR'),
      uses24HourClock: jest.fn(() => true),
    },
    filePicker: { pickFile: jest.fn(async () => null) },
    fileStorage,
    haptics: { triggerLightImpact: jest.fn() },
    logoPicker: { pickLogo: jest.fn(async () => null) },
    nativeAppearance: { setTheme: jest.fn() },
    pdfRenderer: createFakePdfRenderer(fileStorage),
    preferenceCache: createFakePreferenceCache(),
    printService: { printPdf: jest.fn(async () => {}) },
    reminderScheduler: createFakeReminderScheduler(),
    shareService: { shareFile: jest.fn(async () => 'shared') },
    systemSettings: { open: jest.fn(async () => {}) },
    DatePicker: FakePicker,
    TimePicker: FakePicker,
  };
}
