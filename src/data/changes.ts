/** The only module that invalidates queries. Own writes, socket events and reconnects all call it. */
import type { Query } from '@tanstack/react-query';

import { getErrorCode } from '../api/errors';
import { listQueries, replaceQueryData } from './cache';
import { addChangedIds } from './incrementalQueries';
import { queryClient } from './queryClient';
import { REMOVED, removeRecord } from './records';
import { DETAIL, type ResourceChange, type ResourceType } from './resources';

/** `all` is a change after which any response may differ. */
type ChangeListener = (change: ResourceChange | 'all') => void;

/** The other types whose responses a change can alter. */
const DEPENDENT_TYPES: Partial<Record<ResourceType, ResourceType[]>> = {
  account: ['user'],
  area: ['map', 'ranking', 'user'],
  follows: ['user', 'map', 'chat', 'meetup', 'inbox'],
  list: ['inbox'],
  meetup: ['inbox'],
  own_places: ['saves', 'map', 'area', 'ranking', 'user'],
  saves: ['map', 'ranking', 'user'],
};

const listeners = new Set<ChangeListener>();

/** Returns the function that unsubscribes. */
export function subscribeToChanges(listener: ChangeListener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function isAffected({ queryKey: [type, id] }: Query, change: ResourceChange) {
  if (type === change.type) {
    return id === null || change.id === undefined || id === change.id;
  }
  return (
    change.type === 'blocks' || !!DEPENDENT_TYPES[change.type]?.includes(type)
  );
}

/** `listIds` gives the id of each change that affects a query. Undefined stands for any record. */
async function refetchChanged(
  listIds: (query: Query) => (string | undefined)[],
) {
  const queries = new Set<Query>();
  for (const query of listQueries()) {
    const ids = query.meta?.refresh === 'manual' ? [] : listIds(query);
    if (ids.length > 0) {
      addChangedIds(query, ids);
      queries.add(query);
    }
  }
  const predicate = (query: Query) => queries.has(query);
  // A first request that is in flight would otherwise be reused, and may predate the change.
  queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Resolves when the mounted queries have been refetched. The others refetch when they mount. */
export function invalidateResource(
  ...changes: ResourceChange[]
): Promise<void> {
  for (const change of changes) {
    listeners.forEach(notify =>
      notify(change.type === 'blocks' ? 'all' : change),
    );
  }
  return refetchChanged(query =>
    changes
      .filter(change => isAffected(query, change))
      .map(({ type, id }) => (type === query.queryKey[0] ? id : undefined)),
  );
}

/** Call after a period in which socket events may have been missed. */
export function invalidateMemberResources(): Promise<void> {
  listeners.forEach(notify => notify('all'));
  return refetchChanged(query =>
    query.meta?.refresh === 'event' ? [undefined] : [],
  );
}

/** Empties the matching queries, and loads the mounted ones again. */
export function resetQueries(isMatch: (query: Query) => boolean): void {
  const queries = new Set(listQueries().filter(isMatch));
  queryClient.resetQueries({ predicate: query => queries.has(query) });
}

/** For a deleted or blocked resource: no cached response holds it afterwards. */
export function removeResource(id: string): void {
  const emptiedQueries = new Set<Query>();
  const editedQueries = new Set<Query>();
  for (const query of listQueries()) {
    const data = removeRecord(query.state.data, id);
    if (data === REMOVED || (data !== undefined && query.queryKey[1] === id)) {
      emptiedQueries.add(query);
    } else if (data !== query.state.data) {
      replaceQueryData(query, data);
      editedQueries.add(query);
    }
  }
  resetQueries(query => emptiedQueries.has(query));
  refetchChanged(query => (editedQueries.has(query) ? [id] : []));
}

queryClient.getQueryCache().subscribe(event => {
  if (event.type !== 'updated' || event.action.type !== 'error') {
    return;
  }
  const query: Query = event.query;
  const [, id, name] = query.queryKey;
  if (getErrorCode(event.action.error) === 'not_found') {
    query.setState({ data: undefined });
    if (id && name === DETAIL) {
      removeResource(id);
    }
  }
});
