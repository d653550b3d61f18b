import {
  getAreasRanking,
  getCityRanking,
  getPlacesRanking,
  getUserBadges,
  getWeeklyRanking,
} from '../../api/generated';
import { isOwnId } from '../../auth/sessionStore';
import { defineQuery } from '../../data/resources';
import { getTimeZone } from '../../utils/timeZone';
import { useResource } from '../useResource';

export type RankingKind = 'week' | 'city' | 'places' | 'areas';

export const badgesQuery = (userId: string) =>
  defineQuery({
    type: 'user',
    id: userId,
    name: 'badges',
    refresh: 'poll',
    isStored: isOwnId(userId),
    request: signal => getUserBadges({ path: { user_id: userId }, signal }),
  });

function requestRanking(
  kind: RankingKind,
  cityId: number | null | undefined,
  signal: AbortSignal,
) {
  switch (kind) {
    case 'city':
      return getCityRanking({ path: { city_id: cityId! }, signal });
    case 'week':
      return getWeeklyRanking({
        query: { timeZone: getTimeZone(), cityId },
        signal,
      });
    case 'places':
      return getPlacesRanking({ signal });
    case 'areas':
      return getAreasRanking({ signal });
  }
}

/** `cityId` is null for a worldwide ranking. While it is undefined, the query waits. */
export function useRanking(
  kind: RankingKind,
  cityId: number | null | undefined,
) {
  return useResource({
    ...defineQuery({
      type: 'ranking',
      name: kind,
      parameters: cityId,
      refresh: 'poll',
      request: signal => requestRanking(kind, cityId, signal),
    }),
    enabled: cityId !== undefined,
  });
}

export function useBadges(userId: string) {
  return useResource(badgesQuery(userId));
}
