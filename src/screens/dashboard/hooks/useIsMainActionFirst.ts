import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FULL_LAYOUT_HEIGHT } from '../dashboardLayout';

/** True where the tiles or the first-use button would need scrolling: short phone, large text. */
export function useIsMainActionFirst(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < FULL_LAYOUT_HEIGHT * Math.max(fontScale, 1);
}
