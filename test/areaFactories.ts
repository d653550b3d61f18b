import type { AreaDetail, RankingRow } from '../src/api/generated';
import { buildUser } from './factories';

/** It holds `FLORENCE`. */
export const AREA_BOUNDS = {
  west: 11.25,
  south: 43.765,
  east: 11.262,
  north: 43.774,
};

export function buildArea(overrides: Partial<AreaDetail> = {}): AreaDetail {
  return {
    id: '1_1',
    bounds: AREA_BOUNDS,
    owner: buildUser(),
    ownedSince: '2020-12-12T12:00:00Z',
    contest: null,
    cityName: 'Florence',
    placeCount: 31,
    loveCount: 412,
    explorerCount: 9,
    leaderScore: 79,
    viewerScore: 64,
    requiredPlaceCount: 2,
    leadPoints: 8,
    ...overrides,
  };
}

export function buildRankingRow(
  rank: number | null,
  username: string | null,
  score: number,
): RankingRow {
  return {
    rank,
    score,
    user: username ? buildUser({ id: `user-${username}`, username }) : null,
  };
}
