import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill, Row } from '../../../components/layout/Flex';
import { showErrorToast } from '../../../components/toast/showToast';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { logError } from '../../../services/logError';
import { useServices } from '../../../state/contexts';
import { toTint } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';

export function RefusalNotice() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const message = t('settings.reminder.refused');
  useAnnouncement(message);

  async function openSystemSettings() {
    try {
      await systemSettings.open();
    } catch (error) {
      logError(error);
      showErrorToast(t('settings.reminder.openFailed'));
    }
  }

  return (
    <Container>
      <Row $gap="sm">
        <Icon name="notifications-off-outline" color="amber" size={18} />
        <Fill>
          <Text role="alert" size="label" color="amber">
            {message}
          </Text>
        </Fill>
      </Row>
      <Button
        variant="surface"
        icon="open-outline"
        label={t('settings.reminder.openSystemSettings')}
        onPress={openSystemSettings}
      />
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.md}px;
  margin: ${spacing.xxs}px ${spacing.md}px ${spacing.md}px;
  padding: ${spacing.md}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => toTint(theme.colors.amber)};
`;
