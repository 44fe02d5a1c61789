import { type PropsWithChildren, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import type { LocalDate } from '../../../domain/localDate';
import { useServices, useToday } from '../../../state/contexts';

interface DatePickerButtonProps {
  title: string;
  /** What a screen reader says after the title. */
  valueText: string;
  date: LocalDate;
  onChange(date: LocalDate): void;
  style?: StyleProp<ViewStyle>;
}

/** Opens the system's date picker, up to today. */
export function DatePickerButton(props: PropsWithChildren<DatePickerButtonProps>) {
  const { title, valueText, date, onChange, style, children } = props;
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(newDate: LocalDate) {
    setIsPickerOpen(false);
    onChange(newDate);
  }

  return (
    <>
      <ScalePressable
        aria-label={`${title}, ${valueText}`}
        style={style}
        onPress={() => setIsPickerOpen(true)}
      >
        {children}
      </ScalePressable>
      {isPickerOpen && (
        <DatePicker
          title={title}
          value={date}
          maximumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
