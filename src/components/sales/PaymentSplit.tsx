import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PaymentTotals } from '../../domain/totals';
import { useFormatter } from '../../state/contexts';
import { spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

/** The revenue of each payment method, in two or three columns. Long amounts wrap to further lines. */
export function PaymentSplit({ paymentTotals }: { paymentTotals: readonly PaymentTotals[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  return (
    <Parts>
      {paymentTotals.map(({ paymentMethod, revenueMinor }) => {
        const label = t(`common.paymentMethods.${paymentMethod ?? 'unspecified'}`);
        return (
          <Part
            key={label}
            $isHalfWidth={paymentTotals.length % 2 === 0}
            accessible
            aria-label={`${label}, ${formatMoney(revenueMinor)}`}
          >
            <Text size="caption" color="textSecondary">
              {label}
            </Text>
            <Text weight="medium">{formatMoney(revenueMinor)}</Text>
          </Part>
        );
      })}
    </Parts>
  );
}

const Parts = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.md}px;
`;

const Part = styled.View<{ $isHalfWidth: boolean }>`
  flex-grow: 1;
  min-width: ${({ $isHalfWidth }) => ($isHalfWidth ? 45 : 28)}%;
`;
