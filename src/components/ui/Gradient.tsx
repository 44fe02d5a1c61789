import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';

interface GradientProps {
  from?: ColorName;
  to?: ColorName;
}

/** Fills its parent with a diagonal gradient. A rounded parent needs `overflow: hidden`. */
export const Gradient = memo(({ from = 'gradientStart', to = 'gradientEnd' }: GradientProps) => {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[from]} />
            <Stop offset="1" stopColor={colors[to]} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
