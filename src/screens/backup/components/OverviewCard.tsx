import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Flex';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { Card, Divider } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { SalesOverview } from '../../../domain/backup';
import type { LocalDate } from '../../../domain/localDate';
import { useFormatter } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';

interface OverviewCardProps {
  title: string;
  overview: SalesOverview;
  isHighlighted?: boolean;
}

export function OverviewCard({ title, overview, isHighlighted = false }: OverviewCardProps) {
  const { t } = useTranslation();

  return (
    <Container accessible role="summary" $isHighlighted={isHighlighted}>
      <Column $gap="xxs">
        <Text size="label" weight="medium" color={isHighlighted ? 'accentText' : 'textSecondary'}>
          {title}
        </Text>
        <AmountFigure amountMinor={overview.revenueMinor} size="heading" />
        <Text size="label">{t('common.saleCount', { count: overview.saleCount })}</Text>
      </Column>
      <Divider />
      <DateField label={t('backup.review.firstSale')} date={overview.dateRange?.start} />
      <DateField label={t('backup.review.lastSale')} date={overview.dateRange?.end} />
    </Container>
  );
}

function DateField({ label, date }: { label: string; date: LocalDate | undefined }) {
  const { formatDate } = useFormatter();

  return (
    <Column>
      <Text size="caption" color="textSecondary">
        {label}
      </Text>
      <Text size="label" weight="medium">
        {date ? formatDate(date, 'dayShortMonthYear') : '—'}
      </Text>
    </Column>
  );
}

const Container = styled(Card)<{ $isHighlighted: boolean }>`
  flex: 1;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  border-width: 2px;
  border-color: ${({ theme, $isHighlighted }) =>
    theme.colors[$isHighlighted ? 'accent' : 'surface']};
`;
