import {
  listDiscoverPlaces,
  listMyMapPlaces,
  listSearchMatches,
  listSharedListEntries,
  listUserPlaces,
  type PlaceSummary,
} from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { definePagedQuery } from '../../data/resources';
import type { Position } from '../../utils/geo';
import { useMapCenter } from '../useLocation';
import { getId, usePagedResource } from '../useResource';

export type PlaceSource =
  'list' | 'nearby' | 'saved' | 'been' | 'own' | 'private';

/** What a picker offers beyond the public places around the map's center. */
export type PlaceScope = {
  center?: Position;
  listId?: string;
  hasPrivatePlaces?: boolean;
};

/** Four tabs fit on the narrowest phone. The first is the default. */
export function listPlaceSources(
  scope: PlaceScope,
): [PlaceSource, ...PlaceSource[]] {
  if (scope.listId) {
    return ['list', 'nearby', 'saved', 'own'];
  }
  return scope.hasPrivatePlaces
    ? ['nearby', 'saved', 'own', 'private']
    : ['nearby', 'saved', 'been', 'own'];
}

/** The places that a picker offers: the matches of `text` if there is any, else those of `source`. */
export function usePlaceChoices(
  source: PlaceSource,
  text: string,
  scope: PlaceScope,
) {
  const mapCenter = useMapCenter();
  const { lat, lng } = scope.center ?? mapCenter;
  const center = { lat, lng };
  const { listId = '' } = scope;
  const accountId = useAccount().id;
  return usePagedResource(
    definePagedQuery<PlaceSummary>({
      type: 'search',
      name: 'placeChoices',
      parameters: [text ? { text } : source, center, listId],
      refresh: 'manual',
      gcTimeMs: 0,
      async request(cursor, signal) {
        if (text) {
          const query = { text, ...center };
          const { data } = await listSearchMatches({ query, signal });
          return { data: { items: data.places, nextCursor: null } };
        }
        if (source === 'nearby') {
          return listDiscoverPlaces({ query: { ...center, cursor }, signal });
        }
        if (source === 'list') {
          const { data } = await listSharedListEntries({
            path: { list_id: listId },
            query: { cursor },
            signal,
          });
          return {
            data: { ...data, items: data.items.map(entry => entry.place) },
          };
        }
        if (source === 'own') {
          const path = { user_id: accountId };
          return listUserPlaces({ path, query: { cursor }, signal });
        }
        return listMyMapPlaces({ query: { section: source, cursor }, signal });
      },
    }),
    getId,
  );
}
