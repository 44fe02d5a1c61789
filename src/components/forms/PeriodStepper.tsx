import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Fill, Row } from '../layout/Flex';
import { IconButton } from '../ui/IconButton';

const ARROW_STYLE = { color: 'accent', size: 40, hasCircle: true } as const;

interface PeriodStepperProps {
  onShift(unitCount: -1 | 1): void;
  isNextDisabled: boolean;
}

/** Previous and next arrows around its children, which describe the period. */
export function PeriodStepper({
  onShift,
  isNextDisabled,
  children,
}: PropsWithChildren<PeriodStepperProps>) {
  const { t } = useTranslation();

  return (
    <Row $gap="xs">
      <IconButton
        {...ARROW_STYLE}
        icon="chevron-back"
        label={t('common.previousPeriod')}
        onPress={() => onShift(-1)}
      />
      <Fill>{children}</Fill>
      <IconButton
        {...ARROW_STYLE}
        icon="chevron-forward"
        label={t('common.nextPeriod')}
        isDisabled={isNextDisabled}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}
