import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/metrics';
import type { TabRoutes } from '../../types/navigation';
import { ADD_BUTTON_SIZE, AddSaleButton } from './AddSaleButton';
import { NotchedBackground } from './NotchedBackground';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function selectTab(route: (typeof state.routes)[number]) {
    // Screens listen to this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={styles.container}>
      <Bar role="tablist" $bottomInset={insets.bottom}>
        <NotchedBackground height={sizes.tabBar + insets.bottom} />
        {state.routes.map((route, index) => (
          <Fragment key={route.key}>
            {index === state.routes.length / 2 && <NotchSpace />}
            <TabButton
              tabName={route.name as keyof TabRoutes}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          </Fragment>
        ))}
      </Bar>
      <AddSaleButton onPress={() => navigation.navigate('SaleForm')} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The container overlaps the screen, so that the whole raised button lies inside its parent.
  container: {
    marginTop: -sizes.addButtonOverhang,
    paddingTop: sizes.addButtonOverhang,
    pointerEvents: 'box-none',
  },
});

const Bar = styled.View<{ $bottomInset: number }>`
  height: ${({ $bottomInset }) => sizes.tabBar + $bottomInset}px;
  flex-direction: row;
  padding: 0 ${spacing.xs}px ${({ $bottomInset }) => $bottomInset}px;
`;

const NotchSpace = styled.View`
  width: 18%;
  min-width: ${ADD_BUTTON_SIZE}px;
`;
