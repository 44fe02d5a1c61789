import type { HourTotals } from '../../../domain/busiestTimes';
import { useFormatter } from '../../../state/contexts';
import { ChartCard, type ChartCardProps } from './ChartCard';

const MAX_AXIS_LABEL_COUNT = 4;

interface HourCardProps extends Pick<ChartCardProps, 'title' | 'measure'> {
  hourTotals: readonly HourTotals[];
}

export function HourCard({ hourTotals, ...cardProps }: HourCardProps) {
  const { formatTime } = useFormatter();
  const formatHour = (hour: number) => formatTime(`${String(hour % 24).padStart(2, '0')}:00`);

  return (
    <ChartCard
      {...cardProps}
      maxAxisLabelCount={MAX_AXIS_LABEL_COUNT}
      points={hourTotals.map(({ hour, ...totals }) => ({
        ...totals,
        label: `${formatHour(hour)} – ${formatHour(hour + 1)}`,
        axisLabel: formatHour(hour),
      }))}
    />
  );
}
