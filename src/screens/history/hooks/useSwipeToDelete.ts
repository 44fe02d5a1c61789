import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs, sizes } from '../../../theme/metrics';

/** Releasing the row deletes it once it has moved this far to the left. */
export const DELETE_DISTANCE = 88;
/** A drag becomes a swipe or a scroll, whichever direction first covers this distance. */
const ACTIVATION_DISTANCE = 12;
const SLIDE_TIMING = { duration: durationsMs.normal };

/**
 * One gesture and one animated style for each row, where the library's Swipeable mounts two and
 * three. The row slides back when `onDelete` resolves with `false`.
 */
export function useSwipeToDelete(gestureTestId: string, onDelete: () => Promise<boolean>) {
  const [isSwiping, setIsSwiping] = useState(false);
  const translateX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  function slideBack() {
    'worklet';
    translateX.set(
      withTiming(0, SLIDE_TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsSwiping, false);
        }
      }),
    );
  }

  async function deleteRow() {
    if (!(await onDelete())) {
      slideBack();
    }
  }

  const panGesture = usePanGesture({
    testID: gestureTestId,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => scheduleOnRN(setIsSwiping, true),
    onUpdate: ({ translationX }) => translateX.set(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || translationX > -DELETE_DISTANCE) {
        slideBack();
        return;
      }
      translateX.set(withTiming(-sizes.maxContentWidth, SLIDE_TIMING));
      scheduleOnRN(deleteRow);
    },
  });

  return { panGesture, slideStyle, isSwiping };
}
