import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/forms/OptionList';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { LocalDate } from '../../../domain/localDate';
import { createReportRequest, type ReportRangeType } from '../../../domain/report';
import { useFormatter } from '../../../state/contexts';

const SEGMENT_RANGE_TYPES = ['daily', 'weekly', 'monthly'] as const;
const SHEET_OPTIONS = [
  { value: 'quarterly', icon: 'pie-chart-outline' },
  { value: 'yearly', icon: 'calendar-outline' },
  { value: 'custom', icon: 'options-outline' },
] as const;

interface RangeTypeControlProps {
  rangeType: ReportRangeType;
  anchorDate: LocalDate;
  onChange(rangeType: ReportRangeType): void;
}

/** The last segment opens the other range types, and takes the name of the one that is chosen. */
export function RangeTypeControl({ rangeType, anchorDate, onChange }: RangeTypeControlProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedSegment = SEGMENT_RANGE_TYPES.find(type => type === rangeType) ?? 'more';
  const getLabel = (type: ReportRangeType) => t(`reports.rangeTypes.${type}`);

  function listSheetOptions(): Option<ReportRangeType>[] {
    return SHEET_OPTIONS.map(({ value, icon }) => ({
      value,
      icon,
      label: getLabel(value),
      description:
        value === 'custom'
          ? t('reports.customDescription')
          : formatDateRange(createReportRequest(value, anchorDate)),
    }));
  }

  function selectSheetOption(type: ReportRangeType) {
    setIsSheetOpen(false);
    onChange(type);
  }

  return (
    <>
      <SegmentedControl
        label={t('reports.rangeType')}
        options={[
          ...SEGMENT_RANGE_TYPES.map(value => ({ value, label: getLabel(value) })),
          {
            value: 'more',
            label: selectedSegment === 'more' ? getLabel(rangeType) : t('reports.more'),
          },
        ]}
        value={selectedSegment}
        onChange={segment => (segment === 'more' ? setIsSheetOpen(true) : onChange(segment))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('reports.moreRanges')}
          options={listSheetOptions()}
          value={rangeType}
          onChange={selectSheetOption}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
