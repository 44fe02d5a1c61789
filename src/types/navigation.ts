import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StagedRestore } from '../domain/backup';
import type { HistoryPeriodUnit, Period } from '../domain/period';
import type { Product } from '../domain/product';
import type { CategorizedSale } from '../domain/sale';

export type TabRoutes = {
  Dashboard: undefined;
  History: { period: Period<HistoryPeriodUnit> } | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: undefined;
  /** With `sale` the form edits it; without, it adds one, filled in from `product`. */
  SaleForm: { sale?: CategorizedSale; product?: Product } | undefined;
  Profile: undefined;
  Categories: undefined;
  Backup: undefined;
  Restore: StagedRestore;
};

export type TabRouteProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
