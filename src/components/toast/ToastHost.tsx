import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { durationsMs, sizes, spacing } from '../../theme/metrics';
import { TOAST_TYPE, type ToastContent } from './showToast';
import { ToastCard } from './ToastCard';

// The library keeps a hidden toast mounted, where a screen reader could still reach its Undo.
const toastConfig = {
  [TOAST_TYPE]: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={toastConfig}
      type={TOAST_TYPE}
      topOffset={Math.max(insets.top, spacing.sm)}
      bottomOffset={insets.bottom + sizes.tabBar + sizes.totalFooter + spacing.md}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.fast }}
    />
  );
}
