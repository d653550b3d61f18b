import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListDetail } from '../../api/generated';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useListEntries } from '../../hooks/queries/lists';
import { EntryRow } from './components/EntryRow';
import { ListHeader } from './components/ListHeader';
import { ListLoader } from './components/ListLoader';
import { ListMenu } from './components/ListMenu';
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
    topEntry && (
      <Button
        requiresNetwork
        icon="calendar-outline"
        label={t('lists.meetAtTopPick')}
        onPress={() =>
          navigation.navigate('CreateMeetup', {
            placeId: topEntry.place.id,
            listId: list.id,
          })
        }
      />
    )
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
        ListHeaderComponent={<ListHeader list={list} />}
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
