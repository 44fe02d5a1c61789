import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { CategoryLabel } from '../../domain/category';
import { type ColorName, getCategoryColor, toTint } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

export function CategoryTag({ categoryName, categoryColorIndex }: CategoryLabel) {
  const { t } = useTranslation();
  const color = getCategoryColor(categoryColorIndex);

  return (
    <Pill $color={color}>
      <Text size="micro" weight="medium" color={color} numberOfLines={1}>
        {categoryName ?? t('common.uncategorized')}
      </Text>
    </Pill>
  );
}

const Pill = styled.View<{ $color: ColorName }>`
  flex-shrink: 1;
  padding: 1px ${spacing.sm}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $color }) => toTint(theme.colors[$color])};
`;
