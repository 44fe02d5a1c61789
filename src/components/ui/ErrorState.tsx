import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState, EmptyStateIcon } from './EmptyState';

interface ErrorStateProps {
  onRetry(): void;
  title?: string;
  message?: string;
}

/** Without `title` and `message`, it describes a failed read. */
export function ErrorState({ onRetry, title, message }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<EmptyStateIcon icon="alert-circle-outline" color="danger" />}
      title={title ?? t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
