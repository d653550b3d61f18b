import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Attendee, MeetupDetail } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { ListRow } from '../../components/common/ListRow';
import {
  NextPageIndicator,
  PagedList,
} from '../../components/common/PagedList';
import { RowSkeletons, Skeleton } from '../../components/common/Skeleton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { AttendButton } from '../../components/meetup/AttendButton';
import { InvitationButtons } from '../../components/meetup/InvitationButtons';
import { useMeetupTime } from '../../components/meetup/meetupTime';
import { RemoveButton } from '../../components/sheets/RemoveButton';
import { Avatar } from '../../components/user/Avatar';
import { UserRow } from '../../components/user/UserRow';
import {
  useMeetup,
  useMeetupAttendees,
  useRemoveAttendee,
} from '../../hooks/queries/meetups';
import { radii } from '../../styles/tokens';
import { InviteeSection } from './components/InviteeSection';
import { MeetupHeader } from './components/MeetupHeader';
import { MeetupMenu } from './components/MeetupMenu';
import { ShareMeetupButton } from './components/ShareMeetupButton';
import { getViewerRole } from './viewerRole';

type Props = StaticScreenProps<{ meetupId: string }>;

export function MeetupScreen({ route }: Props) {
  const { t } = useTranslation();
  const query = useMeetup(route.params.meetupId);

  const meetup = query.data;
  if (meetup) {
    return <MeetupContent meetup={meetup} onRefresh={query.refetch} />;
  }
  return (
    <FallbackScreen
      query={query}
      skeleton={
        <>
          <Skeleton height={200} radius={radii.sheet} />
          <Skeleton width="70%" height={28} />
          <RowSkeletons count={4} isRound />
        </>
      }
      notFound={{
        icon: 'calendar',
        title: t('meetups.goneTitle'),
        message: t('meetups.goneMessage'),
      }}
    />
  );
}

type ContentProps = { meetup: MeetupDetail; onRefresh(): unknown };

function MeetupContent({ meetup, onRefresh }: ContentProps) {
  const { t } = useTranslation();
  const query = useMeetupAttendees(meetup.id);
  const removeAttendee = useRemoveAttendee(meetup.id);
  const { isActive } = useMeetupTime(meetup);
  const role = getViewerRole(meetup, useAccount().id);
  const isManaging = role === 'host' && isActive;

  function renderAttendee({ item: user }: { item: Attendee }) {
    if (user.id === meetup.host?.id) {
      return <UserRow user={user} subtitle={t('meetups.host')} />;
    }
    const removeButton = (
      <RemoveButton
        key={user.id}
        name={user.displayName || t('safety.thisPerson')}
        message={t('meetups.removeMessage')}
        onConfirm={() => removeAttendee.mutate(user.id)}
      />
    );
    return user.isBlocked ? (
      <ListRow
        title={user.displayName || t('safety.unnamedUser')}
        subtitle={t('meetups.blocked')}
        leading={<Avatar user={null} />}
        trailing={removeButton}
      />
    ) : (
      <UserRow user={user} trailing={role === 'host' && removeButton} />
    );
  }

  function renderFooter() {
    const isJoinable = isActive && meetup.isJoinable;
    if (isJoinable && meetup.invitationStatus === 'pending') {
      return <InvitationButtons meetup={meetup} />;
    }
    return (isJoinable || meetup.chatId) && <AttendButton meetup={meetup} />;
  }

  return (
    <Screen
      actions={
        <>
          {isActive && <ShareMeetupButton meetup={meetup} role={role} />}
          <MeetupMenu meetup={meetup} role={role} isActive={isActive} />
        </>
      }
      footer={renderFooter()}
    >
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        renderItem={renderAttendee}
        ListHeaderComponent={<MeetupHeader meetup={meetup} role={role} />}
        ListFooterComponent={
          <>
            <NextPageIndicator query={query} />
            {isManaging && <InviteeSection meetupId={meetup.id} />}
          </>
        }
        onRefreshHeader={onRefresh}
        skeleton={<RowSkeletons count={3} isRound />}
        empty={{ icon: 'people', title: t('meetups.noAttendees') }}
      />
    </Screen>
  );
}
