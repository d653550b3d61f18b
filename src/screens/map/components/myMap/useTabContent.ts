/** What each tab lists under the filter. The list and the markers both read it from here. */
import { useEffect, useMemo, useState } from 'react';

import type {
  ListSummary,
  PlaceSummary,
  PlanSummary,
} from '../../../../api/generated';
import { useLists } from '../../../../hooks/queries/lists';
import { usePlans } from '../../../../hooks/queries/plans';
import { useMyMapPlaces } from '../../../../hooks/queries/saves';
import { useStoredPlaces } from '../../../../hooks/queries/storedPlaces';
import { useVisits } from '../../../../hooks/queries/visits';
import { useAllPages, type PagedQuery } from '../../../../hooks/useResource';
import {
  usePlaceFilter,
  type PlaceFilter,
} from '../../../../stores/placeFilter';
import { listUniqueById } from '../../../../utils/listUniqueById';
import { memoizeLatest } from '../../../../utils/memoizeLatest';
import {
  createPlaceMatcher,
  isFilterSet,
  type PlaceMatcher,
} from './placeMatching';

export type TabContent = {
  allPlaces: readonly PlaceSummary[];
  /** Those of `allPlaces` that match. */
  places: readonly PlaceSummary[];
  isFiltered: boolean;
};

const TYPING_DELAY_MS = 150;
const NO_PLACES: PlaceSummary[] = [];

// The list and the markers share these results.
const getMatcher = memoizeLatest((filter: PlaceFilter) => ({
  isMatch: createPlaceMatcher(filter),
  isFiltered: isFilterSet(filter),
  month: filter.month,
}));
const filterPlaces = memoizeLatest(
  (places: readonly PlaceSummary[], isMatch: PlaceMatcher) =>
    places.filter(place => isMatch(place)),
);
const addNotedPlaces = memoizeLatest(
  (privatePlaces: PlaceSummary[], notedPlaces: PlaceSummary[] | undefined) => {
    const otherPlaces =
      notedPlaces?.filter(place => place.privateNote && !place.saveKind) ?? [];
    return otherPlaces.length === 0
      ? privatePlaces
      : listUniqueById([...privatePlaces, ...otherPlaces])
          .map(place => ({ place, createdAtMs: Date.parse(place.createdAt) }))
          .sort((first, second) => second.createdAtMs - first.createdAtMs)
          .map(({ place }) => place);
  },
);

/** Follows typed text after a pause. Reading the store would render the list with each keystroke. */
function useMatcher() {
  const [filter, setFilter] = useState(usePlaceFilter.getState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    setFilter(usePlaceFilter.getState());
    const unsubscribe = usePlaceFilter.subscribe((state, previous) => {
      clearTimeout(timer);
      if (state.text === previous.text || state.text === '') {
        setFilter(state);
      } else {
        timer = setTimeout(() => setFilter(state), TYPING_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
  return getMatcher(filter);
}

function useMatchingPlaces(allPlaces: readonly PlaceSummary[]): TabContent {
  const { isMatch, isFiltered } = useMatcher();
  const places = isFiltered ? filterPlaces(allPlaces, isMatch) : allPlaces;
  return { allPlaces, places, isFiltered };
}

export function useSavedContent() {
  const query = useMyMapPlaces('saved');
  const places = useMemo(
    () => query.data?.filter(place => place.saveKind === 'saved') ?? [],
    [query.data],
  );
  return { query, ...useMatchingPlaces(places) };
}

/** Also holds the noted places that are neither saved nor visited, which no other tab lists. */
export function usePrivateContent() {
  const query = useMyMapPlaces('private');
  const notedPlaces = useMyMapPlaces('noted').data;
  const places = addNotedPlaces(query.data ?? NO_PLACES, notedPlaces);
  return { query, ...useMatchingPlaces(places) };
}

export function useVisitContent() {
  const query = useVisits();
  const { isMatch, isFiltered, month } = useMatcher();
  const content = useMemo(() => {
    const allVisits = query.data ?? [];
    const visits = allVisits.filter(
      ({ place, cityName, localDate }) =>
        localDate.startsWith(month ?? '') &&
        isMatch(place, place ? undefined : cityName),
    );
    return {
      allPlaces: listUniqueById(allVisits.flatMap(visit => visit.place ?? [])),
      places: listUniqueById(visits.flatMap(visit => visit.place ?? [])),
      visits,
    };
  }, [query.data, isMatch, month]);
  return { query, ...content, isFiltered: isFiltered || month !== null };
}

/** A list or a plan matches by its own text together with that of any one of its places. */
function useContainerContent<Item extends { id: string }>(
  type: 'list' | 'plan',
  query: PagedQuery<Item>,
  getText: (item: Item) => string,
) {
  const placesById = useStoredPlaces(type);
  const { isMatch, isFiltered } = useMatcher();
  useAllPages(query, isFiltered ? Infinity : 0);
  const content = useMemo(() => {
    const containers = (query.data ?? []).map(item => {
      const allPlaces = placesById.get(item.id) ?? [];
      const places = allPlaces.filter(place => isMatch(place, getText(item)));
      return { item, allPlaces, places };
    });
    return {
      allPlaces: listUniqueById(
        containers.flatMap(({ allPlaces }) => allPlaces),
      ),
      places: listUniqueById(containers.flatMap(({ places }) => places)),
      items: containers
        .filter(
          ({ item, places }) =>
            places.length > 0 || isMatch(null, getText(item)),
        )
        .map(({ item }) => item),
    };
  }, [query.data, placesById, isMatch, getText]);
  return { query, ...content, isFiltered };
}

const getListText = (list: ListSummary) => list.name;
const getPlanText = (plan: PlanSummary) => `${plan.cityName} ${plan.request}`;

export function useListContent() {
  return useContainerContent('list', useLists(), getListText);
}

export function usePlanContent() {
  return useContainerContent('plan', usePlans(), getPlanText);
}
