import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, Row } from '../../../components/layout/Flex';
import { Placeholder } from '../../../components/ui/Skeleton';
import { radius } from '../../../theme/metrics';
import { heights } from '../dashboardLayout';
import { useIsMainActionFirst } from '../hooks/useIsMainActionFirst';
import { QuickSaleGrid } from './QuickSaleGrid';

function renderTilePlaceholder() {
  return <TilePlaceholder $height={heights.quickSaleTile} />;
}

export function DashboardSkeleton() {
  const { t } = useTranslation();
  const isMainActionFirst = useIsMainActionFirst();
  const quickSale = <QuickSaleGrid renderTile={renderTilePlaceholder} />;
  const figureRow = (
    <Row $gap="md">
      <FillingPlaceholder $height={heights.figureTile} />
      <FillingPlaceholder $height={heights.figureTile} />
    </Row>
  );

  return (
    <Column $gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      <Placeholder $height={heights.monthCard} />
      {isMainActionFirst && quickSale}
      {figureRow}
      {figureRow}
      <Placeholder $height={heights.sevenDayCard} />
      {!isMainActionFirst && quickSale}
    </Column>
  );
}

const FillingPlaceholder = styled(Placeholder)`
  flex: 1;
`;

const TilePlaceholder = styled(FillingPlaceholder)`
  border-radius: ${radius.control}px;
`;
