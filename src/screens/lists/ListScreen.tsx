import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListDetail } from '../../api/generated';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Screen } from '../../components/layout/Screen';
import { useListEntries } from '../../hooks/queries/lists';
import { EntryRow } from './components/EntryRow';
import { ListChatRow } from './components/ListChatRow';
import { ListHeader } from './components/ListHeader';
import { ListLoader } from './components/ListLoader';
import { ListMenu } from './components/ListMenu';
import { ListPlanButton } from './components/ListPlanButton';
import { findTopEntry } from './entries';

type Props = StaticScreenProps<{ listId: string }>;

export function ListScreen({ route }: Props) {
  return (
    <ListLoader listId={route.params.listId}>
      {(list, refetch) => <ListContent list={list} onRefresh={refetch} />}
    </ListLoader>
  );
}

type ContentProps = { list: ListDetail; onRefresh(): unknown };

function ListContent({ list, onRefresh }: ContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListEntries(list.id);
  const [isEditing, setIsEditing] = useState(false);
  const topEntry = findTopEntry(query.data ?? []);

  const footer = isEditing ? (
    <Button label={t('common.done')} onPress={() => setIsEditing(false)} />
  ) : (
    (list.planId || topEntry) && <ListPlanButton list={list} />
  );

  const header = (
    <>
      <ListHeader list={list} />
      <ListChatRow chatId={list.chatId} />
      {topEntry && (
        <SectionHeader
          title={t('lists.mostVoted')}
          action={{
            label: t('lists.meetAtTopPick'),
            requiresNetwork: true,
            onPress: () =>
              navigation.navigate('CreateMeetup', {
                placeId: topEntry.place.id,
                listId: list.id,
              }),
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      actions={<ListMenu list={list} onEdit={() => setIsEditing(true)} />}
      footer={footer}
    >
      <PagedList
        query={query}
        keyExtractor={entry => entry.place.id}
        renderItem={({ item: entry }) => (
          <EntryRow listId={list.id} entry={entry} isEditing={isEditing} />
        )}
        ListHeaderComponent={header}
        onRefreshHeader={onRefresh}
        empty={{
          icon: 'location',
          title: t('lists.emptyTitle'),
          message: t('lists.emptyMessage'),
        }}
      />
    </Screen>
  );
}
