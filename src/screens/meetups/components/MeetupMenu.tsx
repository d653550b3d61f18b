import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetupDetail } from '../../../api/generated';
import { IconButton } from '../../../components/common/IconButton';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import {
  useCancelMeetup,
  useLeaveMeetup,
} from '../../../hooks/queries/meetups';
import { useMapNavigation } from '../../../hooks/useMapNavigation';

type SheetName = 'menu' | 'cancel' | 'leave';

/** `canManage` is true for the host until the meetup ends; other attendees can leave. */
type Props = { meetup: MeetupDetail; canManage: boolean };

export function MeetupMenu({ meetup, canManage }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showPosition } = useMapNavigation();
  const cancelMeetup = useCancelMeetup();
  const leaveMeetup = useLeaveMeetup();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, place } = meetup;
  // The meetup's chat may be the screen below, and is no longer readable.
  const returnToTabs = () => navigation.dispatch(StackActions.popToTop());

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={meetup.title}
        items={[
          place !== null && {
            label: t('meetups.showOnMap'),
            icon: 'map-outline',
            onPress: () => showPosition(place),
          },
          canManage &&
            place !== null && {
              label: t('meetups.edit'),
              icon: 'pencil-outline',
              requiresNetwork: true,
              onPress: () =>
                navigation.navigate('EditMeetup', { meetupId: id }),
            },
          meetup.chatId !== null && {
            label: t(canManage ? 'meetups.cancel' : 'meetups.leave'),
            icon: canManage ? 'close-circle-outline' : 'exit-outline',
            isDestructive: true,
            requiresNetwork: true,
            onPress: () => setOpenSheet(canManage ? 'cancel' : 'leave'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
        title={t('meetups.cancelTitle')}
        message={t('meetups.cancelMessage')}
        cancelLabel={t('meetups.keep')}
        confirm={{
          label: t('meetups.cancel'),
          requiresNetwork: true,
          isLoading: cancelMeetup.isPending,
          onPress: () => cancelMeetup.mutate(id, { onSettled: closeSheet }),
        }}
      />
      <ConfirmSheet
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        title={t('meetups.leaveTitle')}
        message={t('meetups.leaveMessage')}
        confirm={{
          label: t('meetups.leave'),
          requiresNetwork: true,
          isLoading: leaveMeetup.isPending,
          onPress: () => leaveMeetup.mutate(id, { onSuccess: returnToTabs }),
        }}
      />
    </>
  );
}
