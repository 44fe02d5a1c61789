import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill, Row } from '../../../components/layout/Flex';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import type { Product } from '../../../domain/product';
import { useFormatter } from '../../../state/contexts';
import { type ColorName, getCategoryColor } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';
import { heights } from '../dashboardLayout';

/** A longer name is set smaller, so that similar products can be told apart. */
const MAX_FULL_SIZE_NAME_LENGTH = 12;
/** A longer price takes the icon's width, so that it stays legible. */
const MAX_PRICE_LENGTH_WITH_ICON = 9;

interface QuickSaleTileProps {
  product: Product;
  hasFailed: boolean;
  onPress(): void;
}

export function QuickSaleTile({ product, hasFailed, onPress }: QuickSaleTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productName, unitAmountMinor, categoryColorIndex } = product;
  const price = useFormatter().formatMoney(unitAmountMinor);
  const label = t('dashboard.quickSale.sellProduct', { productName, price });
  const failureText = t('dashboard.quickSale.notSaved');
  const nameSize = productName.length > MAX_FULL_SIZE_NAME_LENGTH ? 'micro' : 'label';
  const iconColor = categoryColorIndex === null ? 'accent' : getCategoryColor(categoryColorIndex);
  const openForm = () => navigation.navigate('SaleForm', { product });

  return (
    <Tile
      $borderColor={hasFailed ? 'danger' : 'surface'}
      aria-label={hasFailed ? `${label}, ${failureText}` : label}
      accessibilityActions={[{ name: 'longpress', label: t('dashboard.quickSale.openForm') }]}
      onAccessibilityAction={openForm}
      onLongPress={openForm}
      onPress={onPress}
    >
      <Text size={nameSize} weight="medium" numberOfLines={1}>
        {productName}
      </Text>
      {hasFailed ? (
        <Text size="caption" weight="medium" color="danger" numberOfLines={1}>
          {failureText}
        </Text>
      ) : (
        <Row>
          <Fill>
            <AmountFigure
              amountMinor={unitAmountMinor}
              size="caption"
              weight="regular"
              color="textSecondary"
            />
          </Fill>
          {price.length <= MAX_PRICE_LENGTH_WITH_ICON && (
            <Icon name="add-circle" size={19} color={iconColor} />
          )}
        </Row>
      )}
    </Tile>
  );
}

/** The free tile that the next new product takes. */
export function NewProductTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <DashedTile $borderColor="inputBorder" onPress={() => navigation.navigate('SaleForm')}>
      <Text size="caption" weight="medium" color="textSecondary" align="center" numberOfLines={2}>
        {t('dashboard.quickSale.newProduct')}
      </Text>
    </DashedTile>
  );
}

const tileFrameStyle = `
  flex: 1;
  min-height: ${heights.quickSaleTile}px;
  justify-content: center;
  padding: ${spacing.xxs}px ${spacing.sm}px ${spacing.xxs}px ${spacing.sm + spacing.xxs}px;
  border-width: 1px;
  border-radius: ${radius.control}px;
`;

const Tile = styled(ScalePressable)<{ $borderColor: ColorName }>`
  ${tileFrameStyle}
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${selectColor('surface')};
`;

const DashedTile = styled(Tile)`
  border-style: dashed;
  background-color: ${selectColor('background')};
`;

export const FreeTile = styled.View`
  ${tileFrameStyle}
  border-style: dashed;
  border-color: ${selectColor('inputBorder')};
  opacity: 0.4;
`;
