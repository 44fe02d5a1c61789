import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLabel } from '../../../components/forms/FieldLabel';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { findCategoryByName, pickColorIndex } from '../../../domain/category';
import { normalizeName } from '../../../domain/text';
import { useListCategoriesQuery } from '../../../state/categoryApi';
import { getCategoryColor } from '../../../theme/colors';
import type { SaleForm } from '../saleFormSchema';

/** More chips than this would push the rest of the form off the screen. */
const COLLAPSED_CHIP_COUNT = 8;

export function CategoryField({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const { data: categories = [] } = useListCategoriesQuery();
  const { field } = useController({ control: form.control, name: 'categoryName' });
  const [isAdding, setIsAdding] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedName = field.value;

  // A new category is stored together with the sale; until then it exists only as this chip.
  const isSelectionNew = selectedName !== null && !findCategoryByName(categories, selectedName);
  const options = isSelectionNew
    ? [...categories, { name: selectedName, colorIndex: pickColorIndex(categories) }]
    : categories;
  const visibleOptions = options.filter(
    ({ name }, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || name === selectedName,
  );
  const hiddenCount = options.length - visibleOptions.length;

  /** Also drops an unconfirmed name, which would otherwise replace the selection on saving. */
  function selectCategory(name: string | null) {
    field.onChange(name);
    form.resetField('newCategoryName');
    setIsAdding(false);
  }

  async function confirmNewCategory() {
    if (!(await form.trigger('newCategoryName'))) {
      return;
    }
    const name = normalizeName(form.getValues('newCategoryName'));
    selectCategory(findCategoryByName(categories, name)?.name ?? (name || selectedName));
  }

  return (
    <Column $gap="xs">
      <Column>
        <FieldLabel label={t('saleForm.category')} />
        <ChipGroup>
          {visibleOptions.map(({ name, colorIndex }) => (
            <Chip
              key={name}
              label={name}
              icon={name === selectedName ? 'checkmark' : undefined}
              dotColor={getCategoryColor(colorIndex)}
              isSelected={name === selectedName}
              onPress={() => selectCategory(name === selectedName ? null : name)}
            />
          ))}
          {hiddenCount > 0 && (
            <Chip
              icon="chevron-down"
              label={t('saleForm.moreCategories', { hiddenCount })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {!isAdding && (
            <Chip
              icon="add"
              color="accentText"
              label={t('saleForm.newCategoryChip')}
              accessibilityLabel={t('saleForm.newCategory')}
              onPress={() => setIsAdding(true)}
            />
          )}
        </ChipGroup>
      </Column>
      {isAdding && (
        <FormTextField
          control={form.control}
          name="newCategoryName"
          label={t('saleForm.categoryName')}
          isLabelHidden
          placeholder={t('saleForm.categoryName')}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={confirmNewCategory}
          trailing={
            <IconButton
              icon="checkmark"
              color="accent"
              size={36}
              hasCircle
              label={t('saleForm.addCategory')}
              onPress={confirmNewCategory}
            />
          }
        />
      )}
    </Column>
  );
}
