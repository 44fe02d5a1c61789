import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { Product } from '../../../domain/product';
import { useFormatter } from '../../../state/contexts';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';

interface ProductSuggestionsProps {
  /** `undefined` while loading. */
  products: readonly Product[] | undefined;
  /** Sets the height, whatever the number of `products`. */
  rowCount: number;
  selectedProductKey: string | undefined;
  onSelect(product: Product): void;
}

export function ProductSuggestions(props: ProductSuggestionsProps) {
  return (
    <Container $rowCount={props.rowCount}>
      {props.products?.length === 0 ? <NewProductHint /> : <ProductChips {...props} />}
    </Container>
  );
}

/** Fills column by column, so that the first products are the visible ones. */
function ProductChips({
  products = [],
  rowCount,
  selectedProductKey,
  onSelect,
}: ProductSuggestionsProps) {
  const { formatMoney } = useFormatter();
  const rows = Array.from({ length: rowCount }, (_row, rowIndex) =>
    products.filter((_product, index) => index % rowCount === rowIndex),
  );

  return (
    <ScrollView
      // The key resets the scroll offset when the best match changes.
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
                icon={product.productKey === selectedProductKey ? 'checkmark' : undefined}
                color={product.productKey === selectedProductKey ? 'accentText' : 'text'}
                onPress={() => onSelect(product)}
              />
            ))}
          </Row>
        ))}
      </Rows>
    </ScrollView>
  );
}

function NewProductHint() {
  const { t } = useTranslation();

  return (
    <HintRow $gap="sm">
      <Icon name="sparkles-outline" size={18} color="accentText" />
      <Text size="caption" color="textSecondary" numberOfLines={2}>
        {t('saleForm.newProductHint')}
      </Text>
    </HintRow>
  );
}

// The suggestions scroll to the card's edges, past its padding.
const Container = styled.View<{ $rowCount: number }>`
  min-height: ${({ $rowCount }) => $rowCount * sizes.touchTarget}px;
  margin: 0 -${spacing.lg}px -${spacing.xs}px;
`;

const Rows = styled.View`
  padding: 0 ${spacing.lg}px;
`;

const HintRow = styled(Row)`
  flex-grow: 1;
  justify-content: center;
  margin: ${spacing.xs}px ${spacing.lg}px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surfaceVariant')};
`;
