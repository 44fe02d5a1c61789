import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { ErrorState } from '../components/ui/ErrorState';
import { NEWER_SCHEMA_ERROR_NAME } from '../services/database/migrateDatabase';
import { spacing } from '../theme/metrics';

interface StartupErrorScreenProps {
  errorName: string | undefined;
  onRetry(): void;
}

export function StartupErrorScreen({ errorName, onRetry }: StartupErrorScreenProps) {
  const { t } = useTranslation();
  const messageKey = errorName === NEWER_SCHEMA_ERROR_NAME ? 'newerVersionMessage' : 'message';

  return (
    <Container>
      <ErrorState
        title={t('common.startupError.title')}
        message={t(`common.startupError.${messageKey}`)}
        onRetry={onRetry}
      />
    </Container>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <Container>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={resetErrorBoundary}
      />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  padding: ${spacing.lg}px;
`;
