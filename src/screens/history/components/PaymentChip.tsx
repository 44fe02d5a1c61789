import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { PAYMENT_METHOD_ICONS } from '../../../components/sales/paymentMethodIcons';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import type { PaymentMethod } from '../../../domain/paymentMethod';
import { useFormatter } from '../../../state/contexts';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';

interface PaymentChipProps {
  paymentMethod: PaymentMethod | null;
  revenueMinor: number;
  isSelected: boolean;
  onPress(): void;
}

export function PaymentChip({
  paymentMethod,
  revenueMinor,
  isSelected,
  onPress,
}: PaymentChipProps) {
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

const ChipSurface = styled(ScalePressable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-height: ${sizes.input}px;
  justify-content: center;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'surface']};
`;

export const PaymentChipPlaceholder = styled.View`
  height: ${sizes.input}px;
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surface')};
`;
