import type { ComponentType } from 'react';
import type { LocalDate, LocalDateTime, LocalTime } from '../domain/localDate';
import type { DisplayPreferences, Language, ThemeName } from '../domain/settings';
import type { Database } from './database/database';

// Every path in these interfaces is absolute and has no `file://` scheme.

/** Everything that the app needs from the platform. Each entry point passes its own set. */
export interface AppServices {
  clock: Clock;
  database: Database;
  deviceLocale: DeviceLocale;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  logoPicker: LogoPicker;
  nativeAppearance: NativeAppearance;
  pdfRenderer: PdfRenderer;
  preferenceCache: PreferenceCache;
  printService: PrintService;
  reminderScheduler: ReminderScheduler;
  shareService: ShareService;
  systemSettings: SystemSettings;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export interface Clock {
  /** The wall-clock time in the device's current time zone. */
  getNow(): LocalDateTime;
}

export interface DeviceLocale {
  /** The device's preferred supported language, or English. */
  getLanguage(): Language;
  /** The ISO 4217 code of the device's region. */
  getCurrencyCode(): string;
  uses24HourClock(): boolean;
}

export interface PickedFile {
  fileName: string;
  /** `null` when the document provider does not report a size. */
  byteCount: number | null;
  /** Copies the file into the cache directory and returns the path, which the caller deletes. */
  copyToCache(): Promise<string>;
}

export interface FilePicker {
  /** Resolves with `null` on cancellation. */
  pickFile(): Promise<PickedFile | null>;
}

export interface FileStorage {
  /** Persistent, and included in the device backup. Its path changes with each iOS app update. */
  readonly documentDirectory: string;
  /** Temporary, and the only directory from which Android can share a file. */
  readonly cacheDirectory: string;
  /** Creates missing parent directories too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Resolves with `null` when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  readBase64(path: string): Promise<string>;
  /** Reads up to `byteCount` bytes that start at `offset`. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates or replaces the file. Its directory must exist. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Appends UTF-8 text, and creates the file when it is missing. Its directory must exist. */
  appendText(path: string, text: string): Promise<void>;
  /** Replaces an existing destination. Its directory must exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}

export interface Haptics {
  triggerLightImpact(): void;
}

export interface CropperLabels {
  title: string;
  confirm: string;
  cancel: string;
}

export interface LogoPicker {
  /**
   * Lets the owner pick a photo and crop it. Resolves with a 512 px square JPEG in base64, or with
   * `null` on cancellation. Leaves no temporary file.
   */
  pickLogo(labels: CropperLabels): Promise<string | null>;
}

export interface NativeAppearance {
  /** Applies the theme to system UI: pickers, the keyboard and the share sheet. */
  setTheme(theme: ThemeName): void;
}

export interface PdfRenderer {
  /**
   * Renders HTML on white A4 pages without margins; the HTML supplies its own padding. Resolves
   * with the path of a new temporary file, which the caller moves or deletes.
   */
  renderPdf(html: string): Promise<string>;
}

/** A copy of two settings that is readable before the database opens. */
export interface PreferenceCache {
  /** Resolves with `null` when nothing valid is stored. */
  read(): Promise<DisplayPreferences | null>;
  write(preferences: DisplayPreferences): Promise<void>;
}

export interface PrintService {
  /** Opens the print dialog. Resolves on cancellation too, which Android does not report. */
  printPdf(path: string): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied';

export interface ReminderScheduler {
  requestPermission(): Promise<PermissionStatus>;
  /** Schedules a daily notification in local time, replacing any earlier one. Returns its id. */
  schedule(title: string, body: string, hour: number, minute: number): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Also "denied" before the first request, because Android does not distinguish the two. */
  permissionStatus(): Promise<PermissionStatus>;
}

export interface SharedFile {
  path: string;
  mimeType: string;
  /** The share sheet's title, and the subject of a mail. */
  title: string;
}

export type ShareOutcome = 'shared' | 'dismissed';

export interface ShareService {
  /** Opens the share sheet for a file under `FileStorage.cacheDirectory`. */
  shareFile(file: SharedFile): Promise<ShareOutcome>;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  open(): Promise<void>;
}

/** A picker is open while it is mounted. It calls either `onConfirm` or `onCancel`, once. */
export interface PickerProps<Value> {
  title: string;
  value: Value;
  onConfirm(value: Value): void;
  onCancel(): void;
}

export interface DatePickerProps extends PickerProps<LocalDate> {
  minimumDate?: LocalDate;
  maximumDate: LocalDate;
}

export type TimePickerProps = PickerProps<LocalTime>;
