import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { fontFamilies, type FontWeight, type TextSize, textSizes } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** In a row, text with `numberOfLines` shrinks and is ellipsized; other text keeps its width. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = textSizes[size];
  const baseStyle = {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    color: colors[color],
    textAlign: align,
    flexShrink: textProps.numberOfLines ? 1 : 0,
  };

  return <NativeText maxFontSizeMultiplier={maxScale} {...textProps} style={[baseStyle, style]} />;
}
