import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetupDetail } from '../../../api/generated';
import { IconButton } from '../../../components/common/IconButton';
import { LeaveMeetupSheet } from '../../../components/meetup/LeaveMeetupSheet';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useCancelMeetup } from '../../../hooks/queries/meetups';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import type { ViewerRole } from '../viewerRole';

type SheetName = 'menu' | 'leave' | 'report';

type Props = { meetup: MeetupDetail; role: ViewerRole; isActive: boolean };

export function MeetupMenu({ meetup, role, isActive }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showPosition } = useMapNavigation();
  const cancelMeetup = useCancelMeetup();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, location } = meetup;
  const reportTarget = useMemo(() => ({ kind: 'meetup', id }) as const, [id]);
  const isManaging = role === 'host' && isActive;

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
          location !== null && {
            label: t('meetups.showOnMap'),
            icon: 'map-outline',
            onPress: () => showPosition(location),
          },
          isActive &&
            !meetup.hiddenReason &&
            role !== 'excludedOwner' && {
              label: t('chats.sendToChat'),
              icon: 'chatbubble-outline',
              requiresNetwork: true,
              onPress: () =>
                navigation.navigate('SendToChat', { meetupId: id }),
            },
          isManaging &&
            !meetup.hiddenReason && {
              label: t('meetups.edit'),
              icon: 'pencil-outline',
              requiresNetwork: true,
              onPress: () =>
                navigation.navigate('EditMeetup', { meetupId: id }),
            },
          role !== 'host' &&
            (!!meetup.host || role === 'excludedOwner') && {
              label: t('meetups.report'),
              icon: 'flag-outline',
              requiresNetwork: true,
              onPress: () => setOpenSheet('report'),
            },
          (isManaging || role === 'excludedOwner') && {
            label: t('meetups.cancel'),
            icon: 'close-circle-outline',
            isDestructive: true,
            requiresNetwork: true,
            confirmation: {
              title: t('meetups.cancelTitle'),
              message: t('meetups.cancelMessage'),
              cancelLabel: t('meetups.keep'),
              isLoading: cancelMeetup.isPending,
              onConfirm: onSettled => cancelMeetup.mutate(id, { onSettled }),
            },
          },
          !isManaging &&
            meetup.chatId !== null && {
              label: t('meetups.leave'),
              icon: 'exit-outline',
              isDestructive: true,
              requiresNetwork: true,
              onPress: () => setOpenSheet('leave'),
            },
        ]}
      />
      <LeaveMeetupSheet
        meetupId={id}
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
      />
      <ReportSheet
        target={openSheet === 'report' ? reportTarget : null}
        onClose={closeSheet}
      />
    </>
  );
}
