import { type Currency, getCurrencyDecimals, getCurrencySymbol } from './currency';
import type { LocalDateTime } from './localDate';
import type { PaymentMethod } from './paymentMethod';

export const LANGUAGES = ['en', 'fr'] as const;
export const THEME_NAMES = ['dark', 'light'] as const;
export const DEFAULT_THEME_NAME = 'dark';

export type Language = (typeof LANGUAGES)[number];
export type ThemeName = (typeof THEME_NAMES)[number];

/** The settings that the first frame needs, before the database is open. */
export interface DisplayPreferences {
  language: Language;
  theme: ThemeName;
}

export interface Settings extends Currency, DisplayPreferences {
  /** The owner's choice. A reminder is scheduled only when permission is also granted. */
  reminderEnabled: boolean;
  reminderNotificationId: string | null;
  /** Android reports "denied" before the first prompt; this flag identifies a real refusal. */
  reminderPermissionRequested: boolean;
  /** Applies to each new sale until the owner changes or clears it. */
  defaultPaymentMethod: PaymentMethod | null;
  lastBackupAt: LocalDateTime | null;
}

/** `decimals` is derived from `currencySymbol`. */
export type SettingsChanges = Partial<Omit<Settings, 'decimals'>>;

export function createDefaultSettings(language: Language, currencyCode: string): Settings {
  const currencySymbol = getCurrencySymbol(currencyCode);
  return {
    currencySymbol,
    currencyPosition: language === 'fr' ? 'after' : 'before',
    decimals: getCurrencyDecimals(currencySymbol),
    language,
    theme: DEFAULT_THEME_NAME,
    reminderEnabled: true,
    reminderNotificationId: null,
    reminderPermissionRequested: false,
    defaultPaymentMethod: null,
    lastBackupAt: null,
  };
}
