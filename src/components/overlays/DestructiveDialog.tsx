import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../forms/InlineError';
import { Button } from '../ui/Button';
import { Dialog, type DialogProps } from './Dialog';

interface DestructiveDialogProps extends Omit<DialogProps, 'iconColor'> {
  confirmLabel: string;
  onConfirm(): void;
  cancelLabel?: string;
  errorMessage?: string;
  isConfirmDisabled?: boolean;
  /** While the action runs, the dialog cannot be closed. */
  isBusy?: boolean;
}

/** Asks before an action that cannot be undone. Its children appear above the buttons. */
export function DestructiveDialog({
  confirmLabel,
  onConfirm,
  cancelLabel,
  errorMessage,
  isConfirmDisabled,
  isBusy,
  onClose,
  children,
  ...dialogProps
}: PropsWithChildren<DestructiveDialogProps>) {
  const { t } = useTranslation();

  function closeUnlessBusy() {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Dialog {...dialogProps} iconColor="danger" onClose={closeUnlessBusy}>
      {children}
      <InlineError message={errorMessage} />
      <Button
        variant="danger"
        label={confirmLabel}
        isDisabled={isConfirmDisabled}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="tonal"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Dialog>
  );
}
