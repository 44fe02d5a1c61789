import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/forms/InlineError';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { type Language, LANGUAGES } from '../../../domain/settings';
import { useSettings } from '../../../state/contexts';
import { useSettingsSheet } from '../useSettingsSheet';
import { SettingsRow } from './SettingsRow';
import { SheetNotice } from './SheetNotice';

/** Never translated, so that an owner can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

export function LanguageRow() {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { isOpen, errorMessage, openSheet, closeSheet, saveChanges } = useSettingsSheet();

  return (
    <>
      <SettingsRow
        icon="language"
        iconColor="blue"
        title={t('settings.language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language.title')}
          options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={value => saveChanges({ language: value })}
          onClose={closeSheet}
        >
          <SheetNotice message={t('settings.language.notice')} />
          <InlineError message={errorMessage} />
        </OptionSheet>
      )}
    </>
  );
}
