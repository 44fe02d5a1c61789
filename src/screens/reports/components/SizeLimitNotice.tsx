import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { MAX_FULL_REPORT_SALE_COUNT } from '../../../domain/report';
import { toTint } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';

export function SizeLimitNotice() {
  const { t } = useTranslation();
  const title = t('reports.tooLarge.title');
  useAnnouncement(title);

  return (
    <Container accessible role="alert">
      <Icon name="information-circle" color="blue" />
      <Fill $gap="xxs">
        <Text size="label" weight="bold">
          {title}
        </Text>
        <Text size="caption">
          {t('reports.tooLarge.message', { maxSaleCount: MAX_FULL_REPORT_SALE_COUNT })}
        </Text>
      </Fill>
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => toTint(theme.colors.blue)};
`;
