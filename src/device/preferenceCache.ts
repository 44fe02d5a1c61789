import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES, THEME_NAMES } from '../domain/settings';
import type { PreferenceCache } from '../services/appServices';

export const preferenceCache: PreferenceCache = {
  async read() {
    const stored = await AsyncStorage.getMany(['language', 'theme']);
    const language = LANGUAGES.find(candidate => candidate === stored.language);
    const theme = THEME_NAMES.find(candidate => candidate === stored.theme);
    return language && theme ? { language, theme } : null;
  },
  write: ({ language, theme }) => AsyncStorage.setMany({ language, theme }),
};
