import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTheme } from 'styled-components/native';
import { BackupScreen } from '../../screens/backup/BackupScreen';
import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { DashboardScreen } from '../../screens/dashboard/DashboardScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { SaleFormScreen } from '../../screens/saleForm/SaleFormScreen';
import { CategoriesScreen } from '../../screens/settings/categories/CategoriesScreen';
import { ProfileScreen } from '../../screens/settings/profile/ProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { durationsMs } from '../../theme/metrics';
import type { StackRoutes, TabRoutes } from '../../types/navigation';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

// A pushed screen that slides up: iOS would draw a presented one above the toasts.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durationsMs.normal,
  gestureEnabled: false,
};

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabsScreen() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  const theme = useTheme();
  const baseTheme = theme.name === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background: theme.colors.background };

  return (
    <NavigationContainer theme={{ ...baseTheme, colors }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="SaleForm" component={SaleFormScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        {/* A running restore can block the back button, but not the iOS back swipe. */}
        <Stack.Screen
          name="Restore"
          component={RestoreScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
