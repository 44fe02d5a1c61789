import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { ProfileDetails } from '../../../domain/profile';
import type { ProfileDraft } from '../../../services/saveProfile';

const FIELDS: readonly (TextInputProps & { name: keyof ProfileDetails })[] = [
  { name: 'company', autoCapitalize: 'words', textContentType: 'organizationName' },
  { name: 'ownerName', autoCapitalize: 'words', autoComplete: 'name' },
  { name: 'email', autoCapitalize: 'none', autoComplete: 'email', inputMode: 'email' },
  { name: 'contactLine' },
];

export function ProfileTextFields({ form }: { form: UseFormReturn<ProfileDraft> }) {
  const { t } = useTranslation();

  return FIELDS.map((field, index) => {
    const nextField = FIELDS[index + 1];
    return (
      <FormTextField
        key={field.name}
        {...field}
        control={form.control}
        label={t(`settings.profile.${field.name}`)}
        placeholder={t(`settings.profile.${field.name}Placeholder`)}
        autoCorrect={false}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextField && (() => form.setFocus(nextField.name))}
      />
    );
  });
}
