import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ScreenColumn } from '../../../components/layout/Screen';
import { TabTitle } from '../../../components/layout/TabScreen';
import { useIsKeyboardVisible } from '../../../components/layout/useIsKeyboardVisible';
import { useIsWindowShort } from '../../../components/layout/useIsWindowShort';
import { spacing } from '../../../theme/metrics';
import type { HistoryPeriod } from '../hooks/useHistoryFilter';
import { PeriodControl } from './PeriodControl';
import { SearchField } from './SearchField';

interface HistoryHeaderProps {
  period: HistoryPeriod;
  searchText: string;
  onPeriodChange(period: HistoryPeriod): void;
  onSearchTextChange(searchText: string): void;
}

/** Hides the title in a short window or while the owner types, and the period when both apply. */
export function HistoryHeader(props: HistoryHeaderProps) {
  const { period, searchText, onPeriodChange, onSearchTextChange } = props;
  const { t } = useTranslation();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isTyping = useIsKeyboardVisible() && isSearchFocused;
  const isWindowShort = useIsWindowShort();

  return (
    <ScreenColumn>
      {!isWindowShort && !isTyping && <TabTitle title={t('common.tabs.History')} />}
      <Controls $isCompact={isWindowShort}>
        {!(isWindowShort && isTyping) && (
          <PeriodControl period={period} onChange={onPeriodChange} />
        )}
        <SearchField
          value={searchText}
          isFocused={isSearchFocused}
          onChangeText={onSearchTextChange}
          onFocusChange={setIsSearchFocused}
        />
      </Controls>
    </ScreenColumn>
  );
}

const Controls = styled.View<{ $isCompact: boolean }>`
  gap: ${({ $isCompact }) => ($isCompact ? spacing.xs : spacing.sm)}px;
  padding-top: ${({ $isCompact }) => ($isCompact ? spacing.xs : 0)}px;
`;
