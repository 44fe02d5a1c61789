import { type ComponentProps, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../src/components/overlays/Sheet';
import { Button } from '../../src/components/ui/Button';
import type { DatePickerProps, PickerProps, TimePickerProps } from '../../src/services/appServices';

type InputSheetProps = PickerProps<string> & Pick<ComponentProps<'input'>, 'type' | 'min' | 'max'>;

function InputSheet({ title, value, onConfirm, onCancel, ...inputProps }: InputSheetProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue() {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        {...inputProps}
        ref={inputRef}
        className="picker-input"
        aria-label={title}
        defaultValue={value}
        required
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}

export function DatePicker({ minimumDate, maximumDate, ...pickerProps }: DatePickerProps) {
  return <InputSheet {...pickerProps} type="date" min={minimumDate} max={maximumDate} />;
}

export function TimePicker(pickerProps: TimePickerProps) {
  return <InputSheet {...pickerProps} type="time" />;
}
