import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FULL_LAYOUT_HEIGHT } from '../dashboardLayout';

/** True where tiles below the figures would need scrolling: on a short phone, or with large text. */
export function useIsQuickSaleFirst(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < FULL_LAYOUT_HEIGHT * Math.max(fontScale, 1);
}
