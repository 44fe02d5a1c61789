import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { radius, sizes } from '../../theme/metrics';
import { ADD_BUTTON_SIZE } from './AddSaleButton';

const NOTCH_RADIUS = ADD_BUTTON_SIZE / 2 + 6;
const NOTCH_CENTER_Y = ADD_BUTTON_SIZE / 2 - sizes.addButtonOverhang;
const SHOULDER_RADIUS = 10;

/** Two rounded corners, and a circular notch that joins the top edge through two tangent arcs. */
function buildTopEdgePath(width: number): string {
  const centerX = width / 2;
  const centerDistance = NOTCH_RADIUS + SHOULDER_RADIUS;
  const shoulderOffsetY = SHOULDER_RADIUS - NOTCH_CENTER_Y;
  const shoulderOffsetX = Math.sqrt(centerDistance ** 2 - shoulderOffsetY ** 2);
  const tangentOffsetX = (shoulderOffsetX * NOTCH_RADIUS) / centerDistance;
  const tangentY = NOTCH_CENTER_Y + (shoulderOffsetY * NOTCH_RADIUS) / centerDistance;

  const cornerArc = `A ${radius.bar} ${radius.bar} 0 0 1`;
  const shoulderArc = `A ${SHOULDER_RADIUS} ${SHOULDER_RADIUS} 0 0 1`;
  return [
    `M 0 ${radius.bar}`,
    `${cornerArc} ${radius.bar} 0`,
    `H ${centerX - shoulderOffsetX}`,
    `${shoulderArc} ${centerX - tangentOffsetX} ${tangentY}`,
    `A ${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${centerX + tangentOffsetX} ${tangentY}`,
    `${shoulderArc} ${centerX + shoulderOffsetX} 0`,
    `H ${width - radius.bar}`,
    `${cornerArc} ${width} ${radius.bar}`,
  ].join(' ');
}

export function NotchedBackground({ height }: { height: number }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const topEdgePath = buildTopEdgePath(width);

  // The stroke separates the bar from a card of the same color that scrolls up to it.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height} viewBox={`0 -0.5 ${width} ${height}`}>
        <Path d={`${topEdgePath} V ${height} H 0 Z`} fill={colors.surface} />
        <Path d={topEdgePath} fill="none" stroke={colors.divider} />
      </Svg>
    </View>
  );
}
