import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** The icon's size or, with `hasCircle`, the circle's. The touch target does not change. */
  size?: number;
  hasCircle?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  hasCircle = false,
  isDisabled = false,
}: IconButtonProps) {
  const iconColor = isDisabled ? 'textSecondary' : color;

  return (
    <TouchTarget aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      {hasCircle ? (
        <IconCircle icon={icon} color={iconColor} size={size} />
      ) : (
        <Icon name={icon} color={iconColor} size={size} />
      )}
    </TouchTarget>
  );
}

const TouchTarget = styled(ScalePressable)`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`;
