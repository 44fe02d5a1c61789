import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { themes } from '../../theme/themes';
import { InlineError } from './InlineError';

test('announces its message to a screen reader', () => {
  render(
    <ThemeProvider theme={themes.dark}>
      <InlineError message="Enter a price" />
    </ThemeProvider>,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a price');
});
