import { memo, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { durationsMs } from '../../theme/metrics';

const MAX_CORNER_RADIUS = 6;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface GrowingBarProps {
  x: number;
  width: number;
  height: number;
  baselineY: number;
  fill: string;
}

export const GrowingBar = memo(({ x, width, height, baselineY, fill }: GrowingBarProps) => {
  const animatedHeight = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    y: baselineY - animatedHeight.get(),
    height: animatedHeight.get(),
  }));

  useEffect(() => {
    animatedHeight.set(withTiming(height, { duration: durationsMs.slow }));
  }, [animatedHeight, height]);

  const cornerRadius = Math.min(MAX_CORNER_RADIUS, width / 3, height / 2);
  return (
    <AnimatedRect x={x} width={width} rx={cornerRadius} fill={fill} animatedProps={animatedProps} />
  );
});
