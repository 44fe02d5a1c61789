import { useTranslation } from 'react-i18next';
import { DestructiveDialog } from '../../../components/overlays/DestructiveDialog';
import { showSuccessToast } from '../../../components/toast/showToast';
import type { CountedCategory } from '../../../services/database/categoryRepository';
import { useDeleteCategoryMutation } from '../../../state/categoryApi';
import { useServices } from '../../../state/contexts';

interface CategoryDeletionDialogProps {
  category: CountedCategory;
  onClose(): void;
}

export function CategoryDeletionDialog({ category, onClose }: CategoryDeletionDialogProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [deleteCategory, { isLoading, isError }] = useDeleteCategoryMutation();

  async function confirmDeletion() {
    const { error } = await deleteCategory(category.id);
    if (!error) {
      haptics.triggerLightImpact();
      showSuccessToast(t('settings.categories.deleted'));
      onClose();
    }
  }

  return (
    <DestructiveDialog
      icon="trash-outline"
      title={t('settings.categories.deleteTitle', { name: category.name })}
      message={t('settings.categories.deleteMessage', { count: category.saleCount })}
      confirmLabel={t('common.delete')}
      errorMessage={isError ? t('settings.categories.deleteFailed') : undefined}
      isBusy={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
