import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { PeriodStepper } from '../../../components/forms/PeriodStepper';
import { Row } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { LocalDate } from '../../../domain/localDate';
import { type Period, resolvePeriod, shiftPeriod } from '../../../domain/period';
import { capitalizeText } from '../../../i18n/dateFormat';
import { useFormatter, useToday } from '../../../state/contexts';
import { sizes } from '../../../theme/metrics';
import { DatePickerButton } from './DatePickerButton';

interface AnchorDateControlProps {
  period: Period;
  onChange(anchorDate: LocalDate): void;
}

export function AnchorDateControl({ period, onChange }: AnchorDateControlProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const today = useToday();

  const range = resolvePeriod(period);
  const anchorText = formatDate(period.anchorDate, 'dayMonthYear');
  const rangeText =
    period.unit === 'day'
      ? capitalizeText(formatDate(range.start, 'weekdayDayMonth'))
      : formatDateRange(range);

  return (
    <PeriodStepper
      isNextDisabled={range.end >= today}
      onShift={unitCount => onChange(shiftPeriod(period, unitCount, today).anchorDate)}
    >
      <AnchorButton
        title={t('reports.anchorDate')}
        valueText={`${anchorText}, ${rangeText}`}
        date={period.anchorDate}
        onChange={onChange}
      >
        <AnchorRow $gap="sm">
          <Icon name="calendar-outline" size={18} color="accent" />
          <Text weight="bold" align="center" numberOfLines={2}>
            {anchorText}
          </Text>
        </AnchorRow>
        <Text size="caption" color="textSecondary" align="center">
          {rangeText}
        </Text>
      </AnchorButton>
    </PeriodStepper>
  );
}

const AnchorButton = styled(DatePickerButton)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

const AnchorRow = styled(Row)`
  justify-content: center;
`;
