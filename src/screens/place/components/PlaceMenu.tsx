import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../auth/useSession';
import { IconButton } from '../../../components/common/IconButton';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import {
  useDeletePlace,
  useUpdatePlace,
  type LoadingPlace,
} from '../../../hooks/queries/places';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { useShareLink } from '../../../hooks/useShareLink';
import { enqueuePrivatePlaceDeletion } from '../../../outbox/actions';
import { showToast } from '../../../stores/toasts';
import { isPlaceListed } from './PlaceActions';

type Props = { place: LoadingPlace; variant: 'onPhoto' | 'secondary' };

export function PlaceMenu({ place, variant }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showPosition } = useMapNavigation();
  const { shareLink } = useShareLink();
  const deletion = useDeletePlace(place.id);
  const update = useUpdatePlace(place.id);
  const isOwner = useAccount().id === place.owner.id;
  const isPrivate = place.visibility === 'private';
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function makePlacePrivate(closeConfirmation: () => void) {
    update.mutate(
      { visibility: 'private' },
      {
        onSuccess: () => {
          closeConfirmation();
          showToast({ message: t('place.madePrivate') });
        },
      },
    );
  }

  function closePlace() {
    navigation.goBack();
    showToast({ message: t('place.deleted') });
  }

  function deletePlace() {
    if (isPrivate) {
      enqueuePrivatePlaceDeletion(place.id, place.title);
      closePlace();
    } else {
      deletion.mutate(undefined, { onSuccess: closePlace });
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={place.title}
        items={[
          {
            label: t('place.showOnMap'),
            icon: 'map-outline',
            onPress: () =>
              showPosition(
                place,
                place.visibility === 'public'
                  ? { type: 'explore' }
                  : { type: 'myMap', tab: 'private' },
              ),
          },
          isPlaceListed(place) && {
            label: t('links.share'),
            icon: 'share-outline',
            requiresNetwork: true,
            onPress: () =>
              shareLink({
                targetType: 'place',
                targetId: place.id,
                title: place.title,
              }),
          },
          isPlaceListed(place) && {
            label: t('place.hostMeetup'),
            icon: 'calendar-outline',
            requiresNetwork: true,
            onPress: () =>
              navigation.navigate('CreateMeetup', { placeId: place.id }),
          },
          isOwner && {
            label: t(isPrivate ? 'privatePlace.edit' : 'place.edit'),
            icon: 'create-outline',
            requiresNetwork: !isPrivate,
            onPress: () =>
              navigation.navigate(
                isPrivate ? 'EditPrivatePlace' : 'EditPlace',
                { placeId: place.id },
              ),
          },
          isOwner &&
            place.visibility === 'public' && {
              label: t('place.makePrivate'),
              icon: 'lock-closed-outline',
              requiresNetwork: true,
              confirmation: {
                title: t('place.makePrivateTitle'),
                message: t('place.makePrivateMessage'),
                isLoading: update.isPending,
                onConfirm: makePlacePrivate,
              },
            },
          isOwner && {
            label: t('place.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            requiresNetwork: !isPrivate,
            confirmation: {
              title: t('place.deleteTitle'),
              message: t(
                isPrivate
                  ? 'privatePlace.deleteMessage'
                  : 'place.deleteMessage',
              ),
              label: t('common.delete'),
              isLoading: deletion.isPending,
              onConfirm: deletePlace,
            },
          },
          !isOwner && {
            label: t('place.report'),
            icon: 'flag-outline',
            requiresNetwork: true,
            onPress: () => setOpenSheet('report'),
          },
        ]}
      />
      <ReportSheet
        target={openSheet === 'report' ? { kind: 'place', id: place.id } : null}
        onClose={closeSheet}
      />
    </>
  );
}
