import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { TEXT_STYLES, type TextStyleName } from './styles';

/**
 * Advance widths in em; the first match applies. They cover DejaVu Sans, which is about 15% wider
 * than Roboto and Helvetica Neue, so an estimate errs toward unused space.
 */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ \u00a0.,:;'’·/IJijl]/, 0.34],
  [/[-!()frt]/, 0.42],
  [/[MWmw]/, 1],
  [/[a-z\d$£¥€–]/, 0.64],
  [/[A-Z&]/, 0.79],
  // Other Latin, Greek, Cyrillic, Hebrew, Arabic, Thai, Chinese, Japanese and Korean characters.
  [/[!-\u06ff\u0e00-\u0e7f\u1100-\u11ff\u3000-\u9fff]/, 1.1],
];
/** Emoji, and scripts with wide letters. */
const FALLBACK_CHARACTER_WIDTH = 1.5;
const BOLD_WIDTH_FACTOR = 1.12;

const getCharacterWidth = memoize((character: string): number => {
  const baseCharacter = character.normalize('NFD').charAt(0);
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(baseCharacter));
  return match?.[1] ?? FALLBACK_CHARACTER_WIDTH;
});

export function estimateTextWidth(text: string, styleName: TextStyleName): number {
  const { fontSize, fontWeight } = TEXT_STYLES[styleName];
  const weightFactor = fontWeight === 700 ? BOLD_WIDTH_FACTOR : 1;
  return Math.ceil(sumBy(Array.from(text), getCharacterWidth) * fontSize * weightFactor);
}

export function estimateMaxTextWidth(texts: readonly string[], styleName: TextStyleName): number {
  return texts.reduce((width, text) => Math.max(width, estimateTextWidth(text, styleName)), 0);
}

/** Follows `overflow-wrap: break-word`: breaks at spaces, and inside a word wider than a line. */
function countWrappedLines(text: string, styleName: TextStyleName, width: number): number {
  const spaceWidth = estimateTextWidth(' ', styleName);
  let lineCount = 0;
  let remainingWidth = 0;

  for (const word of text.split(' ')) {
    const isSplit = estimateTextWidth(word, styleName) > width;
    // A word starts on a new line before it is split.
    remainingWidth = isSplit ? 0 : remainingWidth - spaceWidth;
    for (const segment of isSplit ? Array.from(word) : [word]) {
      const segmentWidth = estimateTextWidth(segment, styleName);
      if (segmentWidth > remainingWidth) {
        lineCount += 1;
        remainingWidth = width;
      }
      remainingWidth -= segmentWidth;
    }
  }
  return lineCount;
}

export function estimateLineCount(text: string, styleName: TextStyleName, width: number): number {
  if (estimateTextWidth(text, styleName) <= width) {
    return 1;
  }
  // A web view may also break after punctuation, which can either save or add a line.
  return Math.max(
    countWrappedLines(text, styleName, width),
    countWrappedLines(text.replace(/[-–—/?](?=\S)/g, '$& '), styleName, width),
  );
}
