import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/settings';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { formatInteger } from './numberFormat';

// Hermes has no Intl.PluralRules, so i18next applies the English rule to every language. Each
// plural therefore has three keys: `key_zero`, `key_one`, and the bare `key` for any other count.
function createLanguageInstance(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React renders text as text, and the report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', value => formatInteger(value, language));
  return instance;
}

/** One fixed instance per language: changing the language is selecting another instance. */
export const i18nInstances: Record<Language, i18n> = {
  en: createLanguageInstance('en'),
  fr: createLanguageInstance('fr'),
};
