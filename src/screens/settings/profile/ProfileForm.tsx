import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { BrandHeader } from '../../../components/layout/BrandHeader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { showErrorToast, showSuccessToast } from '../../../components/toast/showToast';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { profileDetailsSchema } from '../../../domain/profile';
import type { ProfileDraft } from '../../../services/saveProfile';
import { useServices } from '../../../state/contexts';
import { useSaveProfileMutation } from '../../../state/profileApi';
import { SettingsSection } from '../components/SettingsSection';
import { LogoField } from './LogoField';
import { ProfileTextFields } from './ProfileTextFields';
import { ReportHeaderPreview } from './ReportHeaderPreview';

const profileDraftSchema = profileDetailsSchema.extend({ logoBase64: z.string().nullable() });

export function ProfileForm({ storedProfile }: { storedProfile: ProfileDraft }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [saveProfile] = useSaveProfileMutation();
  const form = useForm<ProfileDraft>({
    resolver: zodResolver(profileDraftSchema),
    defaultValues: storedProfile,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, closeWithoutAsking } = useDiscardGuard(isDirty);

  const submitProfile = form.handleSubmit(async draft => {
    const { error } = await saveProfile(draft);
    if (error) {
      showErrorToast(t('common.saveFailed'));
      return;
    }
    haptics.triggerLightImpact();
    showSuccessToast(t('settings.profile.saved'));
    closeWithoutAsking();
  });

  return (
    <StackScreen
      header={<BrandHeader title={t('settings.profile.title')} />}
      footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={submitProfile} />}
    >
      <SettingsSection title={t('settings.profile.previewTitle')}>
        <ReportHeaderPreview control={form.control} />
      </SettingsSection>
      <Card>
        <LogoField control={form.control} />
        <ProfileTextFields form={form} />
      </Card>
      {discardDialog}
    </StackScreen>
  );
}
