import { findBestLanguageTag, getCurrencies, uses24HourClock } from 'react-native-localize';
import { LANGUAGES } from '../domain/settings';
import type { DeviceLocale } from '../services/appServices';

export const deviceLocale: DeviceLocale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  getCurrencyCode: () => getCurrencies()[0] ?? 'USD',
  uses24HourClock,
};
