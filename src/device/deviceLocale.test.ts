import { nativeLocalize } from '../../test/native/modules/mockModules';
import { deviceLocale } from './deviceLocale';

function buildLocale(languageTag) {
  const [languageCode, countryCode] = languageTag.split('-');
  return { languageTag, languageCode, countryCode };
}

test.each([
  [['fr-CA'], 'fr'],
  [['en-GB', 'fr-FR'], 'en'],
  [['ar-MA', 'fr-MA'], 'fr'],
  [['de-DE'], 'en'],
])('maps the preferred languages %j to %s', (languageTags, expected) => {
  nativeLocalize.getLocales.mockReturnValue(languageTags.map(buildLocale));

  expect(deviceLocale.getLanguage()).toBe(expected);
});

test('returns the first currency of the device', () => {
  nativeLocalize.getCurrencies.mockReturnValue(['CHF', 'EUR']);

  expect(deviceLocale.getCurrencyCode()).toBe('CHF');
});
