import styled from 'styled-components/native';
import { spacing, type SpacingName } from '../../theme/metrics';

export const Column = styled.View<{ $gap?: SpacingName }>`
  gap: ${({ $gap }) => ($gap ? spacing[$gap] : 0)}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** A row with its children at both ends. */
export const SpreadRow = styled(Row)`
  justify-content: space-between;
  gap: ${spacing.sm}px;
`;

/** Takes the remaining space of its parent. */
export const Fill = styled(Column)`
  flex: 1;
`;
