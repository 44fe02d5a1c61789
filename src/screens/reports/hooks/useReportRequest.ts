import { useState } from 'react';
import type { LocalDate } from '../../../domain/localDate';
import type { DateRange } from '../../../domain/period';
import {
  createCustomReportRequest,
  createReportRequest,
  type ReportRangeType,
} from '../../../domain/report';
import { useToday } from '../../../state/contexts';

export function useReportRequest() {
  const today = useToday();
  const [rangeType, setRangeType] = useState<ReportRangeType>('monthly');
  // `null` stands for today, so that the report moves to the new day at midnight.
  const [pastAnchorDate, setPastAnchorDate] = useState<LocalDate | null>(null);
  const [customRange, setCustomRange] = useState<DateRange>({ start: today, end: today });

  const anchorDate = pastAnchorDate ?? today;
  const request =
    rangeType === 'custom'
      ? createCustomReportRequest(customRange)
      : createReportRequest(rangeType, anchorDate);

  function selectRangeType(newRangeType: ReportRangeType) {
    if (newRangeType === 'custom') {
      setCustomRange({ start: request.start, end: request.end < today ? request.end : today });
    }
    setRangeType(newRangeType);
  }

  function setAnchorDate(date: LocalDate) {
    setPastAnchorDate(date < today ? date : null);
  }

  return { request, anchorDate, selectRangeType, setAnchorDate, setCustomRange };
}
