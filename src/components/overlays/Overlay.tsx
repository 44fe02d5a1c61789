import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { selectColor } from '../../theme/themes';

interface OverlayProps {
  placement: 'flex-end' | 'center';
  entranceProgress: SharedValue<number>;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  onScrimPress?(): void;
}

/**
 * The scrim and keyboard handling of sheets and dialogs. An overlay is open while it is mounted.
 * iOS presents one modal per parent, so a second overlay must be a child of the first, and an
 * overlay must stay mounted while a share sheet that opened above it is visible.
 */
export function Overlay({
  placement,
  entranceProgress,
  onRequestClose,
  onScrimPress,
  children,
}: PropsWithChildren<OverlayProps>) {
  const insets = useSafeAreaInsets();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: entranceProgress.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onRequestClose()}
    >
      <Scrim style={[StyleSheet.absoluteFill, scrimStyle]} />
      <KeyboardArea
        behavior="padding"
        $placement={placement}
        $topInset={insets.top}
        accessibilityViewIsModal
        onAccessibilityEscape={() => onRequestClose()}
      >
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={() => onScrimPress?.()} />
        {children}
      </KeyboardArea>
    </Modal>
  );
}

const Scrim = styled(Animated.View)`
  background-color: ${selectColor('scrim')};
`;

const KeyboardArea = styled.KeyboardAvoidingView<{ $placement: string; $topInset: number }>`
  flex: 1;
  align-items: center;
  justify-content: ${({ $placement }) => $placement};
  padding-top: ${({ $topInset }) => $topInset}px;
`;
