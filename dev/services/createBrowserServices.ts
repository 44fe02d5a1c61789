import type { AppServices, DeviceLocale, PreferenceCache } from '../../src/services/appServices';
import { createBrowserDatabase } from './browserDatabase';
import { DatePicker, TimePicker } from './BrowserDateTimePickers';
import { createDocumentServices } from './browserDocuments';
import { createBrowserFiles } from './browserFiles';
import { createFilePicker, logoPicker } from './browserPickers';
import { reminderScheduler, systemSettings } from './browserReminders';
import { systemClock } from './systemClock';

const CURRENCY_CODES_BY_REGION: Record<string, string> = {
  US: 'USD',
  CA: 'CAD',
  GB: 'GBP',
  CH: 'CHF',
  JP: 'JPY',
};

const browserLocale = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
const { language, region = '' } = new Intl.Locale(browserLocale.locale);

const deviceLocale: DeviceLocale = {
  getLanguage: () => (language === 'fr' ? 'fr' : 'en'),
  getCurrencyCode: () => CURRENCY_CODES_BY_REGION[region] ?? 'EUR',
  uses24HourClock: () => !browserLocale.hour12,
};

const preferenceCache: PreferenceCache = {
  read: async () => JSON.parse(localStorage.getItem('preferences') ?? 'null'),
  write: async preferences => localStorage.setItem('preferences', JSON.stringify(preferences)),
};

export async function createBrowserServices(): Promise<AppServices> {
  const files = await createBrowserFiles();

  return {
    ...createDocumentServices(files),
    clock: systemClock,
    database: createBrowserDatabase(),
    deviceLocale,
    filePicker: createFilePicker(files),
    fileStorage: files.fileStorage,
    haptics: { triggerLightImpact: () => navigator.vibrate?.(10) },
    logoPicker,
    nativeAppearance: {
      setTheme: theme => document.documentElement.style.setProperty('color-scheme', theme),
    },
    preferenceCache,
    reminderScheduler,
    systemSettings,
    DatePicker,
    TimePicker,
  };
}
