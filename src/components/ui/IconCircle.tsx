import styled from 'styled-components/native';
import { type ColorName, toTint } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';

const ICON_TO_CIRCLE_RATIO = 0.56;

interface IconCircleProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export function IconCircle({ icon, color, size = 32 }: IconCircleProps) {
  return (
    <TintedCircle $color={color} $size={size}>
      <Icon name={icon} color={color} size={Math.round(size * ICON_TO_CIRCLE_RATIO)} />
    </TintedCircle>
  );
}

export const TintedCircle = styled.View<{ $color: ColorName; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $color }) => toTint(theme.colors[$color])};
`;
