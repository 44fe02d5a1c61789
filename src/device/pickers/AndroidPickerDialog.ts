import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '../../services/logError';
import { deviceLocale } from '../deviceLocale';
import type { NativePickerProps } from './nativePickerProps';

const MONDAY = 1;

/** The library's own component is not used: it reopens the dialog whenever a callback changes. */
export function AndroidPickerDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZoneName,
  onConfirm,
  onCancel,
}: NativePickerProps) {
  const { t } = useTranslation();

  const openDialog = useEffectEvent((onClose: (date: Date | null) => void) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName,
      firstDayOfWeek: MONDAY,
      is24Hour: deviceLocale.uses24HourClock(),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onClose(date),
      onDismiss: () => onClose(null),
      onError: error => {
        logError(error);
        onClose(null);
      },
    });
  });
  const reportResult = useEffectEvent((date: Date | null) => (date ? onConfirm(date) : onCancel()));

  useEffect(() => {
    let isOpen = true;
    openDialog(date => {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode).catch(logError);
      }
    };
  }, [mode]);

  return null;
}
