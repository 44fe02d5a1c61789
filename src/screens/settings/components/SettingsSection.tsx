import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Flex';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/metrics';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column $gap="xs">
      <Title role="heading" size="label" weight="medium" color="textSecondary">
        {title}
      </Title>
      {children}
    </Column>
  );
}

const Title = styled(Text)`
  padding: 0 ${spacing.xs}px;
`;
