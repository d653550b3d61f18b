import { keepPreviousData } from '@tanstack/react-query';

import { getNearestCity, searchCities } from '../../api/generated';
import { defineQuery } from '../../data/resources';
import { roundPosition, type Position } from '../../utils/geo';
import { useResource } from '../useResource';

export function useNearestCity(position: Position) {
  const query = roundPosition(position, 3);
  return useResource(
    defineQuery({
      type: 'search',
      name: 'nearestCity',
      parameters: query,
      refresh: 'manual',
      request: signal => getNearestCity({ query, signal }),
    }),
  );
}

export function useCitySearch(text: string, center: Position | null) {
  const query = { text, ...(center && roundPosition(center, 1)) };
  return useResource({
    ...defineQuery({
      type: 'search',
      name: 'cities',
      parameters: query,
      refresh: 'manual',
      request: signal => searchCities({ query, signal }),
    }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
}
