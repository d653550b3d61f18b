import type {
  PlaceSummary,
  PlanDay,
  PlanStopDetail,
} from '../../api/generated';

/** The places of the available stops, in order. */
export function listPlaces(days: PlanDay[]): PlaceSummary[] {
  return days.flatMap(day => day.stops.flatMap(stop => stop.place ?? []));
}

export function listPublicPlaces(days: PlanDay[]): PlaceSummary[] {
  return listPlaces(days).filter(place => place.visibility === 'public');
}

/** The available stop after the last visited one, so a skipped stop is never next. */
export function findNextStop({ stops }: PlanDay): PlanStopDetail | undefined {
  const lastVisitedIndex = stops.map(stop => stop.isVisited).lastIndexOf(true);
  return stops.slice(lastVisitedIndex + 1).find(stop => stop.place);
}

/** The first day that has a next stop, or 0. */
export function findCurrentDayIndex(days: PlanDay[]): number {
  return Math.max(0, days.findIndex(findNextStop));
}
