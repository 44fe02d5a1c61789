import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  /** For the screen's background. */
  surface: { fill: 'surface', content: 'text' },
  /** For a card, sheet or dialog. */
  tonal: { fill: 'surfaceVariant', content: 'text' },
  danger: { fill: 'dangerFill', content: 'onDangerFill' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];

  function handlePress() {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <Container
      $fill={fill}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text weight="bold" color={content} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(ScalePressable)<{ $fill: ColorName }>`
  min-height: ${sizes.button}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px ${spacing.lg}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
