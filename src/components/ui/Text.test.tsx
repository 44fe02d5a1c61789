import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { themes } from '../../theme/themes';
import { Text } from './Text';

test.each([
  ['android', 1.6, 22],
  ['android', 2, undefined],
  ['ios', 2, 22],
])('on %s at font scale %d has the line height %p', (platform, fontScale, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  render(
    <ThemeProvider theme={themes.dark}>
      <Text>Latte</Text>
    </ThemeProvider>,
  );

  expect(StyleSheet.flatten(screen.getByText('Latte').props.style).lineHeight).toBe(expected);
});
