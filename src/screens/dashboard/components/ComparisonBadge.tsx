import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { radius, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';
import type { MonthComparison, Trend } from '../hooks/useMonthComparison';

const TREND_ICONS: Record<Trend, IconName> = {
  up: 'trending-up',
  down: 'trending-down',
  flat: 'arrow-forward',
};

export function ComparisonBadge({ trend, percentText, rangeText }: MonthComparison) {
  return (
    <Row $gap="sm">
      <Pill $gap="xs">
        <Icon name={TREND_ICONS[trend]} size={14} color="onGradient" />
        <Text size="caption" weight="medium" color="onGradient">
          {percentText}
        </Text>
      </Pill>
      <Text size="caption" color="onGradient" numberOfLines={2}>
        {rangeText}
      </Text>
    </Row>
  );
}

const Pill = styled(Row)`
  min-height: ${spacing.xxl}px;
  padding: 0 ${spacing.sm}px;
  border-radius: ${radius.round}px;
  background-color: ${selectColor('gradientBadge')};
`;
