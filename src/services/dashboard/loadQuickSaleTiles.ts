import type { LocalDate } from '../../domain/localDate';
import type { Product } from '../../domain/product';
import { fillFreeTiles, TILE_COUNT, type Tiles } from '../../domain/quickSale';
import type { Database } from '../database/database';
import {
  listFrequentProducts,
  listTileProducts,
  replaceTiles,
} from '../database/productRepository';
import { logError } from '../logError';

/**
 * Ranks the products at the day's first call and stores their positions, so that nothing the owner
 * enters, edits or deletes during that day moves a tile.
 */
export async function loadQuickSaleTiles(database: Database, today: LocalDate): Promise<Tiles> {
  const tileProducts = await listTileProducts(database, today);
  const storedTiles = Array.from(
    { length: TILE_COUNT },
    (_, index): Product | null => tileProducts.find(({ tileIndex }) => tileIndex === index) ?? null,
  );
  if (!storedTiles.includes(null)) {
    return storedTiles;
  }

  const tiles = fillFreeTiles(storedTiles, await listFrequentProducts(database, TILE_COUNT));
  const hasNewTile = tiles.some((product, index) => product !== storedTiles[index]);
  if (hasNewTile) {
    // A failed write, on a full disk for example, must not prevent reading the Dashboard.
    await replaceTiles(database, today, tiles).catch(logError);
  }
  return tiles;
}
