import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import {
  addListMember,
  addListPlace,
  addListVote,
  createList,
  deleteList,
  getList,
  listMemberCandidates,
  listSharedListEntries,
  listSharedLists,
  removeListMember,
  removeListPlace,
  removeListVote,
  renameList,
  type ListCreation,
  type ListEntry,
  type ListSummary,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { PERSISTED_QUERY } from '../../auth/queryClient';
import { fetchAllPages, usePagedQuery, type Page } from './paging';
import { useRefetchOnFocus } from './refetchOnFocus';

const listKeys = {
  all: ['lists'],
  summaries: (placeId?: string) => ['lists', 'summaries', placeId ?? null],
  detail: (listId: string) => ['lists', listId, 'detail'],
  entries: (listId: string) => ['lists', listId, 'entries'],
  candidates: (listId: string) => ['lists', listId, 'candidates'],
};

/** With `placeId`, each list says whether it holds that place. */
export function useLists(placeId?: string) {
  return usePagedQuery({
    queryKey: listKeys.summaries(placeId),
    fetchPage: (cursor, signal) =>
      listSharedLists({ query: { placeId, cursor }, signal }),
    isPersisted: !placeId,
    refetchesOnFocus: true,
  });
}

export function useList(listId: string) {
  return useQuery({
    queryKey: listKeys.detail(listId),
    queryFn: ({ signal }) =>
      readData(getList({ path: { list_id: listId }, signal })),
    ...PERSISTED_QUERY,
    ...useRefetchOnFocus(),
  });
}

export function useListEntries(listId: string) {
  const path = { list_id: listId };
  return usePagedQuery({
    queryKey: listKeys.entries(listId),
    fetchPage: (cursor, signal) =>
      listSharedListEntries({ path, query: { cursor }, signal }),
    isPersisted: true,
    refetchesOnFocus: true,
  });
}

export function useMemberCandidates(listId: string) {
  const path = { list_id: listId };
  return usePagedQuery({
    queryKey: listKeys.candidates(listId),
    fetchPage: (cursor, signal) =>
      listMemberCandidates({ path, query: { cursor }, signal }),
    refetchesOnFocus: true,
  });
}

/** Loads every page, for the map. */
export function useLoadListPlaces(listId: string) {
  return useMutation({
    mutationFn: async () => {
      const entries = await fetchAllPages(query =>
        listSharedListEntries({ path: { list_id: listId }, query }),
      );
      return entries.map(entry => entry.place);
    },
  });
}

/** Refreshes the lists once no write is pending, so that a refetch never undoes a newer tap. */
function useListMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  updateCache?: (variables: Variables, isRollback: boolean) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: listKeys.all,
    // One scope sends quick taps in order.
    scope: { id: 'lists' },
    mutationFn,
    onMutate: async variables => {
      if (updateCache) {
        await queryClient.cancelQueries({ queryKey: listKeys.all });
        updateCache(variables, false);
      }
    },
    onError: (_error, variables) => updateCache?.(variables, true),
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: listKeys.all }) === 1) {
        queryClient.invalidateQueries({ queryKey: listKeys.all });
      }
    },
  });
}

function updatePageItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item,
) {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(
    queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(updateItem),
        })),
      },
  );
}

export function useCreateList() {
  return useListMutation((body: ListCreation) =>
    readData(createList({ body })),
  );
}

export function useRenameList(listId: string) {
  return useListMutation((name: string) =>
    renameList({ path: { list_id: listId }, body: { name } }),
  );
}

export function useDeleteList(listId: string) {
  return useListMutation((_: void) =>
    deleteList({ path: { list_id: listId } }),
  );
}

export function useAddListMember(listId: string) {
  return useListMutation((userId: string) =>
    addListMember({ path: { list_id: listId, user_id: userId } }),
  );
}

export function useRemoveListMember(listId: string) {
  return useListMutation((userId: string) =>
    removeListMember({ path: { list_id: listId, user_id: userId } }),
  );
}

type ListPlaceChange = { listId: string; placeId: string; hasPlace: boolean };

/** Adds or removes the place. Optimistic in `useLists(placeId)`. */
export function useSetListPlace() {
  const queryClient = useQueryClient();
  return useListMutation(
    ({ listId, placeId, hasPlace }: ListPlaceChange) =>
      (hasPlace ? addListPlace : removeListPlace)({
        path: { list_id: listId, place_id: placeId },
      }),
    ({ listId, placeId, hasPlace }, isRollback) =>
      updatePageItems<ListSummary>(
        queryClient,
        listKeys.summaries(placeId),
        list =>
          list.id === listId
            ? { ...list, hasPlace: hasPlace !== isRollback }
            : list,
      ),
  );
}

/** Takes the entry as it is before the toggle. Optimistic. */
export function useToggleVote(listId: string) {
  const queryClient = useQueryClient();
  return useListMutation(
    ({ place, hasVoted }: ListEntry) =>
      (hasVoted ? removeListVote : addListVote)({
        path: { list_id: listId, place_id: place.id },
      }),
    (entry, isRollback) => {
      const toggledEntry = {
        ...entry,
        hasVoted: !entry.hasVoted,
        voteCount: entry.voteCount + (entry.hasVoted ? -1 : 1),
      };
      const replacement = isRollback ? entry : toggledEntry;
      updatePageItems<ListEntry>(queryClient, listKeys.entries(listId), item =>
        item.place.id === entry.place.id ? replacement : item,
      );
    },
  );
}
