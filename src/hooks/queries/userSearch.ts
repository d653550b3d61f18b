import { useQuery, type QueryClient } from '@tanstack/react-query';

import {
  listSimilarUsers,
  listSuggestedUsers,
  searchUsers,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { roundPosition, type Position } from '../../utils/geo';
import { usePagedQuery } from './paging';

const RECOMMENDATIONS_KEY = 'recommendedUsers';

export function useUserSearch(username: string) {
  return usePagedQuery({
    queryKey: ['userSearch', username],
    fetchPage: (cursor, signal) =>
      searchUsers({ query: { username, cursor }, signal }),
  });
}

export function useSimilarUsers() {
  return useQuery({
    queryKey: [RECOMMENDATIONS_KEY, 'similar'],
    queryFn: ({ signal }) => readData(listSimilarUsers({ signal })),
  });
}

export function useSuggestedUsers(
  position: Position | null,
  isEnabled: boolean,
) {
  const query = position ? roundPosition(position, 2) : {};
  return useQuery({
    queryKey: [RECOMMENDATIONS_KEY, 'suggested', query],
    queryFn: ({ signal }) => readData(listSuggestedUsers({ query, signal })),
    enabled: isEnabled,
    // A refetch drops the users who have just been followed.
    refetchOnWindowFocus: false,
  });
}

export function refreshRecommendations(
  queryClient: QueryClient,
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RECOMMENDATIONS_KEY] });
}
