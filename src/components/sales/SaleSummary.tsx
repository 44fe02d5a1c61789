import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { calculateLineTotal } from '../../domain/money';
import type { CategorizedSale } from '../../domain/sale';
import { useFormatter } from '../../state/contexts';
import { getCategoryColor } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Fill, Row, SpreadRow } from '../layout/Flex';
import { Icon } from '../ui/Icon';
import { TintedCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { CategoryTag } from './CategoryTag';
import { PAYMENT_METHOD_ICONS } from './paymentMethodIcons';
import { getSaleRowLayout } from './saleRowLayout';

interface SaleSummaryProps {
  sale: CategorizedSale;
  /** The time or, in a list without day headings, the day. */
  soldAtText: string;
}

/** The content of a sale's row. The pressable around it takes `useSaleDescription` as its label. */
export function SaleSummary({ sale, soldAtText }: SaleSummaryProps) {
  const { formatMoney, formatInteger } = useFormatter();
  const priceText = `${formatInteger(sale.quantity)} × ${formatMoney(sale.unitAmountMinor)}`;
  const { hasInitial, maxFontScale } = getSaleRowLayout(priceText, useWindowDimensions());
  const color = getCategoryColor(sale.categoryColorIndex);
  const [initial] = sale.productName.toUpperCase();

  return (
    <Container $gap="md">
      {hasInitial && (
        <TintedCircle $color={color} $size={40}>
          <Text weight="bold" color={color} allowFontScaling={false}>
            {initial}
          </Text>
        </TintedCircle>
      )}
      <Fill $gap="xxs">
        <SpreadRow>
          <ShrinkingRow $gap="xs">
            <Text weight="medium" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
              {sale.productName}
            </Text>
            {sale.note !== null && (
              <Icon name="document-text-outline" size={14} color="textSecondary" />
            )}
          </ShrinkingRow>
          <Text weight="bold" maxFontSizeMultiplier={maxFontScale}>
            {formatMoney(calculateLineTotal(sale))}
          </Text>
        </SpreadRow>
        <SpreadRow>
          <ShrinkingRow $gap="sm">
            <Text size="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
              {priceText}
            </Text>
            <CategoryTag {...sale} />
          </ShrinkingRow>
          <Row $gap="xs">
            {sale.paymentMethod && (
              <Icon
                name={PAYMENT_METHOD_ICONS[sale.paymentMethod]}
                size={14}
                color="textSecondary"
              />
            )}
            <Text size="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
              {soldAtText}
            </Text>
          </Row>
        </SpreadRow>
      </Fill>
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${spacing.sm + spacing.xxs}px ${spacing.md}px;
`;

const ShrinkingRow = styled(Row)`
  flex-shrink: 1;
`;
