import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const PILL_HEIGHT = 36;
const COMPACT_PILL_HEIGHT = 28;
const DOT_SIZE = 8;
const CHIP_GAP = 6;
const MAX_CHIP_WIDTH = 256;

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  /** Secondary text after the label, never ellipsized. */
  detail?: string;
  icon?: IconName;
  dotColor?: ColorName;
  color?: ColorName;
  /** When defined, the chip is a checkbox rather than a button. */
  isSelected?: boolean;
  isCompact?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  detail,
  icon,
  dotColor,
  color = 'text',
  isSelected,
  isCompact = false,
}: ChipProps) {
  const contentColor = isSelected ? 'onAccent' : color;
  const textSize = isCompact ? 'caption' : 'label';

  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel ?? [label, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <Pill
        $fill={isSelected ? 'accent' : 'surfaceVariant'}
        $isCompact={isCompact}
        $hasIcon={icon !== undefined}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        {!icon && dotColor && <ColorDot $color={dotColor} />}
        <Text size={textSize} weight="medium" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text size={textSize} color="textSecondary">
            {detail}
          </Text>
        )}
      </Pill>
    </TouchTarget>
  );
}

/** Wraps chips. Their touch targets already provide the vertical gap. */
export const ChipGroup = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${CHIP_GAP}px;
`;

const ColorDot = styled.View<{ $color: ColorName }>`
  width: ${DOT_SIZE}px;
  height: ${DOT_SIZE}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const TouchTarget = styled(ScalePressable)`
  min-width: ${sizes.touchTarget}px;
  max-width: ${MAX_CHIP_WIDTH}px;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

const Pill = styled.View<{ $fill: ColorName; $isCompact: boolean; $hasIcon: boolean }>`
  min-height: ${({ $isCompact }) => ($isCompact ? COMPACT_PILL_HEIGHT : PILL_HEIGHT)}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding: 0
    ${({ $isCompact, $hasIcon }) => spacing.md - ($isCompact || $hasIcon ? spacing.xxs : 0)}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
