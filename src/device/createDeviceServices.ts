import type { AppServices } from '../services/appServices';
import { clock } from './clock';
import { deviceLocale } from './deviceLocale';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { logoPicker } from './logoPicker';
import { nativeAppearance } from './nativeAppearance';
import { createPdfRenderer } from './pdfRenderer';
import { DatePicker } from './pickers/DatePicker';
import { TimePicker } from './pickers/TimePicker';
import { preferenceCache } from './preferenceCache';
import { printService } from './printService';
import { reminderScheduler } from './reminderScheduler';
import { shareService } from './shareService';
import { createSqliteDatabase } from './sqliteDatabase';
import { systemSettings } from './systemSettings';

/** Opens nothing, because Android also loads the bundle without UI when the reminder fires. */
export function createDeviceServices(): AppServices {
  return {
    clock,
    database: createSqliteDatabase(),
    deviceLocale,
    filePicker,
    fileStorage,
    haptics,
    logoPicker,
    nativeAppearance,
    pdfRenderer: createPdfRenderer(),
    preferenceCache,
    printService,
    reminderScheduler,
    shareService,
    systemSettings,
    DatePicker,
    TimePicker,
  };
}
