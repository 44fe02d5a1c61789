import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SettingsChanges } from '../../domain/settings';
import { useUpdateSettingsMutation } from '../../state/settingsApi';

/** The state of a sheet that closes once its change is stored, and stays open after a failure. */
export function useSettingsSheet() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [updateSettings, { isError, reset: clearError }] = useUpdateSettingsMutation();

  function openSheet() {
    clearError();
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
  }

  async function saveChanges(changes: SettingsChanges) {
    const { error } = await updateSettings(changes);
    if (!error) {
      closeSheet();
    }
  }

  const errorMessage = isError ? t('common.saveFailed') : undefined;
  return { isOpen, errorMessage, openSheet, closeSheet, saveChanges };
}
