import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { durationsMs, radius, sizes, spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { textSizes } from '../../theme/typography';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const indicatorIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: durationsMs.fast }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    width: `${segmentPercent}%`,
    left: `${indicatorIndex.get() * segmentPercent}%`,
  }));

  return (
    <Track>
      <Segments role="radiogroup" aria-label={label}>
        <Indicator style={indicatorStyle} />
        {options.map(option => (
          <Segment
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <Text
              size="label"
              weight={option.value === value ? 'bold' : 'medium'}
              color={option.value === value ? 'onAccent' : 'textSecondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={textSizes.display.maxScale}
            >
              {option.label}
            </Text>
          </Segment>
        ))}
      </Segments>
    </Track>
  );
}

const Track = styled.View`
  padding: 0 ${spacing.xs}px;
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surface')};
`;

const Segments = styled.View`
  flex-direction: row;
`;

const Indicator = styled(Animated.View)`
  position: absolute;
  top: ${spacing.xs}px;
  bottom: ${spacing.xs}px;
  border-radius: ${radius.small}px;
  background-color: ${selectColor('accent')};
`;

const Segment = styled(ScalePressable)`
  flex: 1;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;
