import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill } from '../../../components/layout/Flex';
import { ScreenColumn } from '../../../components/layout/Screen';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { Divider } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { HistoryPeriodUnit } from '../../../domain/period';
import type { SaleFilter } from '../../../domain/sale';
import { type PaymentTotals, sumPaymentTotals } from '../../../domain/totals';
import { useFormatter } from '../../../state/contexts';
import { sizes, spacing } from '../../../theme/metrics';
import { textSizes } from '../../../theme/typography';

/** Both lines must fit the footer's fixed height. */
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: textSizes.title.maxScale };

interface TotalFooterProps {
  periodUnit: HistoryPeriodUnit;
  paymentMethod: SaleFilter['paymentMethod'];
  /** `undefined` while they load. */
  paymentTotals: readonly PaymentTotals[] | undefined;
}

export function TotalFooter({ periodUnit, paymentMethod, paymentTotals }: TotalFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const totals = paymentTotals && sumPaymentTotals(paymentTotals, paymentMethod);
  const title =
    paymentMethod === undefined
      ? t(`history.periodTotal.${periodUnit}`)
      : t('history.paymentTotal', {
          paymentMethod: t(`common.paymentMethods.${paymentMethod ?? 'unspecified'}`),
        });
  const countText = totals
    ? t('common.saleCount', { count: totals.saleCount })
    : t('common.loading');
  const amountText = totals && formatMoney(totals.revenueMinor);

  return (
    <>
      <Divider />
      <Content accessible aria-label={[title, countText, amountText].filter(Boolean).join(', ')}>
        <Fill>
          <Text size="label" weight="medium" {...LINE_PROPS}>
            {title}
          </Text>
          <Text size="caption" color="textSecondary" {...LINE_PROPS}>
            {countText}
          </Text>
        </Fill>
        <AmountColumn>
          {totals && (
            <AmountFigure
              amountMinor={totals.revenueMinor}
              size="heading"
              color="accent"
              align="right"
            />
          )}
        </AmountColumn>
      </Content>
    </>
  );
}

const Content = styled(ScreenColumn)`
  height: ${sizes.totalFooter}px;
  flex-direction: row;
  align-items: center;
  gap: 0;
`;

// Starts to the right of the "Add sale" button, which rises into the footer's middle.
const AmountColumn = styled.View`
  width: 50%;
  padding-left: ${spacing.xxxl}px;
`;
