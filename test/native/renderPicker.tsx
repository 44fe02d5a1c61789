import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'styled-components/native';
import { i18nInstances } from '../../src/i18n/instances';
import { themes } from '../../src/theme/themes';
import { ZeroInsetsProvider } from './ZeroInsetsProvider';

function FrenchDarkProviders({ children }) {
  return (
    <I18nextProvider i18n={i18nInstances.fr}>
      <ThemeProvider theme={themes.dark}>
        <ZeroInsetsProvider>{children}</ZeroInsetsProvider>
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
