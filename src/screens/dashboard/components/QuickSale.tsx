import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { SpreadRow } from '../../../components/layout/Flex';
import { PaymentMethodChips } from '../../../components/sales/PaymentMethodChips';
import { showErrorToast } from '../../../components/toast/showToast';
import { Text } from '../../../components/ui/Text';
import type { PaymentMethod } from '../../../domain/paymentMethod';
import type { Tiles } from '../../../domain/quickSale';
import { useDefaultPaymentMethod } from '../../../state/useDefaultPaymentMethod';
import { useQuickSale } from '../hooks/useQuickSale';
import { QuickSaleGrid } from './QuickSaleGrid';
import { FreeTile, NewProductTile, QuickSaleTile } from './QuickSaleTile';

export function QuickSale({ tiles }: { tiles: Tiles }) {
  const { panelRef, ...quickSale } = useQuickSale();
  return (
    <View ref={panelRef}>
      <QuickSalePanel tiles={tiles} {...quickSale} />
    </View>
  );
}

interface QuickSalePanelProps extends Omit<ReturnType<typeof useQuickSale>, 'panelRef'> {
  tiles: Tiles;
}

// Memoized, because the mutation hooks render their component several times for each tap.
const QuickSalePanel = memo(({ tiles, sellProduct, failedProductKeys }: QuickSalePanelProps) => {
  const { t } = useTranslation();
  const { paymentMethod, changePaymentMethod } = useDefaultPaymentMethod();

  async function selectPaymentMethod(method: PaymentMethod | null) {
    if (!(await changePaymentMethod(method))) {
      showErrorToast(t('common.saveFailed'));
    }
  }

  function renderTile(index: number) {
    const product = tiles[index];
    if (!product) {
      return index === tiles.indexOf(null) ? <NewProductTile /> : <FreeTile />;
    }
    return (
      <QuickSaleTile
        product={product}
        hasFailed={failedProductKeys.includes(product.productKey)}
        onPress={() => sellProduct(product, paymentMethod)}
      />
    );
  }

  const header = (
    <Header>
      <Text role="heading" weight="bold">
        {t('dashboard.quickSale.title')}
      </Text>
      <PaymentMethodChips isCompact value={paymentMethod} onChange={selectPaymentMethod} />
    </Header>
  );
  return <QuickSaleGrid header={header} renderTile={renderTile} />;
});

const Header = styled(SpreadRow)`
  flex-wrap: wrap;
  gap: 0;
`;
