import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Bar, BarChart } from '../../../components/charts/BarChart';
import { Column, Fill, Row, SpreadRow } from '../../../components/layout/Flex';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { SaleTotals } from '../../../domain/money';
import { useFormatter } from '../../../state/contexts';

const PLOT_HEIGHT = 88;

/** `saleCount` has a fraction when it is an average. */
export interface ChartPoint extends SaleTotals {
  label: string;
  axisLabel: string;
}

export interface ChartCardProps {
  title: string;
  points: readonly ChartPoint[];
  /** The field that sets the height of the bars. */
  measure: keyof SaleTotals;
  maxAxisLabelCount: number;
}

/** A bar chart under the figures of one bar: the highest, until another one is tapped. */
export function ChartCard({ title, points, measure, maxAxisLabelCount }: ChartCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [tappedLabel, setTappedLabel] = useState<string | null>(null);

  const peak = points.reduce((max, point) => (point[measure] > max[measure] ? point : max));
  const selected = points.find(point => point.label === tappedLabel) ?? peak;
  const labelStep = Math.ceil(points.length / maxAxisLabelCount);
  const labelOffset = Math.floor((labelStep - 1) / 2);
  const formatSaleCount = ({ saleCount }: SaleTotals) =>
    t('common.saleCount', { count: Math.round(saleCount) });

  const bars = points.map((point, index): Bar => ({
    key: point.label,
    value: point[measure],
    axisLabel: index % labelStep === labelOffset ? point.axisLabel : undefined,
    accessibilityLabel: `${point.label}, ${formatMoney(point.revenueMinor)}, ${formatSaleCount(point)}`,
    isHighlighted: point === selected,
  }));

  return (
    <Card role="figure" aria-label={title}>
      <SpreadRow>
        <Text role="heading" weight="bold" numberOfLines={2}>
          {title}
        </Text>
        {selected[measure] === peak[measure] && (
          <Row $gap="xs">
            <Icon name="trending-up" size={16} color="accentText" />
            <Text size="caption" weight="medium" color="accentText">
              {t('reports.insights.peak')}
            </Text>
          </Row>
        )}
      </SpreadRow>
      <Column accessible>
        <Text size="caption" color="textSecondary">
          {selected.label}
        </Text>
        <SpreadRow>
          <Fill>
            {measure === 'revenueMinor' ? (
              <AmountFigure amountMinor={selected.revenueMinor} size="heading" />
            ) : (
              <Text size="heading" weight="bold">
                {formatSaleCount(selected)}
              </Text>
            )}
          </Fill>
          <Text size="label" color="textSecondary">
            {measure === 'revenueMinor'
              ? formatSaleCount(selected)
              : formatMoney(selected.revenueMinor)}
          </Text>
        </SpreadRow>
      </Column>
      <BarChart bars={bars} plotHeight={PLOT_HEIGHT} onBarPress={setTappedLabel} />
    </Card>
  );
}
