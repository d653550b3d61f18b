import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../api/generated';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { StateViewProps } from '../../../components/common/StateView';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { PlaceGrid } from '../../../components/place/PlaceGrid';
import { invalidateResource } from '../../../data/changes';
import { useUserPlaces } from '../../../hooks/queries/profiles';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { ProfileHeader } from './ProfileHeader';
import { ProfileSkeleton } from './ProfileSkeleton';

type Props = { profile: Profile | undefined; query: UseQueryResult<Profile> };

export function ProfileBody({ profile, query }: Props) {
  const { t } = useTranslation();
  if (profile) {
    return <ProfileGrid profile={profile} />;
  }
  return (
    <ScrollBody>
      <QueryFallback
        query={query}
        skeleton={<ProfileSkeleton />}
        notFound={{
          icon: 'eye-off',
          title: t('people.unavailableTitle'),
          message: t('people.unavailableMessage'),
        }}
      />
    </ScrollBody>
  );
}

function ProfileGrid({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMap } = useMapNavigation();
  const places = useUserPlaces(profile.id);
  const { username } = profile;

  const mapAction = {
    label: t('people.onTheMap'),
    onPress: () => showMap({ type: 'userPlaces', userId: profile.id }),
  };
  const empty: StateViewProps = profile.ownDetails
    ? {
        icon: 'camera',
        title: t('people.ownPlacesEmptyTitle'),
        message: t('people.ownPlacesEmptyMessage'),
        action: {
          label: t('people.createFirstPlace'),
          onPress: () => navigation.navigate('CreatePlace'),
        },
      }
    : {
        icon: 'images',
        title: t('people.placesEmptyTitle'),
        message: t('people.placesEmptyMessage', { username }),
      };

  return (
    <PlaceGrid
      query={places}
      empty={empty}
      onRefreshHeader={() =>
        invalidateResource({ type: 'user', id: profile.id })
      }
      header={
        <>
          <ProfileHeader profile={profile} />
          <SectionHeader
            title={t('people.droppedPlaces')}
            action={profile.placeCount > 0 ? mapAction : undefined}
          />
        </>
      }
    />
  );
}
