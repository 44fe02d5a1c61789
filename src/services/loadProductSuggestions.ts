import type { LocalDate } from '../domain/localDate';
import type { Product } from '../domain/product';
import { hasTile } from '../domain/quickSale';
import { toSearchKey } from '../domain/text';
import type { Database } from './database/database';
import {
  listFrequentProducts,
  listTileProducts,
  searchProducts,
} from './database/productRepository';

const MATCH_COUNT = 12;
const FREQUENT_PRODUCT_COUNT = 24;

export interface SuggestionRequest {
  searchText: string;
  today: LocalDate;
}

export interface ProductSuggestions {
  /** `tilesOnly` is a list of frequent products, maybe empty, that the Dashboard already offers. */
  kind: 'matches' | 'frequent' | 'tilesOnly';
  products: Product[];
}

/** Without `searchText`, suggests the frequent products, first those that have no tile. */
export async function loadProductSuggestions(
  database: Database,
  { searchText, today }: SuggestionRequest,
): Promise<ProductSuggestions> {
  if (toSearchKey(searchText) !== '') {
    return { kind: 'matches', products: await searchProducts(database, searchText, MATCH_COUNT) };
  }
  const [products, tiles] = await Promise.all([
    listFrequentProducts(database, FREQUENT_PRODUCT_COUNT),
    listTileProducts(database, today),
  ]);
  const withoutTile = products.filter(product => !hasTile(tiles, product));
  const withTile = products.filter(product => hasTile(tiles, product));
  return {
    kind: withoutTile.length > 0 ? 'frequent' : 'tilesOnly',
    products: [...withoutTile, ...withTile],
  };
}
