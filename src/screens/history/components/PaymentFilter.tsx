import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { PAYMENT_METHOD_ICONS } from '../../../components/sales/paymentMethodIcons';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../domain/paymentMethod';
import type { SaleFilter } from '../../../domain/sale';
import { hasPaymentSplit, type PaymentTotals, sumPaymentTotals } from '../../../domain/totals';
import { useFormatter } from '../../../state/contexts';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';

interface PaymentFilterProps {
  paymentTotals: readonly PaymentTotals[];
  value: SaleFilter['paymentMethod'];
  onChange(value: SaleFilter['paymentMethod']): void;
}

/** The period's payment split. Each part is also a toggle that filters the list. */
export function PaymentFilter({ paymentTotals, value, onChange }: PaymentFilterProps) {
  if (value === undefined && !hasPaymentSplit(paymentTotals)) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {[...PAYMENT_METHODS, null].map(paymentMethod => {
        const { revenueMinor, saleCount } = sumPaymentTotals(paymentTotals, paymentMethod);
        const isSelected = paymentMethod === value;
        return (
          (saleCount > 0 || isSelected) && (
            <PaymentChip
              key={paymentMethod}
              paymentMethod={paymentMethod}
              revenueMinor={revenueMinor}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? undefined : paymentMethod)}
            />
          )
        );
      })}
    </ScrollView>
  );
}

interface PaymentChipProps {
  paymentMethod: PaymentMethod | null;
  revenueMinor: number;
  isSelected: boolean;
  onPress(): void;
}

function PaymentChip({ paymentMethod, revenueMinor, isSelected, onPress }: PaymentChipProps) {
  const { t } = useTranslation();
  const label = t(`common.paymentMethods.${paymentMethod ?? 'unspecified'}`);
  const amountText = useFormatter().formatMoney(revenueMinor);
  const labelColor = isSelected ? 'onAccent' : 'textSecondary';
  const icon = isSelected ? 'checkmark' : paymentMethod && PAYMENT_METHOD_ICONS[paymentMethod];

  return (
    <ChipSurface
      role="checkbox"
      aria-label={`${label}, ${amountText}`}
      aria-checked={isSelected}
      $isSelected={isSelected}
      onPress={onPress}
    >
      <Row $gap="xs">
        {icon && <Icon name={icon} size={14} color={labelColor} />}
        <Text size="micro" weight="medium" color={labelColor}>
          {label}
        </Text>
      </Row>
      <Text size="label" weight="bold" color={isSelected ? 'onAccent' : 'text'}>
        {amountText}
      </Text>
    </ChipSurface>
  );
}

const styles = StyleSheet.create({
  // Extends under the list's side padding, so that a chip scrolls to the screen's edge.
  scrollView: { marginTop: spacing.sm, marginHorizontal: -spacing.lg },
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});

const ChipSurface = styled(ScalePressable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-height: ${sizes.input}px;
  justify-content: center;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'surface']};
`;

/** Holds the position of the chips while their amounts load. */
export const PaymentFilterPlaceholder = styled.View`
  height: ${sizes.input}px;
  margin-top: ${spacing.sm}px;
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surface')};
`;
