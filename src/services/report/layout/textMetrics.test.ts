import { estimateLineCount, estimateTextWidth } from './textMetrics';

test.each([
  ['a short name', 'Espresso', 1],
  ['a word that fills the line', 'W'.repeat(10), 1],
  ['a word one letter too long', 'W'.repeat(11), 2],
  ['words that each need a line', 'WWWWWW WWWWWW WWWWWW', 3],
  ['hyphenated parts that each need a line', 'WWWWW-WWWWW-WWWWW', 3],
  ['a split word after a short one', `A ${'W'.repeat(11)}`, 3],
  ['Japanese without spaces', '抹茶'.repeat(30), 8],
  ['emoji', '🍰'.repeat(7), 2],
])('counts the lines of %s in 130 px', (_description, text, expectedLineCount) => {
  expect(estimateLineCount(text, 'body', 130)).toBe(expectedLineCount);
});

test.each([
  ['Eclair', 'body', 42],
  ['Éclair', 'body', 42],
  ['Eclair', 'strong', 47],
])('measures %s in the %s style as %i px', (text, styleName, expectedWidth) => {
  expect(estimateTextWidth(text, styleName)).toBe(expectedWidth);
});
