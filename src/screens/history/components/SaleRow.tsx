import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import styled from 'styled-components/native';
import { SaleSummary } from '../../../components/sales/SaleSummary';
import { useSaleDescription } from '../../../components/sales/useSaleDescription';
import { Divider } from '../../../components/ui/Card';
import { getTimePart } from '../../../domain/localDate';
import type { CategorizedSale } from '../../../domain/sale';
import { useFormatter } from '../../../state/contexts';
import { radius } from '../../../theme/metrics';
import { DeletableRow } from './DeletableRow';

interface SaleRowProps {
  sale: CategorizedSale;
  height: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onEdit(sale: CategorizedSale): void;
  onDelete(sale: CategorizedSale): Promise<boolean>;
}

/** Another filter returns new objects for the same sales. */
function arePropsEqual(previous: SaleRowProps, next: SaleRowProps): boolean {
  return (
    shallowEqual(previous.sale, next.sale) && shallowEqual({ ...previous, sale: next.sale }, next)
  );
}

export const SaleRow = memo((props: SaleRowProps) => {
  const { sale, height, isFirstOfDay, isLastOfDay, onEdit, onDelete } = props;
  const timeText = useFormatter().formatTime(getTimePart(sale.soldAt));
  const description = useSaleDescription(sale, timeText);

  return (
    <CardSegment
      $topRadius={isFirstOfDay ? radius.card : 0}
      $bottomRadius={isLastOfDay ? radius.card : 0}
    >
      <DeletableRow
        label={description}
        height={height}
        onPress={() => onEdit(sale)}
        onDelete={() => onDelete(sale)}
      >
        <SaleSummary sale={sale} soldAtText={timeText} />
      </DeletableRow>
      {!isFirstOfDay && <TopDivider />}
    </CardSegment>
  );
}, arePropsEqual);

const CardSegment = styled.View<{ $topRadius: number; $bottomRadius: number }>`
  overflow: hidden;
  border-top-left-radius: ${({ $topRadius }) => $topRadius}px;
  border-top-right-radius: ${({ $topRadius }) => $topRadius}px;
  border-bottom-left-radius: ${({ $bottomRadius }) => $bottomRadius}px;
  border-bottom-right-radius: ${({ $bottomRadius }) => $bottomRadius}px;
`;

const TopDivider = styled(Divider)`
  position: absolute;
  width: 100%;
`;
