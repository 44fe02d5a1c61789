import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ValidationCode } from '../../domain/validation';
import { InlineError } from './InlineError';

/** Translates the `ValidationCode` that a schema reported for a field. */
export function ValidationMessage({ error }: { error: FieldError | undefined }) {
  const { t } = useTranslation();
  return <InlineError message={error && t(`validation.${error.message as ValidationCode}`)} />;
}
