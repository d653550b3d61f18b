import {
  listPlaceSummaries,
  listUserSummaries,
  type PlaceSummary,
  type UserListItem,
} from '../../api/generated';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { listCachedRecords, patchCache } from '../../data/cache';
import { removeResource } from '../../data/changes';
import { createPatch } from '../../data/records';
import { defineQuery } from '../../data/resources';
import { getId, useResource } from '../useResource';

/** A longer feed has only its last records refreshed. */
const MAX_REFRESHED_COUNT = 300;

type Summary = { id: string };

type SummarySource<Item extends Summary> = {
  type: 'place' | 'user';
  /** A property that distinguishes an `Item` from other records with the same id. */
  field: keyof Item;
  request(options: {
    query: { id: string[] };
    signal: AbortSignal;
  }): Promise<{ data: Item[] }>;
};

const PLACES: SummarySource<PlaceSummary> = {
  type: 'place',
  field: 'saveKind',
  request: listPlaceSummaries,
};

const USERS: SummarySource<UserListItem> = {
  type: 'user',
  field: 'isFollowee',
  request: listUserSummaries,
};

function createGuard<Item extends Summary>(
  source: SummarySource<Item>,
  ids: string[],
) {
  const idSet = new Set<unknown>(ids);
  return (value: object): value is Item =>
    'id' in value && idSet.has(value.id) && source.field in value;
}

function listCached<Item extends Summary>(
  source: SummarySource<Item>,
  ids: string[],
): Item[] {
  const oldestFirst = listCachedRecords(createGuard(source, ids)).reverse();
  const itemsById = new Map(oldestFirst.map(item => [item.id, item]));
  return ids.flatMap(id => itemsById.get(id) ?? []);
}

/** Also updates these records in every other response, and removes those that are gone. */
async function fetchSummaries<Item extends Summary>(
  source: SummarySource<Item>,
  ids: string[],
  signal: AbortSignal,
): Promise<{ data: Item[] }> {
  const items: Item[] = [];
  for (let start = 0; start < ids.length; start += MAX_PAGE_SIZE) {
    const query = { id: ids.slice(start, start + MAX_PAGE_SIZE) };
    items.push(...(await source.request({ query, signal })).data);
  }
  const itemsById = new Map(items.map(item => [item.id, item]));
  patchCache(
    createPatch(createGuard(source, ids), record => ({
      ...record,
      ...itemsById.get(record.id),
    })),
  );
  ids.filter(id => !itemsById.has(id)).forEach(id => removeResource(id));
  return { data: items };
}

function useSummaries<Item extends Summary>(
  source: SummarySource<Item>,
  ids: string[],
  loadedAtMs?: number,
): Item[] {
  const { data } = useResource({
    ...defineQuery({
      type: source.type,
      name: 'summaries',
      parameters: ids,
      refresh: 'poll',
      gcTimeMs: 0,
      request: signal => fetchSummaries(source, ids, signal),
    }),
    enabled: ids.length > 0,
    initialData: () => listCached(source, ids),
    initialDataUpdatedAt: loadedAtMs,
  });
  return data ?? [];
}

const listRefreshedIds = (items: readonly Summary[] = []) =>
  items.slice(-MAX_REFRESHED_COUNT).map(getId);

export function listCachedPlaces(placeIds: string[]): PlaceSummary[] {
  return listCached(PLACES, placeIds);
}

/** Places that another screen has loaded. They are refreshed, and removed once deleted. */
export function usePlaces(placeIds: string[]): PlaceSummary[] {
  return useSummaries(PLACES, placeIds);
}

/** Keeps the places of a `manual` query current in place. `loadedAtMs` is its `dataUpdatedAt`. */
export function usePlaceRefresh(
  places: readonly Summary[] | undefined,
  loadedAtMs: number,
): void {
  useSummaries(PLACES, listRefreshedIds(places), loadedAtMs);
}

export function useUserRefresh(
  users: readonly Summary[] | undefined,
  loadedAtMs: number,
): void {
  useSummaries(USERS, listRefreshedIds(users), loadedAtMs);
}
