import {
  listDiscoverPlaces,
  listMyMapPlaces,
  listSearchMatches,
  listUserPlaces,
  type PlaceSummary,
} from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { definePagedQuery } from '../../data/resources';
import { useMapCenter } from '../useLocation';
import { getId, usePagedResource } from '../useResource';

export const PLACE_SOURCES = ['nearby', 'saved', 'been', 'own'] as const;
export type PlaceSource = (typeof PLACE_SOURCES)[number];

/** The places that a picker offers: the matches of `text` if there is any, else those of `source`. */
export function usePlaceChoices(source: PlaceSource, text: string) {
  const center = useMapCenter();
  const accountId = useAccount().id;
  return usePagedResource(
    definePagedQuery<PlaceSummary>({
      type: 'search',
      name: 'placeChoices',
      parameters: [text ? { text } : source, center],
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
