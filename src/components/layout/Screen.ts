import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';

export const Screen = styled.View`
  flex: 1;
  background-color: ${selectColor('background')};
`;

/** A column with the screen's side padding and the gap between cards. */
export const ScreenColumn = styled.View`
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
  align-self: center;
  gap: ${spacing.md}px;
  padding: 0 ${spacing.lg}px;
`;
