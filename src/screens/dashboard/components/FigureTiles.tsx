import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { calculateAverageSale } from '../../../domain/money';
import type { Dashboard } from '../../../services/dashboard/loadDashboard';
import { useFormatter, useSettings } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';
import { useOpenHistory } from '../hooks/useOpenHistory';
import { FigureTile } from './FigureTile';

const NO_FIGURE = { text: '—' };

export function FigureTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  const { decimals } = useSettings();
  const openHistory = useOpenHistory();
  const { todayTotals, monthTotals, bestSeller } = dashboard;
  const averageSaleMinor = calculateAverageSale(monthTotals, decimals);

  return (
    <>
      <TileRow>
        <FigureTile
          icon="wallet"
          color="green"
          label={t('dashboard.todayRevenue')}
          figure={{ amountMinor: todayTotals.revenueMinor }}
          onPress={() => openHistory('day')}
        />
        <FigureTile
          icon="receipt"
          color="blue"
          label={t('dashboard.todaySales')}
          figure={{ text: formatInteger(todayTotals.saleCount) }}
          onPress={() => openHistory('day')}
        />
      </TileRow>
      <TileRow>
        <FigureTile
          icon="trophy"
          color="amber"
          label={t('dashboard.bestSeller')}
          figure={bestSeller ? { text: bestSeller.productName } : NO_FIGURE}
          onPress={() => openHistory('month')}
        />
        <FigureTile
          icon="pricetag"
          color="violet"
          label={t('dashboard.averageSale')}
          figure={averageSaleMinor === null ? NO_FIGURE : { amountMinor: averageSaleMinor }}
          onPress={() => openHistory('month')}
        />
      </TileRow>
    </>
  );
}

const TileRow = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
`;
