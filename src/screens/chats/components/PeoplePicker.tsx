import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { PagedList } from '../../../components/common/PagedList';
import { SearchField } from '../../../components/common/SearchField';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { MAX_SEARCH_LENGTH } from '../../../config/limits';
import { useFriends } from '../../../hooks/queries/follows';
import { useUserSearch } from '../../../hooks/queries/userSearch';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { spacing } from '../../../styles/tokens';

type Props = {
  renderUser(user: UserSummary): ReactElement;
  /** Shown above the friends, while nothing is searched. */
  header?: ReactNode;
  /** Friends that `header` already shows. */
  headerUserIds?: string[];
};

/** A screen's body: the user's friends, or whoever matches the searched username. */
export function PeoplePicker(props: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const username = useDebouncedValue(text.trim());

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('chats.searchPeople')}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setText}
        />
      </View>
      {username ? (
        <MatchList username={username} {...props} />
      ) : (
        <FriendList {...props} />
      )}
    </>
  );
}

function MatchList({ username, renderUser }: Props & { username: string }) {
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const query = useUserSearch(username);

  return (
    <PagedList
      query={query}
      items={query.data?.filter(user => user.id !== accountId)}
      keyExtractor={user => user.id}
      renderItem={({ item }) => renderUser(item)}
      skeleton={<RowSkeletons isRound />}
      empty={{
        icon: 'search',
        title: t('chats.noMatchTitle'),
        message: t('chats.noMatchMessage'),
      }}
    />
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
          {!!friends?.length && <SectionHeader title={t('chats.friends')} />}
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
