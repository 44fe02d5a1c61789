export const PAYMENT_METHODS = ['cash', 'card', 'other'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
