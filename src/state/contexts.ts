import { type Context, createContext, useContext } from 'react';
import type { LocalDate } from '../domain/localDate';
import type { Settings } from '../domain/settings';
import type { Formatter } from '../i18n/formatter';
import type { AppServices } from '../services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);
export const SettingsContext = createContext<Settings | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);
export const TodayContext = createContext<LocalDate | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} must have a provider above this component`);
  }
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}

/** Changes at midnight, and when the app returns to the foreground on another day. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
