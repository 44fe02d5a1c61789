import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';
import type { Settings } from '../../domain/settings';
import { createFormatter } from '../../i18n/formatter';
import { logError } from '../../services/logError';
import { FormatterContext, SettingsContext, useServices } from '../../state/contexts';
import { useOnForeground } from '../../state/useOnForeground';

function useClockFormat(): boolean {
  const { deviceLocale } = useServices();
  const [uses24HourClock, setUses24HourClock] = useState(() => deviceLocale.uses24HourClock());
  useOnForeground(
    useCallback(() => setUses24HourClock(deviceLocale.uses24HourClock()), [deviceLocale]),
  );
  return uses24HourClock;
}

/** Provides the stored settings and their formatter, and caches them for the next launch. */
export function SettingsProvider({
  settings,
  children,
}: PropsWithChildren<{ settings: Settings }>) {
  const { preferenceCache } = useServices();
  const { language, theme, currencySymbol, currencyPosition, decimals } = settings;
  const uses24HourClock = useClockFormat();

  const formatter = useMemo(
    () =>
      createFormatter({ language, currencySymbol, currencyPosition, decimals, uses24HourClock }),
    [language, currencySymbol, currencyPosition, decimals, uses24HourClock],
  );

  useEffect(() => {
    preferenceCache.write({ language, theme }).catch(logError);
  }, [preferenceCache, language, theme]);

  return (
    <SettingsContext value={settings}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </SettingsContext>
  );
}
