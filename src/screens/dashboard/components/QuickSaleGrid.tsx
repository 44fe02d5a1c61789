import { Fragment, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Flex';
import { sizes, spacing } from '../../../theme/metrics';

const TILE_INDEXES_BY_ROW = [
  [0, 1, 2],
  [3, 4, 5],
];

interface QuickSaleGridProps {
  header?: ReactNode;
  renderTile(index: number): ReactNode;
}

export function QuickSaleGrid({ header, renderTile }: QuickSaleGridProps) {
  return (
    <Column>
      <HeaderArea>{header}</HeaderArea>
      <Column $gap="sm">
        {TILE_INDEXES_BY_ROW.map((tileIndexes, rowIndex) => (
          <TileRow key={rowIndex}>
            {tileIndexes.map(index => (
              <Fragment key={index}>{renderTile(index)}</Fragment>
            ))}
          </TileRow>
        ))}
      </Column>
    </Column>
  );
}

// The touch targets of the header's chips already provide most of the gap to the card above.
const HeaderArea = styled.View`
  min-height: ${sizes.touchTarget}px;
  margin-top: -${spacing.sm}px;
`;

const TileRow = styled.View`
  flex-direction: row;
  gap: ${spacing.sm}px;
`;
