import { skipToken, useQuery } from '@tanstack/react-query';

import {
  getAreasRanking,
  getCityRanking,
  getPlacesRanking,
  getUserBadges,
  getWeeklyRanking,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { getTimeZone } from '../../utils/timeZone';
import { useRefetchOnFocus } from './refetchOnFocus';

export type RankingKind = 'week' | 'city' | 'places' | 'areas';

export const rankingKeys = { all: ['rankings'] };

/** The `city` ranking waits for `cityId`. */
export function useRanking(kind: RankingKind, cityId?: number) {
  const isCity = kind === 'city';

  function requestRanking(signal: AbortSignal) {
    if (isCity && cityId) {
      return getCityRanking({ path: { city_id: cityId }, signal });
    }
    if (kind === 'week') {
      return getWeeklyRanking({ query: { timeZone: getTimeZone() }, signal });
    }
    return (kind === 'places' ? getPlacesRanking : getAreasRanking)({ signal });
  }

  return useQuery({
    queryKey: [...rankingKeys.all, kind, isCity && cityId],
    queryFn:
      isCity && !cityId
        ? skipToken
        : ({ signal }) => readData(requestRanking(signal)),
    ...useRefetchOnFocus(),
  });
}

export function useBadges(userId: string) {
  return useQuery({
    queryKey: [...rankingKeys.all, 'badges', userId],
    queryFn: ({ signal }) =>
      readData(getUserBadges({ path: { user_id: userId }, signal })),
    ...useRefetchOnFocus(),
  });
}
