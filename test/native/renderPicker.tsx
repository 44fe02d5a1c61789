import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { i18nInstances } from '../../src/i18n/instances';
import { themes } from '../../src/theme/themes';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function FrenchDarkProviders({ children }) {
  return (
    <I18nextProvider i18n={i18nInstances.fr}>
      <ThemeProvider theme={themes.dark}>
        <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Renders a date or time picker in French, with the title "Vente". */
export function renderPicker(Picker, pickerProps) {
  const props = { title: 'Vente', onConfirm: jest.fn(), onCancel: jest.fn(), ...pickerProps };
  render(<Picker {...props} />, { wrapper: FrenchDarkProviders });
  return props;
}
