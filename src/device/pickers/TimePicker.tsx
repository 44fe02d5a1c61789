import { getTimePart } from '../../domain/localDate';
import type { TimePickerProps } from '../../services/appServices';
import { NativePicker } from './NativePicker';

/** The native picker needs an instant. Any day serves, because in UTC every time of day exists. */
const REFERENCE_DATE = '2001-01-01';

export function TimePicker({ value, onConfirm, ...pickerProps }: TimePickerProps) {
  return (
    <NativePicker
      {...pickerProps}
      mode="time"
      timeZoneName="UTC"
      value={new Date(`${REFERENCE_DATE}T${value}:00Z`)}
      onConfirm={date => onConfirm(getTimePart(date.toISOString()))}
    />
  );
}
