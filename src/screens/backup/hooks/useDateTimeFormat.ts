import { useTranslation } from 'react-i18next';
import { getDatePart, getTimePart, type LocalDateTime } from '../../../domain/localDate';
import { useFormatter } from '../../../state/contexts';

/** Returns a function that writes "22 January 2027 at 14:32". */
export function useDateTimeFormat() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();

  return (dateTime: LocalDateTime) =>
    t('backup.dateTime', {
      date: formatDate(getDatePart(dateTime), 'dayMonthYear'),
      time: formatTime(getTimePart(dateTime)),
    });
}
