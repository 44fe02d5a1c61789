import { memo } from 'react';
import { Card } from '../../../components/ui/Card';
import { RowGroup } from '../../../components/ui/RowGroup';
import type { Currency } from '../../../domain/currency';
import type { Product } from '../../../domain/product';
import type { SaleEntry } from '../saleEntry';
import type { SaleForm } from '../saleFormSchema';
import { CategoryField } from './CategoryField';
import { NoteField } from './NoteField';
import { PaymentMethodField } from './PaymentMethodField';
import { PriceFields } from './PriceFields';
import { ProductField } from './ProductField';
import { SoldAtField } from './SoldAtField';

interface SaleFieldsProps {
  form: SaleForm;
  entry: SaleEntry;
  currency: Currency;
  onSelectProduct(product: Product): void;
}

// Memoized, because the editor renders twice during a save. Each field subscribes to its own state.
export const SaleFields = memo(({ form, entry, currency, onSelectProduct }: SaleFieldsProps) => (
  <>
    <Card>
      <ProductField form={form} entry={entry} onSelectProduct={onSelectProduct} />
      <PriceFields form={form} currency={currency} />
      <CategoryField form={form} />
      <PaymentMethodField form={form} />
    </Card>
    <RowGroup>
      <SoldAtField form={form} />
      <NoteField form={form} />
    </RowGroup>
  </>
));
