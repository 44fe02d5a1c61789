import type { Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { sizes } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { fontFamilies, textSizes } from '../../theme/typography';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isBold?: boolean;
}

/** An input without a frame, which fills the rest of its row. */
export function ThemedTextInput({ isBold = false, ...inputProps }: ThemedTextInputProps) {
  const theme = useTheme();

  return (
    <StyledInput
      $isBold={isBold}
      keyboardAppearance={theme.name}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.accent}
      // iOS ignores `cursorColor`. Android would draw `selectionColor` opaque behind the text.
      selectionColor={Platform.OS === 'ios' ? theme.colors.accent : undefined}
      maxFontSizeMultiplier={textSizes.heading.maxScale}
      {...inputProps}
    />
  );
}

const StyledInput = styled.TextInput<{ $isBold: boolean }>`
  flex: 1;
  min-width: 0;
  min-height: ${sizes.touchTarget}px;
  padding: 0;
  font-family: '${({ $isBold }) => ($isBold ? fontFamilies.bold : fontFamilies.regular)}';
  font-size: ${textSizes.body.fontSize}px;
  color: ${selectColor('text')};
`;
