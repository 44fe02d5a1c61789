import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { type ColorName, toTint } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';

const SEVERITIES = {
  success: { icon: 'checkmark-circle', color: 'green' },
  info: { icon: 'information-circle', color: 'textSecondary' },
  warning: { icon: 'warning', color: 'amber' },
  error: { icon: 'alert-circle', color: 'danger' },
} as const;

export function Notice({
  severity,
  children,
}: PropsWithChildren<{ severity: keyof typeof SEVERITIES }>) {
  const { icon, color } = SEVERITIES[severity];

  return (
    <Container $color={color}>
      <Icon name={icon} color={color} />
      <Fill $gap="xs">{children}</Fill>
    </Container>
  );
}

const Container = styled.View<{ $color: ColorName }>`
  flex-direction: row;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $color }) => toTint(theme.colors[$color])};
`;
