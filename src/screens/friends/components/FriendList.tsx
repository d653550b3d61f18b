import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserListItem } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { IconButton } from '../../../components/common/IconButton';
import { PagedList } from '../../../components/common/PagedList';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { FollowRow } from '../../../components/user/FollowRow';
import { UserRow } from '../../../components/user/UserRow';
import { useOpenDirectChat } from '../../../hooks/queries/chats';
import { useFriends, useOneWayFollowers } from '../../../hooks/queries/follows';
import { resetRecommendations } from '../../../hooks/queries/userSearch';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import { FriendShortcuts } from './FriendShortcuts';
import { RecommendedUsers } from './RecommendedUsers';

const MAX_FOLLOWER_ROW_COUNT = 3;

export function FriendList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friends = useFriends();
  const followers = useOneWayFollowers();

  return (
    <PagedList
      query={friends}
      keyExtractor={user => user.id}
      renderItem={({ item }) => <FriendRow user={item} />}
      skeleton={<RowSkeletons isRound count={3} />}
      onRefreshHeader={() =>
        Promise.all([followers.refetch(), resetRecommendations()])
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <FriendShortcuts />
          <RecommendedUsers />
          {!!followers.data?.length && (
            <OneWayFollowers users={followers.data} />
          )}
          <SectionHeader title={t('people.yourFriends')} />
        </View>
      }
      empty={{
        icon: 'people',
        title: t('people.friendsEmptyTitle'),
        message: t('people.friendsEmptyMessage'),
        action: {
          label: t('people.showMyCode'),
          onPress: () => navigation.navigate('QrCode', { tab: 'code' }),
        },
      }}
    />
  );
}

function OneWayFollowers({ users }: { users: UserListItem[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, username } = useAccount();
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () =>
      navigation.dispatch(
        StackActions.push('FollowList', {
          userId,
          username,
          kind: 'followers',
        }),
      ),
  };

  return (
    <View>
      <SectionHeader
        title={t('people.followsYou')}
        action={
          users.length > MAX_FOLLOWER_ROW_COUNT ? seeAllAction : undefined
        }
      />
      {users.slice(0, MAX_FOLLOWER_ROW_COUNT).map(user => (
        <FollowRow key={user.id} user={user} />
      ))}
    </View>
  );
}

function FriendRow({ user }: { user: UserListItem }) {
  const { t } = useTranslation();
  const chat = useOpenDirectChat();
  return (
    <UserRow
      user={user}
      subtitle={joinDetails(
        t('common.placeCount', { count: user.placeCount }),
        user.areaCount > 0 && t('people.areaCount', { count: user.areaCount }),
      )}
      trailing={
        <IconButton
          requiresNetwork
          variant="secondary"
          icon="chatbubble-outline"
          label={t('people.messageUser', { name: user.displayName })}
          disabled={chat.isPending}
          onPress={() => chat.mutate(user.id)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
