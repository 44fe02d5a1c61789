import styled from 'styled-components/native';
import { PAYMENT_METHODS } from '../../../domain/paymentMethod';
import type { Sale, SaleFilter } from '../../../domain/sale';
import { type PaymentTotals, sumPaymentTotals } from '../../../domain/totals';
import { spacing } from '../../../theme/metrics';
import { PaymentChip, PaymentChipPlaceholder } from './PaymentChip';

interface PaymentFilterProps {
  /** `undefined` while they load. */
  paymentTotals: readonly PaymentTotals[] | undefined;
  /** Until the totals load, each payment method among these sales has a placeholder. */
  loadedSales: readonly Sale[];
  value: SaleFilter['paymentMethod'];
  onChange(value: SaleFilter['paymentMethod']): void;
}

/** The period's payment split, wrapped so that every part shows. Each part toggles a filter. */
export function PaymentFilter({ paymentTotals, loadedSales, value, onChange }: PaymentFilterProps) {
  const usedMethods = new Set((paymentTotals ?? loadedSales).map(row => row.paymentMethod));
  const methods = [...PAYMENT_METHODS, null].filter(
    method => usedMethods.has(method) || method === value,
  );
  if (value === undefined && methods.every(method => method === null)) {
    return null;
  }

  return (
    <Grid>
      {methods.map(method => (
        <Cell key={method} $isHalfWidth={methods.length % 2 === 0}>
          {paymentTotals ? (
            <PaymentChip
              paymentMethod={method}
              revenueMinor={sumPaymentTotals(paymentTotals, method).revenueMinor}
              isSelected={method === value}
              onPress={() => onChange(method === value ? undefined : method)}
            />
          ) : (
            <PaymentChipPlaceholder />
          )}
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: ${spacing.xs}px -${spacing.xs}px -${spacing.xs}px;
`;

// Padding replaces a gap, so that two cells fill a row exactly and the columns align.
const Cell = styled.View<{ $isHalfWidth: boolean }>`
  flex-grow: 1;
  min-width: ${({ $isHalfWidth }) => ($isHalfWidth ? 50 : 25)}%;
  padding: ${spacing.xs}px;
`;
