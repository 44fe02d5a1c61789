import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, SpreadRow } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import type { ReportSummary } from '../../../domain/reportSummary';
import type { CategoryTotals } from '../../../domain/totals';
import { getCategoryColor } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/metrics';
import { RankedBar } from './RankedBar';

/** Further categories are in a sheet, so that they do not push the actions off the screen. */
const MAX_INLINE_CATEGORY_COUNT = 4;
/** One less, so that the sheet never adds a single row. */
const TRUNCATED_CATEGORY_COUNT = 3;

export const CategorySubtotals = memo(({ summary }: { summary: ReportSummary }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { totals, categoryTotals } = summary;
  const isTruncated = categoryTotals.length > MAX_INLINE_CATEGORY_COUNT;
  const inlineTotals = isTruncated
    ? categoryTotals.slice(0, TRUNCATED_CATEGORY_COUNT)
    : categoryTotals;

  function renderSubtotal(category: CategoryTotals) {
    const fraction = category.revenueMinor / totals.revenueMinor;
    const percent = Math.round(fraction * 100);
    return (
      <RankedBar
        key={category.categoryId ?? 'uncategorized'}
        name={category.categoryName ?? t('common.uncategorized')}
        detail={
          percent > 0
            ? t('common.percent', { value: percent })
            : `<${t('common.percent', { value: 1 })}`
        }
        revenueMinor={category.revenueMinor}
        fraction={fraction}
        color={getCategoryColor(category.categoryColorIndex)}
      />
    );
  }

  return (
    <>
      <Header>
        <Text role="heading" weight="bold" numberOfLines={1}>
          {t('reports.byCategory')}
        </Text>
        {isTruncated && (
          <TextButton
            label={t('reports.seeAllCategories', { categoryCount: categoryTotals.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Header>
      <Column $gap="sm">{inlineTotals.map(renderSubtotal)}</Column>
      {isSheetOpen && (
        <Sheet title={t('reports.byCategory')} onClose={() => setIsSheetOpen(false)}>
          {categoryTotals.map(renderSubtotal)}
        </Sheet>
      )}
    </>
  );
});

/** The button's touch target extends into the card's padding. */
const Header = styled(SpreadRow)`
  min-height: ${sizes.touchTarget}px;
  margin: -${spacing.md}px -${spacing.xs}px -${spacing.md}px 0;
`;
