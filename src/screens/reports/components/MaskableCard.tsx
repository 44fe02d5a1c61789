import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Flex';
import { Card } from '../../../components/ui/Card';

/** Masked content keeps its size, so the buttons below stay still while a new range loads. */
export function MaskableCard({ isMasked, children }: PropsWithChildren<{ isMasked: boolean }>) {
  return (
    <Card>
      <Content $gap="md" $isMasked={isMasked} aria-hidden={isMasked}>
        {children}
      </Content>
    </Card>
  );
}

const Content = styled(Column)<{ $isMasked: boolean }>`
  opacity: ${({ $isMasked }) => ($isMasked ? 0 : 1)};
  pointer-events: ${({ $isMasked }) => ($isMasked ? 'none' : 'auto')};
`;
