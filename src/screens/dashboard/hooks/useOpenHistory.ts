import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../../../domain/localDate';
import type { HistoryPeriodUnit } from '../../../domain/period';
import { useToday } from '../../../state/contexts';

/** Returns a function that opens History on a period, by default the current one. */
export function useOpenHistory() {
  const navigation = useNavigation();
  const today = useToday();

  return (unit: HistoryPeriodUnit, anchorDate: LocalDate = today) =>
    navigation.navigate('Tabs', { screen: 'History', params: { period: { unit, anchorDate } } });
}
