import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getNearestCity, searchCities } from '../../api/generated';
import { readData } from '../../api/httpClient';
import { roundPosition, type Position } from '../../utils/geo';

export function useNearestCity(position: Position) {
  const query = roundPosition(position, 3);
  return useQuery({
    queryKey: ['cities', 'nearest', query],
    queryFn: ({ signal }) => readData(getNearestCity({ query, signal })),
    staleTime: Infinity,
  });
}

export function useCitySearch(text: string, center: Position | null) {
  const query = { text, ...(center && roundPosition(center, 1)) };
  return useQuery({
    queryKey: ['cities', 'search', query],
    queryFn: ({ signal }) => readData(searchCities({ query, signal })),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
