import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/forms/InlineError';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import type { IconName } from '../../../components/ui/Icon';
import { THEME_NAMES, type ThemeName } from '../../../domain/settings';
import { useSettings } from '../../../state/contexts';
import { useSettingsSheet } from '../useSettingsSheet';
import { SettingsRow } from './SettingsRow';

const THEME_ICONS: Record<ThemeName, IconName> = { dark: 'moon', light: 'sunny' };

export function AppearanceRow() {
  const { t } = useTranslation();
  const { theme } = useSettings();
  const { isOpen, errorMessage, openSheet, closeSheet, saveChanges } = useSettingsSheet();

  const options = THEME_NAMES.map(value => ({
    value,
    icon: THEME_ICONS[value],
    label: t(`settings.appearance.themes.${value}`),
    description: t(`settings.appearance.descriptions.${value}`),
  }));

  return (
    <>
      <SettingsRow
        icon={THEME_ICONS[theme]}
        iconColor="violet"
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.themes.${theme}`)}
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.appearance.title')}
          options={options}
          value={theme}
          onChange={value => saveChanges({ theme: value })}
          onClose={closeSheet}
        >
          <InlineError message={errorMessage} />
        </OptionSheet>
      )}
    </>
  );
}
