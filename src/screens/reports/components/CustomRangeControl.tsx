import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill, Row } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { DateRange } from '../../../domain/period';
import { moveRangeBound } from '../../../domain/report';
import { useFormatter } from '../../../state/contexts';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';
import { DatePickerButton } from './DatePickerButton';

const BOUNDS = ['start', 'end'] as const;

interface CustomRangeControlProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function CustomRangeControl({ range, onChange }: CustomRangeControlProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <Row $gap="md">
      {BOUNDS.map(bound => (
        <Fill key={bound}>
          <BoundButton
            title={t(`reports.bounds.${bound}`)}
            valueText={formatDate(range[bound], 'dayMonthYear')}
            date={range[bound]}
            onChange={date => onChange(moveRangeBound(range, bound, date))}
          >
            <Fill>
              <Text size="micro" color="textSecondary">
                {t(`reports.bounds.${bound}`)}
              </Text>
              <Text size="label" weight="bold">
                {formatDate(range[bound], 'dayShortMonthYear')}
              </Text>
            </Fill>
            <Icon name="calendar-outline" size={18} color="accent" />
          </BoundButton>
        </Fill>
      ))}
    </Row>
  );
}

const BoundButton = styled(DatePickerButton)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surface')};
`;
