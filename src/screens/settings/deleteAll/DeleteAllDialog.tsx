import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { DestructiveDialog } from '../../../components/overlays/DestructiveDialog';
import { showSuccessToast } from '../../../components/toast/showToast';
import { toNameKey } from '../../../domain/text';
import { useServices } from '../../../state/contexts';
import { useDeleteAllDataMutation } from '../../../state/settingsApi';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceLocale, haptics } = useServices();
  const [deleteAllData, { isLoading, isError }] = useDeleteAllDataMutation();
  const [confirmationText, setConfirmationText] = useState('');

  async function confirmDeletion() {
    const { error } = await deleteAllData();
    if (error) {
      return;
    }
    haptics.triggerLightImpact();
    // The app is returning to the device's language.
    showSuccessToast(t('settings.deleteAll.done', { lng: deviceLocale.getLanguage() }));
    onClose();
    // A new route remounts the tabs, which clears their periods and search text.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <DestructiveDialog
      icon="trash-outline"
      title={t('settings.deleteAll.dialogTitle')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.confirm')}
      errorMessage={isError ? t('settings.deleteAll.failed') : undefined}
      isConfirmDisabled={toNameKey(confirmationText) !== toNameKey(CONFIRMATION_WORD)}
      isBusy={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <TextField
        label={t('settings.deleteAll.confirmation', { word: CONFIRMATION_WORD })}
        value={confirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setConfirmationText}
      />
    </DestructiveDialog>
  );
}
