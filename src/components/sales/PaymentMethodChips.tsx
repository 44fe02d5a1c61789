import { useTranslation } from 'react-i18next';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/paymentMethod';
import { Chip, ChipGroup } from '../ui/Chip';
import { PAYMENT_METHOD_ICONS } from './paymentMethodIcons';

interface PaymentMethodChipsProps {
  value: PaymentMethod | null;
  /** Receives `null` when the selected chip is pressed again. */
  onChange(value: PaymentMethod | null): void;
  isCompact?: boolean;
}

export function PaymentMethodChips({ value, onChange, isCompact }: PaymentMethodChipsProps) {
  const { t } = useTranslation();

  return (
    <ChipGroup role="group" aria-label={t('saleForm.paymentMethod')}>
      {PAYMENT_METHODS.map(method => (
        <Chip
          key={method}
          label={t(`common.paymentMethods.${method}`)}
          icon={isCompact ? undefined : PAYMENT_METHOD_ICONS[method]}
          isCompact={isCompact}
          isSelected={method === value}
          onPress={() => onChange(method === value ? null : method)}
        />
      ))}
    </ChipGroup>
  );
}
