import { useSessionStore } from '../../auth/sessionStore';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { listQueries } from '../../data/cache';
import { queryClient } from '../../data/queryClient';
import { listRecords } from '../../data/records';
import type { ResourceChange } from '../../data/resources';
import { chatsQuery } from '../queries/chats';
import { listsQuery } from '../queries/lists';
import { notificationPreferencesQuery } from '../queries/notifications';
import { plansQuery } from '../queries/plans';
import { profileQuery } from '../queries/profiles';
import { badgesQuery } from '../queries/rankings';
import { myPlacesQuery, OWN_PLACE_SECTIONS } from '../queries/saves';
import { visitsQuery } from '../queries/visits';
import { OFFLINE_PARTS, type OfflinePart } from './offlineParts';

export type OfflineChange = ResourceChange | 'all';

const MAX_OFFLINE_THUMBNAIL_COUNT = 2_000;

const getAccountId = () => useSessionStore.getState().session?.account.id;

/** The ids to load again: none for the whole part, or null if the part is unaffected. */
function listChangedIds(
  { types, sourceTypes = [] }: OfflinePart,
  changes: OfflineChange[],
): string[] | null {
  const ids = new Set<string>();
  for (const change of changes) {
    if (change === 'all' || sourceTypes.includes(change.type)) {
      return [];
    }
    if (types.includes(change.type)) {
      if (change.id === undefined) {
        return [];
      }
      ids.add(change.id);
    }
  }
  return ids.size === 0 ? null : ids.size > MAX_PAGE_SIZE ? [] : [...ids];
}

async function syncPart(part: OfflinePart, ids: string[]): Promise<void> {
  const accountId = getAccountId();
  const startedAtMs = Date.now();
  const responses = await part.load(ids);
  if (accountId !== getAccountId()) {
    return;
  }
  const dataByQuery = new Map(responses.map(item => [item.query, item.data]));
  for (const query of listQueries()) {
    const [type, id, name] = query.queryKey;
    const isSelected =
      id === null
        ? part.collectionNames?.includes(name)
        : part.types.includes(type) && (ids.length === 0 || ids.includes(id));
    // A mounted query keeps itself current, with the pages that the user has scrolled through.
    const isMounted = query.getObserversCount() > 0 && !!query.state.data;
    const isNewer = query.state.dataUpdatedAt > startedAtMs;
    if (!query.meta?.isStored || !isSelected || isMounted || isNewer) {
      continue;
    }
    if (dataByQuery.has(query)) {
      query.setData(dataByQuery.get(query), { manual: true });
    } else if (query.getObserversCount() === 0) {
      queryClient.getQueryCache().remove(query);
    }
  }
}

/** Each sends a request only if it has no response yet, or has been invalidated. */
function listCollectionFetches(accountId: string): Promise<unknown>[] {
  const staleTime = Infinity;
  return [
    ...OWN_PLACE_SECTIONS.map(section =>
      queryClient.fetchInfiniteQuery(myPlacesQuery(section)),
    ),
    queryClient.fetchInfiniteQuery(visitsQuery()),
    queryClient.fetchInfiniteQuery(listsQuery()),
    queryClient.fetchInfiniteQuery(plansQuery()),
    queryClient.fetchInfiniteQuery(chatsQuery('inbox')),
    queryClient.fetchQuery(notificationPreferencesQuery()),
    queryClient.fetchQuery({ ...profileQuery(accountId), staleTime }),
    queryClient.fetchQuery({ ...badgesQuery(accountId), staleTime }),
  ];
}

/** Loads and stores what `changes` affect in the offline set. Resolves to whether all of it loaded. */
export async function syncOfflineData(
  changes: OfflineChange[],
): Promise<boolean> {
  const accountId = getAccountId();
  if (!accountId) {
    return true;
  }
  const results = await Promise.allSettled([
    ...listCollectionFetches(accountId),
    ...OFFLINE_PARTS.map(part => {
      const ids = listChangedIds(part, changes);
      return ids && syncPart(part, ids);
    }),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}

/** The photo keys in the stored responses, without those that only Explore's markers have. */
export function listOfflinePhotoKeys(): string[] {
  const responses = listQueries()
    .filter(({ meta, queryKey }) => meta?.isStored && queryKey[0] !== 'map')
    .map(query => query.state.data);
  const records = listRecords(
    responses,
    (value): value is { photoKey: string } =>
      'photoKey' in value && !!value.photoKey,
  );
  const keys = new Set(records.map(record => record.photoKey));
  return [...keys].slice(0, MAX_OFFLINE_THUMBNAIL_COUNT);
}
