import type { LocalDateTime } from '../../domain/localDate';
import type { PaymentMethod } from '../../domain/paymentMethod';
import type { Product } from '../../domain/product';
import type { CategorizedSale } from '../../domain/sale';

/** What the form starts with. "Save and add another" replaces it without closing the screen. */
export interface SaleEntry {
  /** Fixed for the whole entry, so that a repeated tap or a retry stores one sale. */
  saleId: string;
  paymentMethod: PaymentMethod | null;
  /** `null` means the moment of saving. */
  soldAt: LocalDateTime | null;
  editedSale?: CategorizedSale;
  product?: Product;
  followsSavedSale?: boolean;
}
