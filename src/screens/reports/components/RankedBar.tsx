import styled from 'styled-components/native';
import { Column, Row } from '../../../components/layout/Flex';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useFormatter } from '../../../state/contexts';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';

interface RankedBarProps {
  name: string;
  detail: string;
  revenueMinor: number;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  color: ColorName;
}

export function RankedBar({ name, detail, revenueMinor, fraction, color }: RankedBarProps) {
  const revenueText = useFormatter().formatMoney(revenueMinor);

  return (
    <Column $gap="xs" accessible aria-label={`${name}, ${detail}, ${revenueText}`}>
      <Labels>
        <Name $gap="sm">
          <Text size="label" weight="medium" numberOfLines={1}>
            {name}
          </Text>
          <Text size="caption" color="textSecondary">
            {detail}
          </Text>
        </Name>
        <Text size="label" weight="medium">
          {revenueText}
        </Text>
      </Labels>
      <ProgressBar fraction={fraction} color={color} />
    </Column>
  );
}

const Labels = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
  column-gap: ${spacing.md}px;
`;

/** An amount that would leave the name less than this basis wraps to its own line. */
const Name = styled(Row)`
  flex: 1 1 45%;
`;
