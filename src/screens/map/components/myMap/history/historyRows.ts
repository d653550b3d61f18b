import type { Visit } from '../../../../../api/generated';
import { groupBy } from '../../../../../utils/groupBy';
import { groupByCity } from '../cityGroups';

const MAX_ROW_LENGTH = 3;

/** One line of photos. A day's visits to a city take as many rows as they need. */
export type HistoryRow = {
  key: string;
  localDate: string;
  visits: Visit[];
  isFirstOfDay: boolean;
  /** On the first row of a day in a city. */
  heading: { cityName: string; placeCount: number } | null;
  /** The visits whose note this row shows: a place's note appears at its latest visit. */
  notedVisits: Visit[];
};

/** Each visit with a null `place` counts as a distinct place. */
function countPlaces(visits: readonly Visit[]): number {
  return new Set(visits.map(visit => visit.place?.id ?? visit.id)).size;
}

export function calculateTotals(visits: readonly Visit[]) {
  const cityNames = groupByCity(visits.flatMap(visit => visit.place ?? [])).map(
    group => group.cityName,
  );
  const otherNames = new Set(visits.map(visit => visit.cityName));
  cityNames.forEach(name => otherNames.delete(name));
  return {
    placeCount: countPlaces(visits),
    cityCount: [...cityNames, ...otherNames].filter(Boolean).length,
  };
}

/** Omits a visit without a photo if its place has another visit on that day. */
function removeRedundantVisits(dayVisits: Visit[]): Visit[] {
  return [
    ...groupBy(dayVisits, visit => visit.place?.id ?? visit.id).values(),
  ].flatMap(visits => {
    const photoVisits = visits.filter(visit => visit.photoKey);
    return photoVisits.length > 0 ? photoVisits : visits.slice(0, 1);
  });
}

/** Four visits make two rows of two, so that no row but a day's only one holds a single photo. */
function splitIntoRows(visits: Visit[]): Visit[][] {
  const rows: Visit[][] = [];
  for (let start = 0; start < visits.length;) {
    const length =
      visits.length - start === MAX_ROW_LENGTH + 1 ? 2 : MAX_ROW_LENGTH;
    rows.push(visits.slice(start, start + length));
    start += length;
  }
  return rows;
}

/** Latest day first. */
export function buildHistoryRows(visits: readonly Visit[]): HistoryRow[] {
  const days = [...groupBy(visits, visit => visit.localDate)].sort(
    ([first], [second]) => (first < second ? 1 : -1),
  );
  const notedPlaceIds = new Set<string>();
  const claimNote = ({ place }: Visit) =>
    !!place?.privateNote &&
    !notedPlaceIds.has(place.id) &&
    !!notedPlaceIds.add(place.id);

  return days.flatMap(([localDate, dayVisits]) =>
    [
      ...groupBy(removeRedundantVisits(dayVisits), visit => visit.cityName),
    ].flatMap(([cityName, cityVisits], cityIndex) =>
      splitIntoRows(cityVisits).map((rowVisits, rowIndex) => ({
        key: rowVisits[0]!.id,
        localDate,
        visits: rowVisits,
        isFirstOfDay: cityIndex === 0 && rowIndex === 0,
        heading:
          rowIndex === 0
            ? { cityName, placeCount: countPlaces(cityVisits) }
            : null,
        notedVisits: rowVisits.filter(claimNote),
      })),
    ),
  );
}
