import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { SpreadRow } from './Flex';
import { Screen, ScreenColumn } from './Screen';

/** The root of a tab, clear of the status bar. */
export function TabScreen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return <Screen style={{ paddingTop: Math.max(insets.top, spacing.sm) }}>{children}</Screen>;
}

/** A tab whose whole content scrolls, and ends clear of the "Add sale" button. */
export function ScrollingTabScreen({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <TabScreen>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.scrollContent}
        // Otherwise it captures the first tap in a child sheet or dialog to close the keyboard.
        keyboardShouldPersistTaps="handled"
      >
        <Content>{children}</Content>
      </ScrollView>
    </TabScreen>
  );
}

/** Its children are actions, at the end of the row. */
export function TabTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <TitleRow>
      <Text role="heading" size="title" weight="bold" numberOfLines={1}>
        {title}
      </Text>
      {children}
    </TitleRow>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });

const Content = styled(ScreenColumn)`
  flex-grow: 1;
  padding-bottom: ${sizes.addButtonOverhang + spacing.md}px;
`;

const TitleRow = styled(SpreadRow)`
  min-height: ${sizes.touchTarget}px;
  margin-bottom: -${spacing.xs}px;
`;
