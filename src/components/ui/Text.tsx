import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { fontFamilies, type FontWeight, type TextSize, textSizes } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/**
 * Android applies `maxFontSizeMultiplier` to the font size but not to `lineHeight`, which would
 * overflow rows of a fixed height. Roboto's own line height is close to the theme's.
 */
function isLineHeightOverscaled(maxScale: number): boolean {
  return Platform.OS === 'android' && PixelRatio.getFontScale() > maxScale;
}

/** In a row, text with `numberOfLines` shrinks and is ellipsized; other text keeps its width. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = textSizes[size];
  const maxScale = maxFontSizeMultiplier ?? textSizes[size].maxScale;
  const baseStyle = {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight: isLineHeightOverscaled(maxScale) ? undefined : lineHeight,
    color: colors[color],
    textAlign: align,
    flexShrink: textProps.numberOfLines ? 1 : 0,
  };

  return <NativeText maxFontSizeMultiplier={maxScale} {...textProps} style={[baseStyle, style]} />;
}
