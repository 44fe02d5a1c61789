import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import type { CountedCategory } from '../../../services/database/categoryRepository';
import { getCategoryColor } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { SettingsRow } from '../components/SettingsRow';

interface CategoryRowProps {
  category: CountedCategory;
  onRename(): void;
  onDelete(): void;
}

export function CategoryRow({ category, onRename, onDelete }: CategoryRowProps) {
  const { t } = useTranslation();
  const { name, colorIndex, saleCount } = category;
  const saleCountText = t('common.saleCount', { count: saleCount });

  return (
    <Container>
      <RenameButton
        aria-label={`${t('settings.categories.renameLabel', { name })}, ${saleCountText}`}
        onPress={onRename}
      >
        <SettingsRow
          icon="pricetag"
          iconColor={getCategoryColor(colorIndex)}
          title={name}
          subtitle={saleCountText}
          trailing={<Icon name="create-outline" color="textSecondary" />}
        />
      </RenameButton>
      <IconButton
        icon="trash-outline"
        color="danger"
        size={20}
        label={t('settings.categories.deleteLabel', { name })}
        onPress={onDelete}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${spacing.xxs}px ${spacing.xs}px ${spacing.xxs}px 0;
`;

const RenameButton = styled(ScalePressable)`
  flex: 1;
`;
