import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Fill, Row } from '../../components/layout/Flex';
import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/ui/Button';
import type { NativePickerProps } from './nativePickerProps';

export function IosPickerSheet({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: NativePickerProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const isCalendar = pickerProps.mode === 'date';

  return (
    <Sheet title={title} onClose={onCancel}>
      <PickerArea>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={title}
          value={selectedDate}
          display={isCalendar ? 'inline' : 'spinner'}
          // A locale would override the device's 12- or 24-hour setting in the time picker.
          locale={isCalendar ? i18n.language : undefined}
          themeVariant={theme.name}
          accentColor={theme.colors.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </PickerArea>
      <Row $gap="md">
        <Fill>
          <Button variant="tonal" label={t('common.cancel')} onPress={onCancel} />
        </Fill>
        <Fill>
          <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
        </Fill>
      </Row>
    </Sheet>
  );
}

const PickerArea = styled.View`
  align-items: center;
`;
