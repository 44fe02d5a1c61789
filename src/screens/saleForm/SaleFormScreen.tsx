import { useState } from 'react';
import { Keyboard } from 'react-native';
import { createId } from '../../domain/createId';
import { useSettings } from '../../state/contexts';
import type { StackRouteProps } from '../../types/navigation';
import { SaleEditor } from './components/SaleEditor';
import type { SaleEntry } from './saleEntry';

export function SaleFormScreen({ route }: StackRouteProps<'SaleForm'>) {
  const { defaultPaymentMethod } = useSettings();
  const { sale, product } = route.params ?? {};
  const [entry, setEntry] = useState<SaleEntry>(() =>
    sale
      ? {
          saleId: sale.id,
          paymentMethod: sale.paymentMethod,
          soldAt: sale.soldAt,
          editedSale: sale,
        }
      : { saleId: createId(), paymentMethod: defaultPaymentMethod, soldAt: null, product },
  );

  return (
    <SaleEditor
      key={entry.saleId}
      entry={entry}
      onAddAnother={({ paymentMethod, soldAt }) => {
        Keyboard.dismiss();
        setEntry({ saleId: createId(), paymentMethod, soldAt, followsSavedSale: true });
      }}
    />
  );
}
