import { i18nInstances } from '../instances';
import { en } from './en';
import { fr } from './fr';

function listEntries(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

test.each([
  ['fr', 0, '0 vente'],
  ['fr', 1, '1 vente'],
  ['fr', 2, '2 ventes'],
  ['fr', 1_000_000, '1\u00a0000\u00a0000 ventes'],
  ['en', 0, '0 sales'],
  ['en', 1, '1 sale'],
  ['en', 1040, '1,040 sales'],
])('pluralizes in %s a count of %p', (language, count, expectedText) => {
  expect(i18nInstances[language].t('common.saleCount', { count })).toBe(expectedText);
});

test.each([
  ['a straight apostrophe', /'/],
  ['U+202F, which Roboto lacks', /\u202f/],
  ['high punctuation without a no-break space', /[^\u00a0][:;?!»%]|«[^\u00a0]/],
])('French text never has %s', (_description, pattern) => {
  expect(listEntries(fr).filter(([, text]) => pattern.test(text))).toEqual([]);
});

test('every plural has a bare key for other counts', () => {
  const keys = listEntries(en).map(([key]) => key);
  const bareKeys = keys.filter(key => key.endsWith('_one')).map(key => key.replace(/_one$/, ''));

  expect(bareKeys.filter(key => !keys.includes(key))).toEqual([]);
});
