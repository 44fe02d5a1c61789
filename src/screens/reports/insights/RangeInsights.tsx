import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { Card } from '../../../components/ui/Card';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Skeleton } from '../../../components/ui/Skeleton';
import type { DateRange } from '../../../domain/period';
import { useGetReportInsightsQuery } from '../../../state/reportApi';
import { Mask } from '../components/Mask';
import { InsightCards } from './InsightCards';

const SKELETON_CARD_HEIGHTS = [229, 274, 229, 229];

interface RangeInsightsProps {
  range: DateRange;
  isPaused: boolean;
}

/**
 * The slow part of the screen. So that it never delays the summary, its query waits for it, and
 * the previous charts stay mounted under a mask until a deferred render replaces them.
 */
export function RangeInsights({ range, isPaused }: RangeInsightsProps) {
  const { data, currentData, isError, refetch } = useGetReportInsightsQuery(range, {
    skip: isPaused,
  });
  const insights = useDeferredValue(data);
  const isLoading = insights === undefined || insights !== currentData;

  if (isError) {
    return (
      <Card>
        <ErrorState onRetry={refetch} />
      </Card>
    );
  }
  return (
    <View>
      <Mask isMasked={isLoading}>{insights && <InsightCards insights={insights} />}</Mask>
      {isLoading && (
        <SkeletonArea style={insights && StyleSheet.absoluteFill}>
          <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />
        </SkeletonArea>
      )}
    </View>
  );
}

const SkeletonArea = styled.View`
  overflow: hidden;
`;
