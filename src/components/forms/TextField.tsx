import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/metrics';
import { Column, Row } from '../layout/Flex';
import { FieldLabel } from './FieldLabel';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  /** For a field below another heading. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isInvalid?: boolean;
  /** Content inside the frame, before the input. It supplies its own padding. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function getBorderColor(isInvalid: boolean, isFocused: boolean): ColorName {
  if (isInvalid) {
    return 'danger';
  }
  return isFocused ? 'accent' : 'inputBorder';
}

export function TextField({
  label,
  isLabelHidden = false,
  isInvalid = false,
  leading,
  trailing,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column $gap="xs">
      {!isLabelHidden && <FieldLabel label={label} />}
      <Frame>
        <Border $color={getBorderColor(isInvalid, isFocused)} $isThick={isInvalid || isFocused} />
        {leading ?? <Padding />}
        <ThemedTextInput
          aria-label={label}
          {...inputProps}
          // Android would select all again at the next layout, and the next key would replace it.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing ?? <Padding />}
      </Frame>
    </Column>
  );
}

const Frame = styled(Row)`
  min-height: ${sizes.input}px;
`;

// The border is a separate layer, so that a change of its width does not move the text.
const Border = styled.View<{ $color: ColorName; $isThick: boolean }>`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border-width: ${({ $isThick }) => ($isThick ? 2 : 1)}px;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
  border-radius: ${radius.control}px;
  pointer-events: none;
`;

const Padding = styled.View`
  width: ${spacing.md}px;
`;
