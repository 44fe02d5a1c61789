import { type PropsWithChildren, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import type { DisplayPreferences } from '../../domain/settings';
import { i18nInstances } from '../../i18n/instances';
import { useServices } from '../../state/contexts';
import { themes } from '../../theme/themes';

/** Applies the language and the theme to the app, the status bar and system UI. */
export function DisplayProvider({
  preferences: { language, theme },
  children,
}: PropsWithChildren<{ preferences: DisplayPreferences }>) {
  const { nativeAppearance } = useServices();

  useEffect(() => {
    nativeAppearance.setTheme(theme);
  }, [nativeAppearance, theme]);

  return (
    <I18nextProvider i18n={i18nInstances[language]}>
      <ThemeProvider theme={themes[theme]}>
        <StatusBar barStyle={theme === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
