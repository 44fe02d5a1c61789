import type { PropsWithChildren } from 'react';
import { getDatePart } from '../../domain/localDate';
import { TodayContext } from '../../state/contexts';
import { useNow } from '../../state/useNow';

export function TodayProvider({ children }: PropsWithChildren) {
  return <TodayContext value={getDatePart(useNow())}>{children}</TodayContext>;
}
