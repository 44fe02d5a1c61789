import { getDatePart } from './localDate';
import type { Product } from './product';
import { MAX_QUANTITY, type SaleDraft } from './sale';

export const TILE_COUNT = 6;
/** Only days that have sales count, so that a break in trading does not empty the tiles. */
export const RANKING_DAY_COUNT = 30;

/** The product at each tile's index, or `null` for a free tile. */
export type Tiles = readonly (Product | null)[];

/** Gives each free tile the best-ranked product that has none. No product moves. */
export function fillFreeTiles(tiles: Tiles, rankedProducts: readonly Product[]): Tiles {
  const candidates = rankedProducts.filter(product => !hasTile(tiles, product));
  return tiles.map(product => product ?? candidates.shift() ?? null);
}

export function hasTile(tiles: Tiles, { productKey }: Product): boolean {
  return tiles.some(product => product?.productKey === productKey);
}

/** Returns `openSale` with one more unit when `tappedSale` repeats it, otherwise `tappedSale`. */
export function mergeRepeatedSale(openSale: SaleDraft | null, tappedSale: SaleDraft): SaleDraft {
  const isRepeat =
    openSale !== null &&
    openSale.productName === tappedSale.productName &&
    openSale.unitAmountMinor === tappedSale.unitAmountMinor &&
    openSale.paymentMethod === tappedSale.paymentMethod &&
    getDatePart(openSale.soldAt) === getDatePart(tappedSale.soldAt) &&
    openSale.quantity < MAX_QUANTITY;
  return isRepeat ? { ...openSale, quantity: openSale.quantity + 1 } : tappedSale;
}
