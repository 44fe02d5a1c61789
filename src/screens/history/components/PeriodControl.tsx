import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { PeriodStepper } from '../../../components/forms/PeriodStepper';
import { Row } from '../../../components/layout/Flex';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import {
  containsDate,
  HISTORY_PERIOD_UNITS,
  resolvePeriod,
  shiftPeriod,
} from '../../../domain/period';
import { useFormatter, useToday } from '../../../state/contexts';
import { sizes } from '../../../theme/metrics';
import { textSizes } from '../../../theme/typography';
import { formatPeriodTitle } from '../formatPeriodTitle';
import type { HistoryPeriod } from '../hooks/useHistoryFilter';

/** The control never scrolls, so larger text would leave too little of the list. */
const MAX_FONT_SCALE = textSizes.title.maxScale;

interface PeriodControlProps {
  period: HistoryPeriod;
  onChange(period: HistoryPeriod): void;
}

// Memoized, because the header renders for each keystroke of a search.
export const PeriodControl = memo(({ period, onChange }: PeriodControlProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isCurrentPeriod = containsDate(resolvePeriod(period), today);
  const title = formatPeriodTitle(period, today, formatDate);
  const backLabel = t(`history.backToCurrentPeriod.${period.unit}`);

  const titleText = (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} weight="bold" align="center">
      {title}
    </Text>
  );

  return (
    <>
      <SegmentedControl
        label={t('history.periodUnit')}
        options={HISTORY_PERIOD_UNITS.map(value => ({ value, label: t(`history.units.${value}`) }))}
        value={period.unit}
        onChange={unit => onChange({ ...period, unit })}
      />
      <PeriodStepper
        isNextDisabled={isCurrentPeriod}
        onShift={unitCount => onChange(shiftPeriod(period, unitCount, today))}
      >
        {isCurrentPeriod ? (
          <Description accessible>
            {titleText}
            <Text maxFontSizeMultiplier={MAX_FONT_SCALE} size="caption" color="textSecondary">
              {t(`history.currentPeriod.${period.unit}`)}
            </Text>
          </Description>
        ) : (
          <ScalePressable
            aria-label={`${title}, ${backLabel}`}
            onPress={() => onChange({ ...period, anchorDate: today })}
          >
            <Description>
              {titleText}
              <Row $gap="xs">
                <Text
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  size="caption"
                  weight="medium"
                  color="accentText"
                  numberOfLines={2}
                >
                  {backLabel}
                </Text>
                <Icon name="return-down-forward" size={14} color="accentText" />
              </Row>
            </Description>
          </ScalePressable>
        )}
      </PeriodStepper>
    </>
  );
});

const Description = styled.View`
  min-height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`;
