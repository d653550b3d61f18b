import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import {
  useInviteToMeetup,
  useMeetup,
  useMeetupAttendees,
  useMeetupInvitees,
} from '../../hooks/queries/meetups';
import { getId, useAllPages } from '../../hooks/useResource';
import { showToast } from '../../stores/toasts';
import { InviteeSearch } from './components/InviteeSearch';
import { toggleId } from './meetupDraft';
import { useInviteeCandidates } from './useInviteeCandidates';

type Props = StaticScreenProps<{ meetupId: string }>;

export function InviteToMeetupScreen({ route }: Props) {
  const { meetupId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const candidates = useInviteeCandidates(useMeetup(meetupId).data?.listId);
  const attendees = useMeetupAttendees(meetupId);
  const invitees = useMeetupInvitees(meetupId);
  const invite = useInviteToMeetup(meetupId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;
  useAllPages(attendees);
  useAllPages(invitees);

  function sendInvitations() {
    invite.mutate(selectedIds, {
      onSuccess: () => {
        showToast({ message: t('meetups.invitationsSent', { count }) });
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      title={t('meetups.invitePeople')}
      footer={
        <Button
          requiresNetwork
          label={
            count > 0
              ? t('meetups.inviteCount', { count })
              : t('meetups.invite')
          }
          disabled={count === 0}
          isLoading={invite.isPending}
          onPress={sendInvitations}
        />
      }
    >
      <InviteeSearch
        candidates={candidates}
        selectedIds={selectedIds}
        excludedIds={[...(attendees.data ?? []), ...(invitees.data ?? [])].map(
          getId,
        )}
        onToggle={id => setSelectedIds(toggleId(selectedIds, id))}
      />
    </Screen>
  );
}
