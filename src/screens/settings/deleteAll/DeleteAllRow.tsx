import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../components/SettingsRow';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="trash"
        iconColor="danger"
        title={t('settings.deleteAll.title')}
        titleColor="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteAllDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
