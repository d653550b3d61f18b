import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UserListItem } from '../../../api/generated';
import { useAccount } from '../../../auth/useSession';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { RowSkeletons } from '../../../components/common/Skeleton';
import { StateView } from '../../../components/common/StateView';
import { VirtualList } from '../../../components/common/VirtualList';
import { Avatar } from '../../../components/user/Avatar';
import { FollowRow } from '../../../components/user/FollowRow';
import {
  useContactMatches,
  type AddressBookMatches,
} from '../../../hooks/queries/contacts';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useShareProfile } from '../../../hooks/useShareLink';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

type Row =
  | { type: 'heading'; id: 'matchedContacts' | 'otherContacts' }
  | { type: 'match'; id: string; contactName: string; user: UserListItem }
  | { type: 'contact'; id: string; name: string };

function buildRows({ matches, otherContacts }: AddressBookMatches): Row[] {
  const sections: Row[][] = [
    [
      { type: 'heading', id: 'matchedContacts' },
      ...matches.map<Row>(match => ({
        type: 'match',
        id: match.user.id,
        ...match,
      })),
    ],
    [
      { type: 'heading', id: 'otherContacts' },
      ...otherContacts.map<Row>(contact => ({ type: 'contact', ...contact })),
    ],
  ];
  return sections.filter(rows => rows.length > 1).flat();
}

type Props = { header: ReactElement };

export function ContactList({ header }: Props) {
  const { t } = useTranslation();
  const query = useContactMatches();
  const shareProfile = useShareProfile(useAccount());
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshProps = usePullToRefresh(query.refetch);
  const rows = useMemo(() => query.data && buildRows(query.data), [query.data]);

  return (
    <VirtualList
      data={rows}
      keyExtractor={row => `${row.type}:${row.id}`}
      getItemType={row => row.type}
      renderItem={({ item }) => (
        <ContactRow row={item} onInvite={shareProfile} />
      )}
      {...refreshProps}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        rows ? (
          <StateView
            icon="book"
            title={t('people.contactsEmptyTitle')}
            message={t('people.contactsEmptyMessage')}
            action={{ label: t('people.inviteFriend'), onPress: shareProfile }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<RowSkeletons isRound />} />
        )
      }
    />
  );
}

function ContactRow({ row, onInvite }: { row: Row; onInvite(): void }) {
  const { t } = useTranslation();
  switch (row.type) {
    case 'heading':
      return <SectionHeader title={t(`people.${row.id}`)} />;
    case 'match':
      return (
        <FollowRow
          user={row.user}
          subtitle={joinDetails(
            `@${row.user.username}`,
            row.contactName !== row.user.displayName && row.contactName,
          )}
        />
      );
    case 'contact':
      return (
        <ListRow
          title={row.name}
          leading={<Avatar user={null} />}
          trailing={
            <Button
              isCompact
              variant="secondary"
              label={t('people.invite')}
              aria-label={t('people.inviteContact', { name: row.name })}
              onPress={onInvite}
            />
          }
        />
      );
  }
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.sm },
});
