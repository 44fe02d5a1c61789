import { useTranslation } from 'react-i18next';
import { Column } from '../layout/Flex';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Dialog, type DialogProps } from './Dialog';

interface ProgressDialogProps extends Omit<DialogProps, 'iconColor' | 'onClose'> {
  /** From 0 to 1. */
  fraction: number;
  /** Omitted for a step that cannot be interrupted. */
  onCancel?(): void;
}

export function ProgressDialog({ fraction, onCancel, ...dialogProps }: ProgressDialogProps) {
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);

  return (
    <Dialog {...dialogProps} onClose={() => onCancel?.()}>
      <Column
        $gap="sm"
        accessible
        role="progressbar"
        aria-label={dialogProps.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar fraction={fraction} />
        <Text size="label" weight="medium" color="textSecondary" align="center">
          {t('common.percent', { value: percent })}
        </Text>
      </Column>
      {onCancel && <Button variant="tonal" label={t('common.cancel')} onPress={onCancel} />}
    </Dialog>
  );
}
