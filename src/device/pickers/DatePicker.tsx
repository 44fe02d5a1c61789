import { getDatePart, type LocalDate } from '../../domain/localDate';
import type { DatePickerProps } from '../../services/appServices';
import { toDeviceDateTime, toEpochMs } from '../deviceTime';
import { NativePicker } from './NativePicker';

/** Uses noon, because daylight saving skips midnight in some time zones. */
function toPickerDate(date: LocalDate): Date {
  return new Date(toEpochMs(`${date}T12:00:00`));
}

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...pickerProps
}: DatePickerProps) {
  return (
    <NativePicker
      {...pickerProps}
      mode="date"
      value={toPickerDate(value)}
      minimumDate={minimumDate === undefined ? undefined : toPickerDate(minimumDate)}
      maximumDate={toPickerDate(maximumDate)}
      onConfirm={date => onConfirm(getDatePart(toDeviceDateTime(date.getTime())))}
    />
  );
}
