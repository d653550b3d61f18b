import type { PlaceSummary } from '../../../../api/generated';
import type { PlaceOrder } from '../../../../stores/placeFilter';
import { calculateDistanceM, type Position } from '../../../../utils/geo';
import { foldText, getSearchText } from './placeMatching';

/** A summary has no city id, so places further apart than this are in two cities of one name. */
const MAX_CITY_DIAMETER_M = 150_000;

export type CityGroup = {
  key: string;
  cityName: string;
  places: PlaceSummary[];
};

function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) =>
      first.key < second.key ? -1 : Number(first.key > second.key),
    )
    .map(({ item }) => item);
}

/** `places` are newest first. Sorting by distance keeps that order without an `origin`. */
export function sortPlaces(
  places: readonly PlaceSummary[],
  order: PlaceOrder,
  origin: Position | null,
): readonly PlaceSummary[] {
  if (order === 'name') {
    return sortBy(places, getSearchText);
  }
  return order === 'distance' && origin
    ? sortBy(places, place => calculateDistanceM(origin, place))
    : places;
}

/** In the order of each city's first place. */
export function groupByCity(places: readonly PlaceSummary[]): CityGroup[] {
  const groups: CityGroup[] = [];
  const groupsByName = new Map<string, CityGroup[]>();
  for (const place of places) {
    const { cityName } = place;
    const homonyms = groupsByName.get(cityName) ?? [];
    let group = homonyms.find(
      other =>
        !cityName ||
        calculateDistanceM(other.places[0]!, place) < MAX_CITY_DIAMETER_M,
    );
    if (!group) {
      group = { key: `${cityName}:${homonyms.length}`, cityName, places: [] };
      groups.push(group);
      groupsByName.set(cityName, [...homonyms, group]);
    }
    group.places.push(place);
  }
  return groups;
}

export function sortCitiesByName(groups: readonly CityGroup[]): CityGroup[] {
  return sortBy(groups, group => foldText(group.cityName));
}
