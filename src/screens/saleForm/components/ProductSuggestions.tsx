import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { Chip } from '../../../components/ui/Chip';
import type { Product } from '../../../domain/product';
import { useFormatter } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';

/** About this many chips of a row are visible without scrolling. */
const VISIBLE_CHIPS_PER_ROW = 2;

interface ProductSuggestionsProps {
  products: readonly Product[];
  maxRowCount: number;
  onSelect(product: Product): void;
}

/** Fills column by column, so that the first products are the visible ones. */
export function ProductSuggestions({ products, maxRowCount, onSelect }: ProductSuggestionsProps) {
  const { formatMoney } = useFormatter();
  const rowCount = Math.min(maxRowCount, Math.ceil(products.length / VISIBLE_CHIPS_PER_ROW));
  const rows = Array.from({ length: rowCount }, (_row, rowIndex) =>
    products.filter((_product, index) => index % rowCount === rowIndex),
  );

  return (
    <Container>
      {/* The key resets the scroll offset when the best match changes. */}
      <ScrollView
        key={products[0]?.productKey}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <Rows>
          {rows.map((rowProducts, rowIndex) => (
            <Row key={rowIndex} $gap="sm">
              {rowProducts.map(product => (
                <Chip
                  key={product.productKey}
                  label={product.productName}
                  detail={formatMoney(product.unitAmountMinor)}
                  onPress={() => onSelect(product)}
                />
              ))}
            </Row>
          ))}
        </Rows>
      </ScrollView>
    </Container>
  );
}

// The suggestions scroll to the card's edges, past its padding.
const Container = styled.View`
  margin: 0 -${spacing.lg}px -${spacing.xs}px;
`;

const Rows = styled.View`
  padding: 0 ${spacing.lg}px;
`;
