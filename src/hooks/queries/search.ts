import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  askAssistant,
  listAssistantSuggestions,
  listSearchMatches,
  type AssistantRequest,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import type { Position } from '../../utils/geo';
import { cachePlan } from './plans';

export function useSearchMatches(text: string, center: Position) {
  const query = { text, ...center };
  return useQuery({
    queryKey: ['searchMatches', query],
    queryFn: ({ signal }) => readData(listSearchMatches({ query, signal })),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}

export function useSuggestions(center: Position) {
  return useQuery({
    queryKey: ['assistantSuggestions', center],
    queryFn: ({ signal }) =>
      readData(listAssistantSuggestions({ query: center, signal })),
  });
}

export function useAssistantAnswer(body: AssistantRequest) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['assistantAnswer', body],
    queryFn: async ({ signal }) => {
      const answer = await readData(askAssistant({ body, signal }));
      if (answer.plan) {
        cachePlan(queryClient, answer.plan);
      }
      return answer;
    },
    // A request can store a plan, so a background refetch would bring back a deleted one.
    staleTime: 'static',
    gcTime: 0,
  });
}
