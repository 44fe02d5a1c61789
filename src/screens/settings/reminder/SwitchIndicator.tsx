import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { durationsMs, radius, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;

/** Decorative: the row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { inputBorder, accent } = useTheme().colors;
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, { duration: durationsMs.fast }));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [inputBorder, accent]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_OFFSET }],
  }));

  return (
    <Track aria-hidden style={trackStyle}>
      <Thumb style={thumbStyle} />
    </Track>
  );
}

const Track = styled(Animated.View)`
  padding: ${spacing.xxs}px;
  border-radius: ${radius.round}px;
`;

const Thumb = styled(Animated.View)`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  margin-right: ${THUMB_OFFSET}px;
  border-radius: ${radius.round}px;
  background-color: ${selectColor('onGradient')};
`;
