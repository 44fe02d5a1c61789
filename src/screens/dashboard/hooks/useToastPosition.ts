import { useRef } from 'react';
import type { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastPosition } from 'react-native-toast-message';

/** A toast of four lines: the longest product name on the narrowest phone. */
const MAX_TOAST_HEIGHT = 96;

/** A toast appears at the top, unless the view of `panelRef` has been scrolled there. */
export function useToastPosition() {
  const insets = useSafeAreaInsets();
  const panelRef = useRef<View>(null);
  const positionRef = useRef<ToastPosition>('top');

  function updateToastPosition() {
    panelRef.current?.measureInWindow((_left, top) => {
      positionRef.current = top < insets.top + MAX_TOAST_HEIGHT ? 'bottom' : 'top';
    });
  }

  return { panelRef, updateToastPosition, getToastPosition: () => positionRef.current };
}
