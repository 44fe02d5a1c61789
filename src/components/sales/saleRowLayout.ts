import clamp from 'lodash/clamp';
import type { ScaledSize } from 'react-native';
import { textSizes } from '../../theme/typography';

/** A character is about 6.5 points wide, and "3 × 2.50 €" may take 40% of the window's width. */
const WINDOW_WIDTH_PER_CHARACTER = 16;
/** The text is this many times wider without the decorative initial. */
const WIDTH_RATIO_WITHOUT_INITIAL = 1.2;

/**
 * A row never wraps or ellipsizes an amount. With large system text or a long `priceText`, it first
 * drops the initial, then limits the font scale.
 */
export function getSaleRowLayout(
  priceText: string,
  { width, fontScale }: Pick<ScaledSize, 'width' | 'fontScale'>,
) {
  const fittingScale = width / (priceText.length * WINDOW_WIDTH_PER_CHARACTER);
  return {
    hasInitial:
      fontScale <= WIDTH_RATIO_WITHOUT_INITIAL &&
      fontScale * WIDTH_RATIO_WITHOUT_INITIAL <= fittingScale,
    maxFontScale: clamp(fittingScale, 1, textSizes.caption.maxScale),
  };
}
