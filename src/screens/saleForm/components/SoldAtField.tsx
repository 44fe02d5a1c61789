import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { ValidationMessage } from '../../../components/forms/ValidationMessage';
import { Row, SpreadRow } from '../../../components/layout/Flex';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import {
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  replaceDatePart,
  replaceTimePart,
} from '../../../domain/localDate';
import { useFormatter, useServices } from '../../../state/contexts';
import { useNow } from '../../../state/useNow';
import { spacing } from '../../../theme/metrics';
import type { SaleForm } from '../saleFormSchema';

type PickerKind = 'date' | 'time';

export function SoldAtField({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const { DatePicker, TimePicker } = useServices();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name: 'soldAt' });
  const [pickerKind, setPickerKind] = useState<PickerKind | null>(null);
  const now = useNow();

  const soldAt = field.value ?? now;
  const dateText = formatRelativeDate(getDatePart(soldAt), getDatePart(now), 'dayShortMonth');
  const timeText = formatTime(getTimePart(soldAt));

  function openPicker(kind: PickerKind) {
    Keyboard.dismiss();
    setPickerKind(kind);
  }

  function closePicker() {
    setPickerKind(null);
  }

  function setSoldAt(newSoldAt: LocalDateTime) {
    form.setValue('soldAt', newSoldAt, { shouldDirty: true, shouldValidate: true });
  }

  function confirmDate(date: LocalDate) {
    closePicker();
    if (date !== getDatePart(soldAt)) {
      // Moving yesterday at 23:00 to today would otherwise give a time in the future.
      const movedSoldAt = replaceDatePart(soldAt, date);
      setSoldAt(movedSoldAt > now ? now : movedSoldAt);
    }
  }

  function confirmTime(time: LocalTime) {
    closePicker();
    if (time !== getTimePart(soldAt)) {
      setSoldAt(replaceTimePart(soldAt, time));
    }
  }

  return (
    <Container>
      <SpreadRow>
        <Row $gap="md">
          <Icon name="calendar-outline" color="accent" />
          <Text>{t('saleForm.date')}</Text>
        </Row>
        <Chips>
          <Chip
            label={dateText}
            accessibilityLabel={`${t('saleForm.date')}, ${dateText}`}
            onPress={() => openPicker('date')}
          />
          <Chip
            label={timeText}
            accessibilityLabel={`${t('saleForm.time')}, ${timeText}`}
            color={fieldState.invalid ? 'danger' : 'text'}
            onPress={() => openPicker('time')}
          />
        </Chips>
      </SpreadRow>
      <ValidationMessage error={fieldState.error} />
      {pickerKind === 'date' && (
        <DatePicker
          title={t('saleForm.date')}
          value={getDatePart(soldAt)}
          maximumDate={getDatePart(now)}
          onConfirm={confirmDate}
          onCancel={closePicker}
        />
      )}
      {pickerKind === 'time' && (
        <TimePicker
          title={t('saleForm.time')}
          value={getTimePart(soldAt)}
          onConfirm={confirmTime}
          onCancel={closePicker}
        />
      )}
    </Container>
  );
}

const Container = styled.View`
  padding: ${spacing.xs}px ${spacing.lg}px;
`;

const Chips = styled(ChipGroup)`
  flex: 1;
  justify-content: flex-end;
`;
