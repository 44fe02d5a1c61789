import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import { InlineError } from '../../../components/forms/InlineError';
import { useIsKeyboardVisible } from '../../../components/layout/useIsKeyboardVisible';
import { Button } from '../../../components/ui/Button';
import {
  CURRENCY_POSITIONS,
  currencySchema,
  PRESET_CURRENCY_SYMBOLS,
} from '../../../domain/currency';
import { normalizeName } from '../../../domain/text';
import { useSettings } from '../../../state/contexts';
import { SheetNotice } from '../components/SheetNotice';
import { CurrencyExample } from './CurrencyExample';
import type { CurrencyChoice } from './formatCurrencyExample';
import { OptionGrid } from './OptionGrid';

type SymbolOption = (typeof PRESET_CURRENCY_SYMBOLS)[number] | 'custom';

interface CurrencyFormProps {
  errorMessage: string | undefined;
  onSubmit(choice: CurrencyChoice): Promise<void>;
}

function getSymbolOption(currencySymbol: string): SymbolOption {
  return PRESET_CURRENCY_SYMBOLS.find(symbol => symbol === currencySymbol) ?? 'custom';
}

export function CurrencyForm({ errorMessage, onSubmit }: CurrencyFormProps) {
  const { t } = useTranslation();
  const { currencySymbol: storedSymbol, currencyPosition: storedPosition } = useSettings();
  const [symbolOption, setSymbolOption] = useState(getSymbolOption(storedSymbol));
  const form = useForm({
    resolver: zodResolver(currencySchema),
    defaultValues: { currencySymbol: storedSymbol, currencyPosition: storedPosition },
    mode: 'onChange',
  });
  const { currencySymbol, currencyPosition } = form.watch();
  // The symbols are hidden while the owner types, so that the field stays above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();

  function selectSymbolOption(option: SymbolOption) {
    if (option !== symbolOption) {
      setSymbolOption(option);
      form.setValue('currencySymbol', option === 'custom' ? '' : option);
      form.clearErrors();
    }
  }

  return (
    <>
      <CurrencyExample
        currencySymbol={normalizeName(currencySymbol)}
        currencyPosition={currencyPosition}
      />
      {!isKeyboardVisible && (
        <OptionGrid<SymbolOption>
          label={t('settings.currency.symbol')}
          options={[
            ...PRESET_CURRENCY_SYMBOLS.map(value => ({ value, label: value })),
            { value: 'custom', label: t('settings.currency.custom') },
          ]}
          value={symbolOption}
          onChange={selectSymbolOption}
        />
      )}
      {symbolOption === 'custom' && (
        <FormTextField
          control={form.control}
          name="currencySymbol"
          label={t('settings.currency.customSymbol')}
          isLabelHidden
          placeholder={t('settings.currency.customSymbolPlaceholder')}
          autoFocus={currencySymbol === ''}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      <OptionGrid
        label={t('settings.currency.position')}
        options={CURRENCY_POSITIONS.map(value => ({
          value,
          label: t(`settings.currency.positions.${value}`),
        }))}
        value={currencyPosition}
        onChange={position => form.setValue('currencyPosition', position)}
      />
      <SheetNotice message={t('settings.currency.notice')} />
      <InlineError message={errorMessage} />
      <Button label={t('common.save')} onPress={form.handleSubmit(onSubmit)} />
    </>
  );
}
