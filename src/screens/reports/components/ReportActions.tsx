import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ExportRow } from '../../../components/exports/ExportRow';
import { Row } from '../../../components/layout/Flex';
import { Button } from '../../../components/ui/Button';
import { FlushCard } from '../../../components/ui/Card';
import { MAX_FULL_REPORT_SALE_COUNT, type ReportRequest } from '../../../domain/report';
import { type ReportAction, useReportActions } from '../hooks/useReportActions';
import { SizeLimitNotice } from './SizeLimitNotice';

interface ReportActionsProps {
  request: ReportRequest;
  saleCount: number;
}

export function ReportActions({ request, saleCount }: ReportActionsProps) {
  const { t } = useTranslation();
  const isOverLimit = saleCount > MAX_FULL_REPORT_SALE_COUNT;
  const { runningAction, runAction, progressDialog } = useReportActions(
    request,
    isOverLimit ? 'summary' : 'full',
  );

  function getActionProps(action: ReportAction) {
    return { isBusy: runningAction === action, onPress: () => runAction(action) };
  }

  return (
    <>
      {isOverLimit && <SizeLimitNotice />}
      <Button
        icon="document-text"
        label={t(isOverLimit ? 'reports.summaryPdf' : 'reports.generatePdf')}
        isDisabled={saleCount === 0}
        {...getActionProps('sharePdf')}
      />
      <ButtonRow $gap="md">
        <ButtonCell>
          <Button
            variant="surface"
            icon="print-outline"
            label={t('reports.print')}
            isDisabled={saleCount === 0}
            {...getActionProps('printPdf')}
          />
        </ButtonCell>
        <ButtonCell>
          <Button
            variant="surface"
            icon="download-outline"
            label={t('reports.exportCsv')}
            isDisabled={saleCount === 0}
            {...getActionProps('shareCsv')}
          />
        </ButtonCell>
      </ButtonRow>
      {saleCount > 0 && !isOverLimit && (
        <FlushCard>
          <ExportRow
            icon="reader"
            iconColor="accent"
            title={t('reports.summaryPdf')}
            subtitle={t('reports.summaryPdfDescription')}
            {...getActionProps('shareSummaryPdf')}
          />
        </FlushCard>
      )}
      {progressDialog}
    </>
  );
}

const ButtonRow = styled(Row)`
  flex-wrap: wrap;
`;

/** Two equal cells where the labels allow it. With large text, each takes a line. */
const ButtonCell = styled.View`
  flex-grow: 1;
  min-width: 42%;
`;
