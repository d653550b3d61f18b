import type {
  AssistantAnswer,
  Interpretation,
  MatchedPlace,
  MatchReason,
  PlaceSummary,
  PlanDay,
  PlanDetail,
} from '../src/api/generated';
import { buildPlace } from './factories';

/** A null title is an unavailable stop. Each stay is 45 minutes and each walk 10. */
function buildPlanDay(titles: (string | null)[], index = 0): PlanDay {
  const stops = titles.map((title, position) => ({
    id: `stop-${title}`,
    placeId: title && `place-${title}`,
    place: title ? buildPlace({ id: `place-${title}`, title }) : null,
    stayMin: title ? 45 : 0,
    travel:
      title && position > 0
        ? { mode: 'walk' as const, distanceM: 600, durationMin: 10 }
        : null,
  }));
  const stayMin = 45 * stops.filter(stop => stop.place).length;
  const legCount = stops.filter(stop => stop.travel).length;
  return {
    index,
    stops,
    stayMin,
    travelMin: 10 * legCount,
    totalMin: stayMin + 10 * legCount,
    distanceM: 600 * legCount,
  };
}

export function buildPlan(...days: (string | null)[][]): PlanDetail {
  return {
    id: 'plan-1',
    request: '2 days in a city',
    cityName: 'Florence',
    days: days.map(buildPlanDay),
    createdAt: '2027-01-01T00:00:00Z',
  };
}

export function buildResult(
  place: Partial<PlaceSummary> = {},
  reason: Partial<MatchReason> = {},
): MatchedPlace {
  return {
    ...buildPlace(place),
    reason: {
      labels: [],
      noteExcerpt: null,
      isExact: true,
      isTitleMatch: false,
      ...reason,
    },
  };
}

export function buildAnswer(
  interpretation: Partial<Interpretation> = {},
  overrides: Partial<AssistantAnswer> = {},
): AssistantAnswer {
  return {
    interpretation: {
      kind: 'places',
      dayCount: null,
      categories: [],
      excludedCategories: [],
      terms: [],
      excludedTerms: [],
      listName: null,
      isUnvisited: false,
      isNearUser: false,
      city: null,
      unknownCityName: null,
      scope: 'all',
      radiusM: null,
      maxAgeHours: null,
      keywords: [],
      title: null,
      isNearby: true,
      ...interpretation,
    },
    relaxedFilters: [],
    notices: [],
    unmatchedWords: [],
    places: [buildResult()],
    plan: null,
    ...overrides,
  };
}
