import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill, Row } from '../../../components/layout/Flex';
import { LogoImage } from '../../../components/ui/LogoImage';
import { Text } from '../../../components/ui/Text';
import { capitalizeText } from '../../../i18n/dateFormat';
import { useFormatter, useToday } from '../../../state/contexts';
import { useGetProfileQuery } from '../../../state/profileApi';
import { spacing } from '../../../theme/metrics';

export function DashboardHeader() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { data: profile, isLoading } = useGetProfileQuery();
  const title = profile?.company || t('common.tabs.Dashboard');

  return (
    <Container $gap="md">
      <Fill>
        <Text size="caption" color="textSecondary">
          {capitalizeText(formatDate(today, 'weekdayDayMonth'))}
        </Text>
        <Text role="heading" size="title" weight="bold" numberOfLines={1}>
          {isLoading ? '\u00a0' : title}
        </Text>
      </Fill>
      {profile?.logoBase64 ? <LogoImage logoBase64={profile.logoBase64} size={40} /> : null}
    </Container>
  );
}

const Container = styled(Row)`
  margin-bottom: -${spacing.xs}px;
`;
