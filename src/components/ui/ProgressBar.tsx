import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { durationsMs, radius } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { useEntranceProgress } from './useEntranceProgress';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps) {
  const entranceProgress = useEntranceProgress(durationsMs.slow);
  const percent = useDerivedValue(() => withTiming(fraction * 100, { duration: durationsMs.fast }));
  const fillStyle = useAnimatedStyle(() => ({
    width: `${percent.get() * entranceProgress.get()}%`,
  }));

  return (
    <Track aria-hidden>
      <BarFill $color={color} style={fillStyle} />
    </Track>
  );
}

const Track = styled.View`
  overflow: hidden;
  border-radius: ${radius.round}px;
  background-color: ${selectColor('surfaceVariant')};
`;

const BarFill = styled(Animated.View)<{ $color: ColorName }>`
  height: ${BAR_HEIGHT}px;
  min-width: ${BAR_HEIGHT}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
