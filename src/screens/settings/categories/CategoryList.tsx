import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, EmptyStateIcon } from '../../../components/ui/EmptyState';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { CountedCategory } from '../../../services/database/categoryRepository';
import { CategoryDeletionDialog } from './CategoryDeletionDialog';
import { CategoryNameSheet } from './CategoryNameSheet';
import { CategoryRow } from './CategoryRow';

export function CategoryList({ categories }: { categories: readonly CountedCategory[] }) {
  const { t } = useTranslation();
  const [categoryToRename, setCategoryToRename] = useState<CountedCategory | null>(null);
  const [categoryToDelete, setCategoryToDelete] = useState<CountedCategory | null>(null);

  if (categories.length === 0) {
    return (
      <EmptyState
        illustration={<EmptyStateIcon icon="pricetags-outline" color="violet" />}
        title={t('settings.categories.emptyTitle')}
        message={t('settings.categories.emptyMessage')}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {categories.map(category => (
          <CategoryRow
            key={category.id}
            category={category}
            onRename={() => setCategoryToRename(category)}
            onDelete={() => setCategoryToDelete(category)}
          />
        ))}
      </RowGroup>
      {categoryToRename && (
        <CategoryNameSheet
          categories={categories}
          renamedCategory={categoryToRename}
          onClose={() => setCategoryToRename(null)}
        />
      )}
      {categoryToDelete && (
        <CategoryDeletionDialog
          category={categoryToDelete}
          onClose={() => setCategoryToDelete(null)}
        />
      )}
    </>
  );
}
