import {
  addListMember,
  addListPlace,
  addListPlaces,
  createList,
  deleteList,
  getList,
  listMemberCandidates,
  listSharedListEntries,
  listSharedLists,
  removeListMember,
  removeListPlace,
  renameList,
  type ListCreation,
  type ListEntry,
  type ListSummary,
} from '../../api/generated';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { removeResource } from '../../data/changes';
import { createPatch, createRecordGuard } from '../../data/records';
import {
  definePagedQuery,
  defineQuery,
  DETAIL,
  type ResourceChange,
} from '../../data/resources';
import { enqueueWrite } from '../../outbox/actions';
import { getId, usePagedResource, useResource } from '../useResource';
import {
  useOptimisticMutation,
  useResourceMutation,
} from '../useResourceMutation';

type ListPlaceChange = { listId: string; placeId: string; hasPlace: boolean };

const getPlaceId = (entry: ListEntry) => entry.place.id;

/** A list's chat and plan show its name and its members. */
const listMembershipChanges = (id: string): ResourceChange[] => [
  { type: 'list', id },
  { type: 'chat' },
  { type: 'plan' },
];

/** With `placeId`, each list says whether it holds that place. */
export const listsQuery = (placeId?: string) =>
  definePagedQuery({
    type: 'list',
    name: 'summaries',
    parameters: placeId,
    refresh: 'event',
    isStored: !placeId,
    // The patch of `useSetListPlace` does not tell one `placeId` from another.
    gcTimeMs: 0,
    request: (cursor, signal) =>
      listSharedLists({ query: { placeId, cursor }, signal }),
  });

export const listQuery = (listId: string) =>
  defineQuery({
    type: 'list',
    id: listId,
    name: DETAIL,
    refresh: 'event',
    isStored: true,
    request: signal => getList({ path: { list_id: listId }, signal }),
  });

export const listEntriesQuery = (listId: string) =>
  definePagedQuery({
    type: 'list',
    id: listId,
    name: 'entries',
    refresh: 'event',
    isStored: true,
    request: (cursor, signal) =>
      listSharedListEntries({
        path: { list_id: listId },
        query: { cursor, limit: MAX_PAGE_SIZE },
        signal,
      }),
  });

export function useLists(placeId?: string) {
  return usePagedResource(listsQuery(placeId), getId);
}

export function useList(listId: string) {
  return useResource(listQuery(listId));
}

export function useListEntries(listId: string) {
  return usePagedResource(listEntriesQuery(listId), getPlaceId);
}

export function useMemberCandidates(listId: string) {
  const path = { list_id: listId };
  return usePagedResource(
    definePagedQuery({
      type: 'list',
      id: listId,
      name: 'candidates',
      refresh: 'poll',
      request: (cursor, signal) =>
        listMemberCandidates({ path, query: { cursor }, signal }),
    }),
    getId,
  );
}

export function useCreateList() {
  return useResourceMutation({
    request: (body: ListCreation) => createList({ body }),
    changes: ({ id }) => [{ type: 'list', id }],
  });
}

export function useRenameList(id: string) {
  return useResourceMutation({
    request: (name: string) =>
      renameList({ path: { list_id: id }, body: { name } }),
    changes: listMembershipChanges(id),
  });
}

export function useDeleteList(id: string) {
  return useResourceMutation({
    request: () => deleteList({ path: { list_id: id } }),
    changes: listMembershipChanges(id),
    onSuccess: () => removeResource(id),
  });
}

export function useAddListMember(id: string) {
  return useResourceMutation({
    request: (userId: string) =>
      addListMember({ path: { list_id: id, user_id: userId } }),
    changes: listMembershipChanges(id),
  });
}

export function useRemoveListMember(id: string) {
  return useResourceMutation({
    request: (userId: string) =>
      removeListMember({ path: { list_id: id, user_id: userId } }),
    changes: listMembershipChanges(id),
  });
}

export function useAddListPlaces() {
  return useResourceMutation({
    request: ({ listId, placeIds }: { listId: string; placeIds: string[] }) =>
      addListPlaces({ path: { list_id: listId }, body: { placeIds } }),
    changes: ({ listId }) => [{ type: 'list', id: listId }],
  });
}

/** Adds or removes the place. */
export function useSetListPlace() {
  return useOptimisticMutation({
    request: ({ listId, placeId, hasPlace }: ListPlaceChange) =>
      (hasPlace ? addListPlace : removeListPlace)({
        path: { list_id: listId, place_id: placeId },
      }),
    getPatch: ({ listId, hasPlace }) =>
      createPatch(createRecordGuard<ListSummary>(listId, 'hasPlace'), list => ({
        ...list,
        hasPlace,
      })),
    changes: ({ listId }) => [{ type: 'list', id: listId }],
  });
}

/** Takes the entry as it is before the toggle. */
export function toggleVote({ listId, place, hasVoted }: ListEntry): void {
  const { id: placeId, title } = place;
  enqueueWrite({ type: 'vote', listId, placeId, title, hasVoted: !hasVoted });
}
