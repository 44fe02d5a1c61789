import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../../../components/layout/BrandHeader';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useGetProfileQuery } from '../../../state/profileApi';
import { ProfileForm } from './ProfileForm';

const SKELETON_CARD_HEIGHTS = [160, 420];

export function ProfileScreen() {
  const { t } = useTranslation();
  const { data: profile, isError, refetch } = useGetProfileQuery();

  if (profile) {
    return <ProfileForm storedProfile={profile} />;
  }
  return (
    <StackScreen header={<BrandHeader title={t('settings.profile.title')} />}>
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={SKELETON_CARD_HEIGHTS} />
      )}
    </StackScreen>
  );
}
