import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { BrandHeader } from '../../../components/layout/BrandHeader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useIsWindowShort } from '../../../components/layout/useIsWindowShort';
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
  const isWindowShort = useIsWindowShort();
  const [saveProfile] = useSaveProfileMutation();
  const form = useForm<ProfileDraft>({
    resolver: zodResolver(profileDraftSchema),
    defaultValues: storedProfile,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting, submitCount } = form.formState;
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

  const preview = (
    <SettingsSection title={t('settings.profile.previewTitle')}>
      <ReportHeaderPreview control={form.control} />
    </SettingsSection>
  );
  const logoField = <LogoField control={form.control} />;

  // In a short window the text fields come first, so that their errors need no scrolling.
  return (
    <StackScreen
      submitCount={submitCount}
      header={<BrandHeader title={t('settings.profile.title')} />}
      footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={submitProfile} />}
    >
      {!isWindowShort && preview}
      <Card>
        {!isWindowShort && logoField}
        <ProfileTextFields form={form} />
        {isWindowShort && logoField}
      </Card>
      {isWindowShort && preview}
      {discardDialog}
    </StackScreen>
  );
}
