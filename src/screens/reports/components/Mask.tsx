import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Flex';

/** Hides its children but keeps their size, so that nothing moves while a new range loads. */
export function Mask({ isMasked, children }: PropsWithChildren<{ isMasked: boolean }>) {
  return (
    <Content $gap="md" $isMasked={isMasked} aria-hidden={isMasked}>
      {children}
    </Content>
  );
}

const Content = styled(Column)<{ $isMasked: boolean }>`
  opacity: ${({ $isMasked }) => ($isMasked ? 0 : 1)};
  pointer-events: ${({ $isMasked }) => ($isMasked ? 'none' : 'auto')};
`;
