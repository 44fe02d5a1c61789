import type { PaymentMethod } from '../../domain/paymentMethod';
import type { IconName } from '../ui/Icon';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  other: 'swap-horizontal-outline',
};
