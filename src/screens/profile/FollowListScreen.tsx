import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../auth/useSession';
import { PagedList } from '../../components/common/PagedList';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { RowSkeletons } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { RemoveButton } from '../../components/sheets/RemoveButton';
import { FollowRow } from '../../components/user/FollowRow';
import {
  useFollowList,
  useRemoveFollower,
  type FollowListKind,
} from '../../hooks/queries/follows';
import { spacing } from '../../styles/tokens';

type Props = StaticScreenProps<{
  userId: string;
  username: string;
  kind: FollowListKind;
}>;

export function FollowListScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount().id === params.userId;
  const [kind, setKind] = useState(params.kind);
  const query = useFollowList(params.userId, kind);
  const removal = useRemoveFollower(() => query.refetch());
  const findFriendsAction = {
    label: t('people.findFriends'),
    onPress: () => navigation.navigate('Friends'),
  };

  return (
    <Screen title={`@${params.username}`}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('people.followLists')}
          value={kind}
          onChange={setKind}
          options={[
            { value: 'followers', label: t('people.followers') },
            { value: 'followees', label: t('people.following') },
          ]}
        />
      </View>
      <PagedList
        key={kind}
        query={query}
        keyExtractor={user => user.id}
        renderItem={({ item }) => (
          <FollowRow
            user={item}
            action={
              isOwn &&
              kind === 'followers' && (
                <RemoveButton
                  key={item.id}
                  name={`@${item.username}`}
                  message={t('people.removeFollowerMessage')}
                  onConfirm={() => removal.mutate(item.id)}
                />
              )
            }
          />
        )}
        skeleton={<RowSkeletons isRound />}
        empty={{
          icon: 'people',
          title: t(`people.${kind}Empty`),
          message: t('people.followListEmptyMessage'),
          action: isOwn ? findFriendsAction : undefined,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
