import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DestructiveDialog } from '../overlays/DestructiveDialog';

/**
 * Asks before a screen with unsaved input closes, by its header, a gesture or Android's back
 * button. The screen renders `discardDialog`, and calls `closeWithoutAsking` after saving.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function closeWithoutAsking() {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigation.goBack();
    }
  }

  const discardDialog = blockedAction && (
    <DestructiveDialog
      icon="alert-circle-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, closeWithoutAsking };
}
