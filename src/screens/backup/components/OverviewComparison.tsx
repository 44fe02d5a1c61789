import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { StagedRestore } from '../../../domain/backup';
import { getCurrencyDecimals } from '../../../domain/currency';
import { createFormatter } from '../../../i18n/formatter';
import { FormatterContext, useServices, useSettings } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';
import { OverviewCard } from './OverviewCard';

/** The backup's sales beside the current ones, each in its own currency. */
export function OverviewComparison({
  backup,
  currentOverview,
}: Pick<StagedRestore, 'backup' | 'currentOverview'>) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { deviceLocale } = useServices();
  const backupFormatter = createFormatter({
    ...backup.settings,
    decimals: getCurrencyDecimals(backup.settings.currencySymbol),
    language,
    uses24HourClock: deviceLocale.uses24HourClock(),
  });

  return (
    <Container>
      <FormatterContext value={backupFormatter}>
        <OverviewCard
          title={t('backup.review.inBackup')}
          overview={backup.overview}
          isHighlighted
        />
      </FormatterContext>
      <OverviewCard title={t('backup.review.onPhone')} overview={currentOverview} />
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
`;
