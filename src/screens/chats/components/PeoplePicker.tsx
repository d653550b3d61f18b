import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../../api/generated';
import { PagedList } from '../../../components/common/PagedList';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { UserSearch } from '../../../components/user/UserSearch';
import { useFriends } from '../../../hooks/queries/follows';

type Props = {
  renderUser(user: UserSummary): ReactElement;
  /** Shown above the friends, while nothing is searched. */
  header?: ReactNode;
  /** Friends that `header` already shows. */
  headerUserIds?: string[];
};

/** A screen's body: the user's friends, or whoever matches the searched username. */
export function PeoplePicker(props: Props) {
  return (
    <UserSearch renderUser={props.renderUser}>
      <FriendList {...props} />
    </UserSearch>
  );
}

function FriendList({ renderUser, header, headerUserIds = [] }: Props) {
  const { t } = useTranslation();
  const query = useFriends();
  const friends = query.data?.filter(({ id }) => !headerUserIds.includes(id));

  return (
    <PagedList
      query={query}
      items={friends}
      keyExtractor={user => user.id}
      renderItem={({ item }) => renderUser(item)}
      ListHeaderComponent={
        <>
          {header}
          {!!friends?.length && <SectionHeader title={t('people.friends')} />}
        </>
      }
      {...(header && friends ? { ListEmptyComponent: null } : {})}
      skeleton={<RowSkeletons isRound />}
      empty={{
        icon: 'people',
        title: t('chats.noFriendsTitle'),
        message: t('chats.noFriendsMessage'),
      }}
    />
  );
}
