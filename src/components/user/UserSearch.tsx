import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserListItem } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { MAX_SEARCH_LENGTH } from '../../config/limits';
import { useUserSearch } from '../../hooks/queries/userSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useShareProfile } from '../../hooks/useShareLink';
import { spacing } from '../../styles/tokens';
import { normalizeUsername } from '../../utils/username';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { RowSkeletons } from '../common/Skeleton';

type Props = {
  renderUser(user: UserListItem): ReactElement;
  /** Shown while nothing is searched. */
  children: ReactNode;
};

/** A screen's body that finds other users by name or username. */
export function UserSearch({ renderUser, children }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const username = useDebouncedValue(normalizeUsername(text));
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('people.search')}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setText}
        />
      </View>
      {username ? (
        <MatchList username={username} renderUser={renderUser} />
      ) : (
        children
      )}
    </>
  );
}

type MatchListProps = Pick<Props, 'renderUser'> & { username: string };

function MatchList({ username, renderUser }: MatchListProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useUserSearch(username);
  const shareProfile = useShareProfile(account);
  return (
    <PagedList
      query={query}
      items={query.data?.filter(user => user.id !== account.id)}
      keyExtractor={user => user.id}
      renderItem={({ item }) => renderUser(item)}
      skeleton={<RowSkeletons isRound count={3} />}
      empty={{
        icon: 'search',
        title: t('people.noMatchTitle'),
        message: t('people.noMatchMessage'),
        action: { label: t('people.inviteFriend'), onPress: shareProfile },
      }}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
