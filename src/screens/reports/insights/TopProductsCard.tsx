import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { ProductTotals } from '../../../domain/totals';
import { RankedBar } from '../components/RankedBar';

export function TopProductsCard({ products }: { products: readonly ProductTotals[] }) {
  const { t } = useTranslation();
  const maxQuantity = Math.max(...products.map(product => product.quantity));

  return (
    <Card>
      <Text role="heading" weight="bold">
        {t('reports.insights.topProducts')}
      </Text>
      {products.map(({ productName, quantity, revenueMinor }, index) => (
        <RankedBar
          key={productName}
          name={productName}
          detail={t('reports.insights.quantitySold', { quantity })}
          revenueMinor={revenueMinor}
          fraction={quantity / maxQuantity}
          color={index === 0 ? 'accent' : 'accentMuted'}
        />
      ))}
    </Card>
  );
}
