import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Column } from '../layout/Flex';
import { Icon, type IconName } from './Icon';
import { TintedCircle } from './IconCircle';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 300;

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Explains why nothing is shown. Its children are the actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Container>
      {illustration}
      <Body $gap="xs">
        <Text role="heading" size="heading" weight="bold" align="center">
          {title}
        </Text>
        <Text size="label" color="textSecondary" align="center">
          {message}
        </Text>
      </Body>
      {children && <Body $gap="xs">{children}</Body>}
    </Container>
  );
}

export function EmptyStateIcon({ icon, color = 'accent' }: { icon: IconName; color?: ColorName }) {
  return (
    <TintedCircle $color={color} $size={88}>
      <Icon name={icon} color={color} size={40} />
    </TintedCircle>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.lg}px;
  padding: ${spacing.sm}px;
`;

const Body = styled(Column)`
  width: 100%;
  max-width: ${MAX_TEXT_WIDTH}px;
`;
