import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fill } from '../../../components/layout/Flex';
import { PressableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { getBusinessName } from '../../../domain/profile';
import { useGetProfileQuery } from '../../../state/profileApi';
import { spacing } from '../../../theme/metrics';
import { ProfileLogo } from './ProfileLogo';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useGetProfileQuery();

  const profileName = profile && getBusinessName(profile);
  const title = profileName || t('settings.profile.emptyCardTitle');
  const subtitle = t(`settings.profile.${profileName ? 'cardSubtitle' : 'emptyCardSubtitle'}`);

  return (
    <Container aria-label={`${title}, ${subtitle}`} onPress={() => navigation.navigate('Profile')}>
      <ProfileLogo logoBase64={profile?.logoBase64} size={52} />
      <Fill>
        <Text weight="bold" numberOfLines={1}>
          {title}
        </Text>
        <Text size="label" color="textSecondary">
          {subtitle}
        </Text>
      </Fill>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Container>
  );
}

const Container = styled(PressableCard)`
  flex-direction: row;
  align-items: center;
  padding: ${spacing.md}px ${spacing.lg}px;
`;
