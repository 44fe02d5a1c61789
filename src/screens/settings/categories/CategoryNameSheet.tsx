import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/forms/FormTextField';
import { InlineError } from '../../../components/forms/InlineError';
import { Sheet } from '../../../components/overlays/Sheet';
import { showSuccessToast } from '../../../components/toast/showToast';
import { Button } from '../../../components/ui/Button';
import {
  type Category,
  createCategory,
  createUniqueCategoryNameSchema,
} from '../../../domain/category';
import { useInsertCategoryMutation, useRenameCategoryMutation } from '../../../state/categoryApi';

interface CategoryNameSheetProps {
  categories: readonly Category[];
  /** Without it, the sheet adds a category. */
  renamedCategory?: Category;
  onClose(): void;
}

export function CategoryNameSheet({
  categories,
  renamedCategory,
  onClose,
}: CategoryNameSheetProps) {
  const { t } = useTranslation();
  const [insertCategory, { isError: hasInsertFailed }] = useInsertCategoryMutation();
  const [renameCategory, { isError: hasRenameFailed }] = useRenameCategoryMutation();
  const otherCategories = categories.filter(category => category.id !== renamedCategory?.id);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createUniqueCategoryNameSchema(otherCategories) })),
    defaultValues: { name: renamedCategory?.name ?? '' },
  });

  const submitName = form.handleSubmit(async ({ name }) => {
    const { error } = renamedCategory
      ? await renameCategory({ id: renamedCategory.id, name })
      : await insertCategory(createCategory(name, categories));
    if (!error) {
      showSuccessToast(t(`settings.categories.${renamedCategory ? 'renamed' : 'added'}`));
      onClose();
    }
  });

  return (
    <Sheet
      title={t(`settings.categories.${renamedCategory ? 'renameTitle' : 'addTitle'}`)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('settings.categories.name')}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      <InlineError
        message={hasInsertFailed || hasRenameFailed ? t('common.saveFailed') : undefined}
      />
      <Button label={t('common.save')} isBusy={form.formState.isSubmitting} onPress={submitName} />
    </Sheet>
  );
}
