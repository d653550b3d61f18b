import { keepPreviousData } from '@tanstack/react-query';

import {
  askAssistant,
  listAssistantSuggestions,
  listSearchMatches,
  type AssistantAnswer,
  type AssistantRequest,
  type PlanDetail,
} from '../../api/generated';
import { defineQuery } from '../../data/resources';
import type { Position } from '../../utils/geo';
import { useResource } from '../useResource';
import { cachePlan } from './plans';
import { usePlaceRefresh } from './summaries';

export function useSearchMatches(text: string, center: Position) {
  const query = { text, ...center };
  return useResource({
    ...defineQuery({
      type: 'search',
      name: 'matches',
      parameters: query,
      refresh: 'poll',
      gcTimeMs: 60_000,
      request: signal => listSearchMatches({ query, signal }),
    }),
    placeholderData: keepPreviousData,
  });
}

export function useSuggestions(center: Position) {
  return useResource(
    defineQuery({
      type: 'search',
      name: 'suggestions',
      parameters: center,
      refresh: 'manual',
      gcTimeMs: 60_000,
      request: signal => listAssistantSuggestions({ query: center, signal }),
    }),
  );
}

/** Holds no plan record, whose deletion would empty the answer and so send the request again. */
export type Answer = Omit<AssistantAnswer, 'plan'> & {
  plan: Pick<PlanDetail, 'cityName' | 'days'> | null;
  planId?: string;
};

/** A request can store a plan, so a refetch would recreate a deleted one. */
export function useAssistantAnswer(body: AssistantRequest) {
  const query = useResource(
    defineQuery({
      type: 'search',
      name: 'answer',
      parameters: body,
      refresh: 'manual',
      gcTimeMs: 0,
      async request(signal) {
        const response = await askAssistant({ body, signal });
        const { plan } = response.data;
        if (plan) {
          cachePlan(plan);
        }
        const data: Answer = {
          ...response.data,
          plan: plan && { cityName: plan.cityName, days: plan.days },
          planId: plan?.id,
        };
        return { ...response, data };
      },
    }),
  );
  usePlaceRefresh(query.data?.places, query.dataUpdatedAt);
  return query;
}
