import type { PickerProps } from '../../services/appServices';

export interface NativePickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
  /** Defaults to the device's time zone. */
  timeZoneName?: string;
}
