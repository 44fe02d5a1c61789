import { pickColorIndex } from './category';

test.each([
  [[], 0],
  [[0, 2], 1],
  [[0, 1, 2, 3, 4, 5, 6, 7, 0], 1],
])('with the colors %j in use, picks color %p', (colorIndexes, expectedIndex) => {
  expect(pickColorIndex(colorIndexes.map(colorIndex => ({ colorIndex })))).toBe(expectedIndex);
});
