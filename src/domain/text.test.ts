import { normalizeMultilineText, normalizeName, toNameKey, toSearchKey } from './text';

test.each([
  ['  Flat   white ', 'Flat white'],
  ['Flat\u00a0white', 'Flat white'],
  ['Flat\twhite\n', 'Flat white'],
  ['\ufeffTe\u200ba\u0000', 'Tea'],
  ['E\u0301clair', 'Éclair'],
  ['👩‍🍳 Special', '👩‍🍳 Special'],
])('normalizes the name %p to %p', (text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test('keeps the line breaks of multi-line text', () => {
  expect(normalizeMultilineText(' First\r\nSecond ')).toBe('First\nSecond');
});

test('folds the case of accented letters in a name key', () => {
  expect(toNameKey('ÉCLAIR')).toBe('éclair');
});

test.each([
  ['Thé glacé', 'the glace'],
  ['Œuf', 'oeuf'],
  ['Soufﬂé', 'souffle'],
  ['Jus d’orange', "jus d'orange"],
  ['抹茶', '抹茶'],
])('gives %p the search key %p', (text, expectedKey) => {
  expect(toSearchKey(text)).toBe(expectedKey);
});
