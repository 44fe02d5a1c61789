import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../../../components/layout/BrandHeader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useListCategoriesQuery } from '../../../state/categoryApi';
import { CategoryList } from './CategoryList';
import { CategoryNameSheet } from './CategoryNameSheet';

const SKELETON_CARD_HEIGHTS = [180];

export function CategoriesScreen() {
  const { t } = useTranslation();
  const { data: categories, isError, isLoading, refetch } = useListCategoriesQuery();
  const [isAdding, setIsAdding] = useState(false);

  const addButton = !isError && (
    <Button icon="add" label={t('settings.categories.add')} onPress={() => setIsAdding(true)} />
  );

  return (
    <StackScreen header={<BrandHeader title={t('settings.categories.title')} />} footer={addButton}>
      {isLoading && <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />}
      {isError && <ErrorState onRetry={refetch} />}
      {categories && !isError && <CategoryList categories={categories} />}
      {categories && isAdding && (
        <CategoryNameSheet categories={categories} onClose={() => setIsAdding(false)} />
      )}
    </StackScreen>
  );
}
