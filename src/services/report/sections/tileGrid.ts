import chunk from 'lodash/chunk';
import { type Box, createRow, createSpacer, createStack, createText } from '../layout/boxes';
import { CONTENT_WIDTH, type TextStyleName, TILE_PADDING } from '../layout/styles';
import { estimateMaxTextWidth } from '../layout/textMetrics';

const TILE_GAP = 8;
/** Largest first. */
const VALUE_STYLES = ['figure', 'heading', 'strong'] as const;

interface Tile {
  label: string;
  value: string;
  /** A name may wrap; a number never does. */
  isName?: boolean;
}

function getTextWidth(columnCount: number): number {
  return (
    Math.floor((CONTENT_WIDTH - TILE_GAP * (columnCount - 1)) / columnCount) - 2 * TILE_PADDING
  );
}

function findFittingStyle(values: readonly string[], width: number): TextStyleName | undefined {
  return VALUE_STYLES.find(styleName => estimateMaxTextWidth(values, styleName) <= width);
}

/** One row of tiles whose numbers share a size, or two columns when a number is too wide. */
export function createTileGrid(tiles: readonly Tile[]): Box {
  const numbers = tiles.filter(tile => !tile.isName).map(tile => tile.value);
  const columnCount = findFittingStyle(numbers, getTextWidth(tiles.length)) ? tiles.length : 2;
  const width = getTextWidth(columnCount);

  const tileBoxes = tiles.map(({ label, value }) =>
    createStack('tile', [
      createText(label, 'caption', width),
      createText(value, findFittingStyle([...numbers, value], width) ?? 'strong', width),
    ]),
  );
  const rows = chunk(tileBoxes, columnCount).map(rowTiles => createRow('plain', rowTiles));
  return createStack('plain', rows.flatMap(row => [createSpacer(TILE_GAP), row]).slice(1));
}
