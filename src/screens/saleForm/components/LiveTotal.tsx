import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useIsKeyboardVisible } from '../../../components/layout/useIsKeyboardVisible';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { Text } from '../../../components/ui/Text';
import type { Currency } from '../../../domain/currency';
import { calculateLineTotal } from '../../../domain/money';
import { useFormatter } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';
import { createAmountTextSchema, quantityTextSchema, type SaleForm } from '../saleFormSchema';

/** Below this window height, the keyboard leaves no room for both the large total and a field. */
const SHORT_WINDOW_HEIGHT = 760;

export function LiveTotal({ form, currency }: { form: SaleForm; currency: Currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatInteger } = useFormatter();
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() && windowHeight < SHORT_WINDOW_HEIGHT;
  const [amountText, quantityText] = useWatch({
    control: form.control,
    name: ['amountText', 'quantityText'],
  });

  const unitAmountMinor = createAmountTextSchema(currency).safeParse(amountText).data ?? 0;
  const quantity = quantityTextSchema.safeParse(quantityText).data ?? 0;
  const lineTotalMinor = calculateLineTotal({ unitAmountMinor, quantity });

  return (
    <Container
      accessible
      aria-label={`${t('saleForm.total')}, ${formatMoney(lineTotalMinor)}`}
      $isCompact={isCompact}
    >
      <AmountFigure
        amountMinor={lineTotalMinor}
        size={isCompact ? 'body' : 'display'}
        color="onGradient"
        align="center"
      />
      {!isCompact && (
        <Text size="label" color="onGradient" align="center">
          {formatInteger(quantity)} × {formatMoney(unitAmountMinor)}
        </Text>
      )}
    </Container>
  );
}

const Container = styled.View<{ $isCompact: boolean }>`
  padding: 0 ${spacing.sm}px ${({ $isCompact }) => ($isCompact ? 0 : spacing.sm)}px;
`;
