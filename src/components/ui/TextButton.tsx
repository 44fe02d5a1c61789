import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accentText' }: TextButtonProps) {
  return (
    <Container onPress={() => onPress()}>
      <Text size="label" weight="bold" color={color} align="center">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(ScalePressable)`
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
  padding: 0 ${spacing.xs}px;
`;
