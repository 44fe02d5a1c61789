import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../../../domain/localDate';
import type { HistoryPeriodUnit } from '../../../domain/period';
import { useToday } from '../../../state/contexts';
import type { TabRouteProps } from '../../../types/navigation';

/** Returns a function that opens History on a period, by default the current one. */
export function useOpenHistory() {
  // Navigating through the stack's Tabs route would leave the hidden Dashboard's query subscribed.
  const navigation = useNavigation<TabRouteProps<'Dashboard'>['navigation']>();
  const today = useToday();

  return (unit: HistoryPeriodUnit, anchorDate: LocalDate = today) =>
    navigation.navigate('History', { period: { unit, anchorDate } });
}
