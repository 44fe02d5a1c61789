import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `width` is 0 until the first layout, and keeps its value while the view is hidden. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return { width, onLayout };
}
