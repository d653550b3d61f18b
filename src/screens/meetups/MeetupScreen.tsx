import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MeetupDetail, UserSummary } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { PagedList } from '../../components/common/PagedList';
import { RowSkeletons, Skeleton } from '../../components/common/Skeleton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { AttendButton } from '../../components/meetup/AttendButton';
import { useMeetupTime } from '../../components/meetup/meetupTime';
import { RemoveButton } from '../../components/sheets/RemoveButton';
import { UserRow } from '../../components/user/UserRow';
import {
  useMeetup,
  useMeetupAttendees,
  useRemoveAttendee,
} from '../../hooks/queries/meetups';
import { radii } from '../../styles/tokens';
import { MeetupHeader } from './components/MeetupHeader';
import { MeetupMenu } from './components/MeetupMenu';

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
  const isHost = useAccount().id === meetup.host?.id;

  function renderAttendee({ item: user }: { item: UserSummary }) {
    if (user.id === meetup.host?.id) {
      return <UserRow user={user} subtitle={t('meetups.host')} />;
    }
    const removeButton = (
      <RemoveButton
        key={user.id}
        name={user.displayName}
        message={t('meetups.removeMessage')}
        onConfirm={() => removeAttendee.mutate(user.id)}
      />
    );
    return <UserRow user={user} trailing={isHost && removeButton} />;
  }

  return (
    <Screen
      actions={
        (meetup.chatId || meetup.place) && (
          <MeetupMenu meetup={meetup} canManage={isHost && isActive} />
        )
      }
      footer={(isActive || meetup.chatId) && <AttendButton meetup={meetup} />}
    >
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        renderItem={renderAttendee}
        ListHeaderComponent={<MeetupHeader meetup={meetup} />}
        onRefreshHeader={onRefresh}
        skeleton={<RowSkeletons count={3} isRound />}
        empty={{ icon: 'people', title: t('meetups.noAttendees') }}
      />
    </Screen>
  );
}
