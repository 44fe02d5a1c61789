import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Fill, Row } from '../../../components/layout/Flex';
import { showErrorToast } from '../../../components/toast/showToast';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { logError } from '../../../services/logError';
import type { ProfileDraft } from '../../../services/saveProfile';
import { useServices } from '../../../state/contexts';
import { sizes } from '../../../theme/metrics';

/** The picked logo stays in the form until the profile is saved. */
export function LogoField({ control }: { control: Control<ProfileDraft> }) {
  const { t } = useTranslation();
  const { logoPicker } = useServices();
  const { field } = useController({ control, name: 'logoBase64' });
  const [isPicking, setIsPicking] = useState(false);
  const hasLogo = field.value !== null;

  async function pickLogo() {
    Keyboard.dismiss();
    setIsPicking(true);
    try {
      const logoBase64 = await logoPicker.pickLogo({
        title: t('settings.logo.cropTitle'),
        confirm: t('common.done'),
        cancel: t('common.cancel'),
      });
      if (logoBase64 !== null) {
        field.onChange(logoBase64);
      }
    } catch (error) {
      logError(error);
      showErrorToast(t('settings.logo.pickFailed'));
    } finally {
      setIsPicking(false);
    }
  }

  return (
    <Row $gap="sm">
      <Fill>
        <Button
          variant="tonal"
          icon="image-outline"
          label={t(hasLogo ? 'settings.logo.replace' : 'settings.logo.add')}
          isBusy={isPicking}
          onPress={pickLogo}
        />
      </Fill>
      {hasLogo && (
        <IconButton
          icon="trash-outline"
          color="danger"
          size={sizes.touchTarget}
          hasCircle
          label={t('settings.logo.remove')}
          onPress={() => field.onChange(null)}
        />
      )}
    </Row>
  );
}
