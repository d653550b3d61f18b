import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextPageIndicator } from '../../../components/common/PagedList';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TextButton } from '../../../components/common/TextButton';
import { RemoveButton } from '../../../components/sheets/RemoveButton';
import { UserRow } from '../../../components/user/UserRow';
import {
  useMeetupInvitees,
  useWithdrawInvitation,
} from '../../../hooks/queries/meetups';

/** For the host: the invitees who have not answered or cannot go. */
export function InviteeSection({ meetupId }: { meetupId: string }) {
  const { t } = useTranslation();
  const query = useMeetupInvitees(meetupId);
  const withdrawInvitation = useWithdrawInvitation(meetupId);
  if (!query.data?.length) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('meetups.invited')} />
      {query.data.map(user => (
        <UserRow
          key={user.id}
          user={user}
          subtitle={t(
            user.isDeclined ? 'meetups.declined' : 'meetups.noAnswer',
          )}
          trailing={
            <RemoveButton
              name={user.displayName}
              message={t('meetups.withdrawMessage')}
              onConfirm={() => withdrawInvitation.mutate(user.id)}
            />
          }
        />
      ))}
      {query.hasNextPage && !query.isFetchingNextPage ? (
        <TextButton
          label={t('meetups.showMore')}
          onPress={() => query.fetchNextPage()}
        />
      ) : (
        <NextPageIndicator query={query} />
      )}
    </View>
  );
}
