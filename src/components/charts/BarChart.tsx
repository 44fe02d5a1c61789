import { Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { toTint } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { Text } from '../ui/Text';
import { GrowingBar } from './GrowingBar';

const BAR_TO_COLUMN_RATIO = 0.72;
const EMPTY_BAR_HEIGHT = 3;
const AXIS_LABEL_WIDTH = 64;

export interface Bar {
  key: string;
  value: number;
  /** May be wider than its column when the neighboring bars have none. */
  axisLabel?: string;
  /** The bar's text equivalent, with its exact value. */
  accessibilityLabel: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  plotHeight: number;
  onBarPress(key: string): void;
}

export function BarChart({ bars, plotHeight, onBarPress }: BarChartProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_TO_COLUMN_RATIO;
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const pressedStyle = { backgroundColor: toTint(colors.textSecondary) };

  return (
    <Columns onLayout={onLayout}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={plotHeight}>
          {bars.map((bar, index) => (
            <GrowingBar
              key={bar.key}
              x={index * columnWidth + (columnWidth - barWidth) / 2}
              width={barWidth}
              height={EMPTY_BAR_HEIGHT + (bar.value / maxValue) * (plotHeight - EMPTY_BAR_HEIGHT)}
              baselineY={plotHeight}
              fill={bar.isHighlighted ? colors.accent : colors.accentMuted}
            />
          ))}
        </Svg>
      </View>
      {bars.map(bar => (
        <Pressable
          key={bar.key}
          role="button"
          aria-label={bar.accessibilityLabel}
          style={({ pressed }) => [styles.column, pressed && pressedStyle]}
          onPress={() => onBarPress(bar.key)}
        >
          {bar.axisLabel !== undefined && (
            <AxisLabel $plotHeight={plotHeight}>
              <Text
                size="micro"
                weight={bar.isHighlighted ? 'bold' : 'regular'}
                color={bar.isHighlighted ? 'text' : 'textSecondary'}
                align="center"
              >
                {bar.axisLabel}
              </Text>
            </AxisLabel>
          )}
        </Pressable>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', borderRadius: radius.small },
});

const Columns = styled.View`
  flex-direction: row;
`;

const AxisLabel = styled.View<{ $plotHeight: number }>`
  width: ${AXIS_LABEL_WIDTH}px;
  margin-top: ${({ $plotHeight }) => $plotHeight + spacing.xs}px;
  pointer-events: none;
`;
