import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastPosition } from 'react-native-toast-message';
import { createId } from '../../domain/createId';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const TOAST_TYPE = 'themed';
export const UNDO_TIMEOUT_MS = 5_000;
const SUCCESS_TIMEOUT_MS = 2_500;
const ERROR_TIMEOUT_MS = 5_000;

/** A toast is "closed" when it times out, is swiped away or is replaced by another toast. */
export type UndoOutcome = 'undone' | 'closed';

export interface ToastContent {
  id: string;
  message: string;
  icon: IconName;
  iconColor: ColorName;
  onUndo?(): void;
}

interface ToastOptions extends Omit<ToastContent, 'id'> {
  position: ToastPosition;
  timeoutMs: number;
  onClose?(): void;
}

type ToastAppearance = Pick<ToastOptions, 'icon' | 'iconColor' | 'position'>;

export const SUCCESS_APPEARANCE: ToastAppearance = {
  icon: 'checkmark-circle',
  iconColor: 'inverseAccent',
  position: 'top',
};

export const ERROR_APPEARANCE: ToastAppearance = {
  icon: 'alert-circle',
  iconColor: 'inverseDanger',
  position: 'top',
};

// The library omits a toast's `onHide` when it is replaced, or hidden before its first render.
let onVisibleToastClose: (() => void) | undefined;

function notifyToastClosed(): void {
  onVisibleToastClose?.();
}

function showToast({ position, timeoutMs, onClose, ...content }: ToastOptions): void {
  notifyToastClosed();
  onVisibleToastClose = onClose;
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: TOAST_TYPE,
    position,
    visibilityTime: timeoutMs,
    onHide: notifyToastClosed,
    props: { id: createId(), ...content } satisfies ToastContent,
  });
}

export function showSuccessToast(message: string): void {
  showToast({ ...SUCCESS_APPEARANCE, message, timeoutMs: SUCCESS_TIMEOUT_MS });
}

export function showErrorToast(message: string, position = ERROR_APPEARANCE.position): void {
  showToast({ ...ERROR_APPEARANCE, message, position, timeoutMs: ERROR_TIMEOUT_MS });
}

/** Resolves when the toast leaves the screen. */
export function showUndoToast(
  options: ToastAppearance & { message: string },
): Promise<UndoOutcome> {
  return new Promise(resolve => {
    showToast({
      ...options,
      timeoutMs: UNDO_TIMEOUT_MS,
      onClose: () => resolve('closed'),
      onUndo: () => {
        resolve('undone');
        hideToast();
      },
    });
  });
}

export function hideToast(): void {
  Toast.hide();
}
