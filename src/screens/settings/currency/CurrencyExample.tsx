import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { FlushCard } from '../../../components/ui/Card';
import { Gradient } from '../../../components/ui/Gradient';
import { Text } from '../../../components/ui/Text';
import { useSettings } from '../../../state/contexts';
import { spacing } from '../../../theme/metrics';
import { type CurrencyChoice, formatCurrencyExample } from './formatCurrencyExample';

export function CurrencyExample(choice: CurrencyChoice) {
  const { t } = useTranslation();
  const label = t('settings.currency.example');
  const exampleText = formatCurrencyExample(choice, useSettings().language);

  return (
    <Container accessible aria-label={`${label}, ${exampleText}`} aria-live="polite">
      <Gradient />
      <Text size="caption" weight="medium" color="onGradient">
        {label}
      </Text>
      <Text size="title" weight="bold" color="onGradient" numberOfLines={1}>
        {exampleText}
      </Text>
    </Container>
  );
}

const Container = styled(FlushCard)`
  align-items: center;
  padding: ${spacing.md}px ${spacing.lg}px;
`;
