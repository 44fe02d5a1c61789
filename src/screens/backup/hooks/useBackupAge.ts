import { useTranslation } from 'react-i18next';
import { countDaysSince } from '../../../domain/backup';
import { useSettings, useToday } from '../../../state/contexts';

/** Returns text such as "3 days ago", or `null` before the first backup. */
export function useBackupAge(): string | null {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const today = useToday();

  return lastBackupAt && t('backup.age.days', { count: countDaysSince(lastBackupAt, today) });
}
