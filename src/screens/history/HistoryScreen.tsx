import styled from 'styled-components/native';
import { TabScreen } from '../../components/layout/TabScreen';
import type { TabRouteProps } from '../../types/navigation';
import { HistoryHeader } from './components/HistoryHeader';
import { HistoryResults } from './components/HistoryResults';
import { useHistoryFilter } from './hooks/useHistoryFilter';

export function HistoryScreen({ route }: TabRouteProps<'History'>) {
  const { filter, period, searchText, setPeriod, setSearchText, setPaymentMethod } =
    useHistoryFilter(route.params?.period);

  return (
    <TabScreen>
      <KeyboardArea behavior="padding">
        <HistoryHeader
          period={period}
          searchText={searchText}
          onPeriodChange={setPeriod}
          onSearchTextChange={setSearchText}
        />
        <HistoryResults
          filter={filter}
          periodUnit={period.unit}
          onSearchTextChange={setSearchText}
          onPaymentMethodChange={setPaymentMethod}
        />
      </KeyboardArea>
    </TabScreen>
  );
}

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
`;
