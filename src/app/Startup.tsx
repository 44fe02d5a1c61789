import type { PropsWithChildren } from 'react';
import { Screen } from '../components/layout/Screen';
import { useGetSettingsQuery } from '../state/settingsApi';
import { useGetCachedPreferencesQuery, useOpenStorageQuery } from '../state/startupApi';
import { StartupErrorScreen } from './FailureScreens';
import { DisplayProvider } from './providers/DisplayProvider';
import { SettingsProvider } from './providers/SettingsProvider';

/** Loads the cached language and theme, then opens the database, then renders its children. */
export function Startup({ children }: PropsWithChildren) {
  const { data: cachedPreferences } = useGetCachedPreferencesQuery();
  const storageQuery = useOpenStorageQuery(undefined, { skip: !cachedPreferences });
  const settingsQuery = useGetSettingsQuery(undefined, { skip: !storageQuery.isSuccess });

  // Until the theme is known, the native launch background stays visible.
  if (!cachedPreferences) {
    return null;
  }

  const settings = settingsQuery.data;
  const failedQuery = [storageQuery, settingsQuery].find(query => query.isError);
  return (
    <DisplayProvider preferences={settings ?? cachedPreferences}>
      <Screen>
        {settings && <SettingsProvider settings={settings}>{children}</SettingsProvider>}
        {!settings && failedQuery && (
          <StartupErrorScreen errorName={failedQuery.error?.name} onRetry={failedQuery.refetch} />
        )}
      </Screen>
    </DisplayProvider>
  );
}
