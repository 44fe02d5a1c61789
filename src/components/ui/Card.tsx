import styled, { css } from 'styled-components/native';
import { radius, spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { ScalePressable } from './ScalePressable';

const surfaceStyle = css`
  border-radius: ${radius.card}px;
  background-color: ${selectColor('surface')};
`;

const paddedSurfaceStyle = css`
  ${surfaceStyle}
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px;
`;

export const Card = styled.View`
  ${paddedSurfaceStyle}
`;

export const PressableCard = styled(ScalePressable)`
  ${paddedSurfaceStyle}
`;

/** A card without padding, for rows that reach its edges. */
export const FlushCard = styled.View`
  ${surfaceStyle}
  overflow: hidden;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${selectColor('divider')};
`;
