import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { ListDetail, ListSummary } from '../../api/generated';
import { useCreateList, useLists } from '../../hooks/queries/lists';
import { ListRow } from '../common/ListRow';
import { NameForm } from '../common/NameForm';
import { PagedList } from '../common/PagedList';
import type { StateViewProps } from '../common/StateView';
import { Sheet } from '../sheets/Sheet';
import { ListThumbnail } from './ListThumbnail';

type Props = {
  /** Sets each list's `hasPlace`, and is a new list's first place. */
  placeId?: string;
  header?: ReactElement;
  /** Replaces the lists and the empty state while a filter is set. */
  filtered?: { items: ListSummary[]; empty: StateViewProps };
  renderList(list: ListSummary): ReactElement;
  onCreated(list: ListDetail): void;
};

const createDraft = () => ({ id: createUuid(), name: '' });

/** The user's lists, with a way to start another. */
export function ListBrowser({
  placeId,
  header,
  filtered,
  renderList,
  onCreated,
}: Props) {
  const { t } = useTranslation();
  const query = useLists(placeId);
  const createList = useCreateList();
  const [isCreating, setIsCreating] = useState(false);
  const [draft, setDraft] = useState(createDraft);
  const newListAction = {
    requiresNetwork: true,
    onPress: () => setIsCreating(true),
  };

  function handleCreated(list: ListDetail) {
    setIsCreating(false);
    setDraft(createDraft());
    onCreated(list);
  }

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={list => list.id}
        renderItem={({ item }) => renderList(item)}
        ListHeaderComponent={
          <>
            {header}
            {query.data?.length && !filtered ? (
              <ListRow
                title={t('lists.newList')}
                leading={<ListThumbnail icon="add" />}
                {...newListAction}
              />
            ) : null}
          </>
        }
        empty={{
          icon: 'albums',
          title: t('lists.overviewEmptyTitle'),
          message: t('lists.overviewEmptyMessage'),
          action: { label: t('lists.newList'), ...newListAction },
        }}
        {...filtered}
      />
      <Sheet
        isOpen={isCreating}
        title={t('lists.newList')}
        onClose={() => setIsCreating(false)}
      >
        <NameForm
          subject="lists"
          name={draft.name}
          submitLabel={t('lists.create')}
          isSubmitting={createList.isPending}
          onChange={name => setDraft({ ...draft, name })}
          onSubmit={() =>
            createList.mutate(
              { ...draft, placeId },
              { onSuccess: handleCreated },
            )
          }
        />
      </Sheet>
    </>
  );
}
