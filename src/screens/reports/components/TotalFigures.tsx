import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SpreadRow } from '../../../components/layout/Flex';
import { PaymentSplit } from '../../../components/sales/PaymentSplit';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { Divider } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { ReportSummary } from '../../../domain/reportSummary';
import { hasPaymentSplit } from '../../../domain/totals';
import { useFormatter } from '../../../state/contexts';

export const TotalFigures = memo(({ summary }: { summary: ReportSummary }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { totals, paymentTotals } = summary;
  const saleCountText = t('common.saleCount', { count: totals.saleCount });

  return (
    <>
      <Column
        accessible
        aria-label={`${t('reports.total')}, ${formatMoney(totals.revenueMinor)}, ${saleCountText}`}
      >
        <SpreadRow>
          <Text size="label" weight="medium" color="textSecondary">
            {t('reports.total')}
          </Text>
          <Text size="label" color="textSecondary">
            {saleCountText}
          </Text>
        </SpreadRow>
        <AmountFigure amountMinor={totals.revenueMinor} size="display" />
      </Column>
      {hasPaymentSplit(paymentTotals) && (
        <>
          <Divider />
          <PaymentSplit paymentTotals={paymentTotals} />
        </>
      )}
    </>
  );
});
