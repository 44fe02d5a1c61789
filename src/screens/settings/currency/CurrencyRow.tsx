import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlays/Sheet';
import { useSettings } from '../../../state/contexts';
import { SettingsRow } from '../components/SettingsRow';
import { useSettingsSheet } from '../useSettingsSheet';
import { CurrencyForm } from './CurrencyForm';
import { formatCurrencyExample } from './formatCurrencyExample';

export function CurrencyRow() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { isOpen, errorMessage, openSheet, closeSheet, saveChanges } = useSettingsSheet();

  return (
    <>
      <SettingsRow
        icon="cash"
        iconColor="green"
        title={t('settings.currency.title')}
        value={formatCurrencyExample(settings, settings.language)}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={t('settings.currency.title')} onClose={closeSheet}>
          <CurrencyForm errorMessage={errorMessage} onSubmit={saveChanges} />
        </Sheet>
      )}
    </>
  );
}
