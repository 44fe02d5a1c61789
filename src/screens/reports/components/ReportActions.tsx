import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../../components/ui/Button';
import { MAX_FULL_REPORT_SALE_COUNT, type ReportRequest } from '../../../domain/report';
import { spacing } from '../../../theme/metrics';
import { type ReportAction, useReportActions } from '../hooks/useReportActions';
import { ActionTile } from './ActionTile';
import { SizeLimitNotice } from './SizeLimitNotice';

interface ReportActionsProps {
  request: ReportRequest;
  saleCount: number;
  /** True while `saleCount` is still that of the previous range. */
  isStale: boolean;
}

export function ReportActions({ request, saleCount, isStale }: ReportActionsProps) {
  const { t } = useTranslation();
  const isOverLimit = saleCount > MAX_FULL_REPORT_SALE_COUNT;
  const kind = isOverLimit ? 'summary' : 'full';
  const { runningAction, runAction, progressDialog } = useReportActions(request, kind);

  function getActionProps(action: ReportAction) {
    return {
      isDisabled: saleCount === 0,
      isBusy: runningAction === action,
      // Disabling the buttons instead would make them flash on each change of range.
      onPress: () => {
        if (!isStale) {
          runAction(action);
        }
      },
    };
  }

  return (
    <>
      {isOverLimit && <SizeLimitNotice />}
      <Button
        icon="document-text"
        label={t(isOverLimit ? 'reports.summaryPdf' : 'reports.generatePdf')}
        {...getActionProps('sharePdf')}
      />
      <Tiles>
        {!isOverLimit && (
          <ActionTile
            icon="reader-outline"
            label={t('reports.summaryPdf')}
            {...getActionProps('shareSummaryPdf')}
          />
        )}
        <ActionTile
          icon="print-outline"
          label={t('reports.print')}
          {...getActionProps('printPdf')}
        />
        <ActionTile
          icon="download-outline"
          label={t('reports.exportCsv')}
          {...getActionProps('shareCsv')}
        />
      </Tiles>
      {progressDialog}
    </>
  );
}

const Tiles = styled.View`
  flex-direction: row;
  gap: ${spacing.sm}px;
`;
