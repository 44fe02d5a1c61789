import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { ScreenColumn } from './Screen';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useRevealFocusedInput } from './useRevealFocusedInput';

interface StackScreenProps {
  header: ReactNode;
  /** Pinned above the keyboard or the home indicator. */
  footer?: ReactNode;
  /** A form's number of submissions. Each one scrolls the focused input into view. */
  submitCount?: number;
}

/** A screen above the tabs: a fixed header, scrolling content and a pinned footer. */
export function StackScreen({
  header,
  footer,
  submitCount,
  children,
}: PropsWithChildren<StackScreenProps>) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { scrollViewRef, contentRef, onScrollViewLayout } = useRevealFocusedInput(submitCount);
  const bottomPadding = isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.lg);

  // Android needs `behavior` too: an edge-to-edge window does not resize for the keyboard.
  return (
    <KeyboardArea behavior="padding">
      {header}
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        onLayout={onScrollViewLayout}
      >
        <Content ref={contentRef} $bottomPadding={footer ? spacing.sm : bottomPadding}>
          {children}
        </Content>
      </ScrollView>
      {footer && <Footer $bottomPadding={bottomPadding}>{footer}</Footer>}
    </KeyboardArea>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${selectColor('background')};
`;

const Content = styled(ScreenColumn)<{ $bottomPadding: number }>`
  flex-grow: 1;
  padding-top: ${spacing.lg}px;
  padding-bottom: ${({ $bottomPadding }) => $bottomPadding}px;
`;

const Footer = styled(ScreenColumn)<{ $bottomPadding: number }>`
  padding-top: ${spacing.sm}px;
  padding-bottom: ${({ $bottomPadding }) => $bottomPadding}px;
`;
