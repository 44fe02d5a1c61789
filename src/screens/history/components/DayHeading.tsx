import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill, Row } from '../../../components/layout/Flex';
import { Text } from '../../../components/ui/Text';
import type { DailyTotals } from '../../../domain/totals';
import { useFormatter, useToday } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';
import { textSizes } from '../../../theme/typography';

/** With larger text, the amount would leave no room for the date. */
const MAX_FONT_SCALE = textSizes.title.maxScale;

interface DayHeadingProps {
  totals: DailyTotals;
  height: number;
}

export const DayHeading = memo(({ totals, height }: DayHeadingProps) => {
  const { t } = useTranslation();
  const { formatRelativeDate, formatMoney } = useFormatter();
  const dateText = formatRelativeDate(totals.date, useToday(), 'weekdayDayMonth');
  const countText = t('common.saleCount', { count: totals.saleCount });
  const amountText = formatMoney(totals.revenueMinor);

  return (
    <Container
      accessible
      role="heading"
      aria-label={`${dateText}, ${countText}, ${amountText}`}
      $gap="sm"
      style={{ height }}
    >
      <Labels style={{ rowGap: height }}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} weight="bold" numberOfLines={1}>
          {dateText}
        </Text>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} size="caption" color="textSecondary">
          {countText}
        </Text>
      </Labels>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} weight="bold">
        {amountText}
      </Text>
    </Container>
  );
});

// Opaque, because rows scroll under it.
const Container = styled(Row)`
  align-items: stretch;
  padding: ${spacing.md}px ${spacing.xs}px 0;
  background-color: ${selectColor('background')};
`;

// A count that does not fit wraps out of view, rather than being cut in the middle.
const Labels = styled(Fill)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: ${spacing.sm}px;
  overflow: hidden;
`;
