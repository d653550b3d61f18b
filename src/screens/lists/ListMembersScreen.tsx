import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ListDetail } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { SectionHeader } from '../../components/common/SectionHeader';
import { RowSkeletons } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RemoveButton } from '../../components/sheets/RemoveButton';
import { UserRow } from '../../components/user/UserRow';
import {
  useAddListMember,
  useMemberCandidates,
  useRemoveListMember,
} from '../../hooks/queries/lists';
import { ListLoader } from './components/ListLoader';

type Props = StaticScreenProps<{ listId: string }>;

export function ListMembersScreen({ route }: Props) {
  const { t } = useTranslation();
  const accountId = useAccount().id;

  return (
    <ListLoader listId={route.params.listId}>
      {(list, refetch) => (
        <Screen title={t('lists.members')}>
          {list.ownerId === accountId ? (
            <OwnerView list={list} onRefresh={refetch} />
          ) : (
            <ScrollBody>
              <MemberRows list={list} canRemove={false} />
              <AppText variant="small" tone="textSecondary" isCentered>
                {t('lists.ownerInvites')}
              </AppText>
            </ScrollBody>
          )}
        </Screen>
      )}
    </ListLoader>
  );
}

type MemberRowsProps = { list: ListDetail; canRemove: boolean };

function MemberRows({ list, canRemove }: MemberRowsProps) {
  const { t } = useTranslation();
  const removeMember = useRemoveListMember(list.id);

  return list.members.map(user =>
    user.id === list.ownerId ? (
      <UserRow key={user.id} user={user} subtitle={t('lists.owner')} />
    ) : (
      <UserRow
        key={user.id}
        user={user}
        trailing={
          canRemove && (
            <RemoveButton
              name={user.displayName}
              message={t('lists.removeMemberMessage')}
              onConfirm={() => removeMember.mutate(user.id)}
            />
          )
        }
      />
    ),
  );
}

type OwnerViewProps = { list: ListDetail; onRefresh(): unknown };

function OwnerView({ list, onRefresh }: OwnerViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMemberCandidates(list.id);
  const addMember = useAddListMember(list.id);

  return (
    <PagedList
      query={query}
      keyExtractor={user => user.id}
      renderItem={({ item: user }) => (
        <UserRow
          user={user}
          trailing={
            <Button
              isCompact
              requiresNetwork
              label={t('lists.add')}
              aria-label={t('lists.addNamed', { name: user.displayName })}
              isLoading={addMember.isPending && addMember.variables === user.id}
              onPress={() => addMember.mutate(user.id)}
            />
          }
        />
      )}
      ListHeaderComponent={
        <>
          <MemberRows list={list} canRemove />
          <SectionHeader title={t('lists.inviteFriends')} />
        </>
      }
      onRefreshHeader={onRefresh}
      skeleton={<RowSkeletons count={3} isRound />}
      empty={{
        icon: 'people',
        title: t('lists.noCandidatesTitle'),
        message: t('lists.noCandidatesMessage'),
        action: {
          label: t('lists.findFriends'),
          variant: 'secondary',
          onPress: () => navigation.navigate('Friends'),
        },
      }}
    />
  );
}
