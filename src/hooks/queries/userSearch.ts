import {
  listSimilarUsers,
  listSuggestedUsers,
  searchUsers,
} from '../../api/generated';
import { resetQueries } from '../../data/changes';
import { definePagedQuery, defineQuery } from '../../data/resources';
import { roundPosition, type Position } from '../../utils/geo';
import { getId, usePagedResource, useResource } from '../useResource';
import { useUserRefresh } from './summaries';

const RECOMMENDATIONS = 'recommendedUsers';

export function useUserSearch(username: string) {
  return usePagedResource(
    definePagedQuery({
      type: 'user',
      name: 'search',
      parameters: username,
      refresh: 'poll',
      request: (cursor, signal) =>
        searchUsers({ query: { username, cursor }, signal }),
    }),
    getId,
  );
}

/** A refetch would drop the users who have just been followed, so they are refreshed in place. */
function useRecommendations<Item extends { id: string }>(
  options: Parameters<typeof useResource<Item[]>>[0],
) {
  const query = useResource(options);
  useUserRefresh(query.data, query.dataUpdatedAt);
  return query;
}

export function useSimilarUsers() {
  return useRecommendations(
    defineQuery({
      type: 'search',
      name: RECOMMENDATIONS,
      parameters: 'similar',
      refresh: 'manual',
      gcTimeMs: 0,
      request: signal => listSimilarUsers({ signal }),
    }),
  );
}

export function useSuggestedUsers(
  position: Position | null,
  isEnabled: boolean,
) {
  const query = position ? roundPosition(position, 2) : {};
  return useRecommendations({
    ...defineQuery({
      type: 'search',
      name: RECOMMENDATIONS,
      parameters: query,
      refresh: 'manual',
      gcTimeMs: 0,
      request: signal => listSuggestedUsers({ query, signal }),
    }),
    enabled: isEnabled,
  });
}

export function resetRecommendations(): void {
  resetQueries(({ queryKey: [, , name] }) => name === RECOMMENDATIONS);
}
