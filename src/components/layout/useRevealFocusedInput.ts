import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, TextInput, type View } from 'react-native';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Room for what a field shows below itself: an error or suggestions. */
const SPACE_BELOW_INPUT = 56;

/**
 * Scrolls the focused input into view after the keyboard has shrunk the scroll view, and after a
 * change of `submitCount`, because a rejected submission focuses the first invalid input.
 */
export function useRevealFocusedInput(submitCount?: number) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + SPACE_BELOW_INPUT - viewportHeight);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }, [isKeyboardVisible, viewportHeight, submitCount]);

  function onScrollViewLayout({ nativeEvent }: LayoutChangeEvent) {
    setViewportHeight(nativeEvent.layout.height);
  }

  return { scrollViewRef, contentRef, onScrollViewLayout };
}
