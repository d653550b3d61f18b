import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/common/ListRow';
import { PagedList } from '../../../components/common/PagedList';
import { SearchField } from '../../../components/common/SearchField';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { Touchable } from '../../../components/common/Touchable';
import { Avatar } from '../../../components/user/Avatar';
import { spacing } from '../../../styles/tokens';
import type { InviteeCandidates } from '../useInviteeCandidates';
import { SelectionMark } from '../../../components/common/SelectionMark';

type Props = {
  candidates: InviteeCandidates;
  selectedIds: string[];
  excludedIds?: string[];
  onToggle(userId: string): void;
};

export function InviteeSearch({
  candidates,
  selectedIds,
  excludedIds = [],
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const term = text.trim().toLowerCase();
  const users = candidates.users.filter(
    ({ id, displayName, username }) =>
      !excludedIds.includes(id) &&
      `${displayName} @${username}`.toLowerCase().includes(term),
  );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('meetups.searchFriends')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <PagedList
        query={candidates.friendsQuery}
        items={users}
        extraData={selectedIds}
        keyExtractor={user => user.id}
        renderItem={({ item: user }) => (
          <Touchable
            role="checkbox"
            label={`${user.displayName}, @${user.username}`}
            aria-checked={selectedIds.includes(user.id)}
            onPress={() => onToggle(user.id)}
          >
            <ListRow
              title={user.displayName}
              subtitle={`@${user.username}`}
              leading={<Avatar user={user} />}
              trailing={
                <SelectionMark isSelected={selectedIds.includes(user.id)} />
              }
            />
          </Touchable>
        )}
        skeleton={<RowSkeletons isRound />}
        empty={{
          icon: 'people',
          title: t(term ? 'meetups.noMatchTitle' : 'meetups.noCandidatesTitle'),
          message: t('meetups.noCandidatesMessage'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
