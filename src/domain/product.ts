import type { CategoryLabel } from './category';

/** There is no catalogue: a product is the name, price and category of its most recent sale. */
export interface Product extends CategoryLabel {
  productKey: string;
  productName: string;
  unitAmountMinor: number;
}
