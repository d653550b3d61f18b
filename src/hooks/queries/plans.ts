import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import {
  deletePlan,
  getPlan,
  listPlans,
  listStopAlternatives,
  removePlanStop,
  reorderPlanStops,
  replacePlanStop,
  type PlaceSummary,
  type PlanDetail,
  type PlanStopDetail,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import { PERSISTED_QUERY } from '../../auth/queryClient';
import { usePagedQuery } from './paging';

const planKeys = {
  list: ['plans', 'list'] as const,
  detail: (planId: string) => ['plans', 'detail', planId] as const,
  alternatives: (planId: string, stopId: string) =>
    ['plans', 'alternatives', planId, stopId] as const,
};

export type StopEdit =
  | { type: 'remove'; stopId: string }
  | { type: 'replace'; stopId: string; place: PlaceSummary }
  | { type: 'reorder'; stopIds: string[] };

/** Stores a plan that another response carried, so that it opens without a request. */
export function cachePlan(queryClient: QueryClient, plan: PlanDetail): void {
  queryClient.setQueryData(planKeys.detail(plan.id), plan);
  queryClient.invalidateQueries({ queryKey: planKeys.list });
}

export function usePlans() {
  return usePagedQuery({
    queryKey: planKeys.list,
    fetchPage: (cursor, signal) => listPlans({ query: { cursor }, signal }),
    isPersisted: true,
  });
}

export function usePlan(planId: string) {
  return useQuery({
    queryKey: planKeys.detail(planId),
    queryFn: ({ signal }) =>
      readData(getPlan({ path: { plan_id: planId }, signal })),
    ...PERSISTED_QUERY,
  });
}

export function useStopAlternatives(planId: string, stopId: string) {
  const path = { plan_id: planId, stop_id: stopId };
  return useQuery({
    queryKey: planKeys.alternatives(planId, stopId),
    queryFn: ({ signal }) => readData(listStopAlternatives({ path, signal })),
    // Every edit changes which places are free.
    gcTime: 0,
  });
}

export function useDeletePlan(planId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePlan({ path: { plan_id: planId } }),
    onSuccess: () => {
      queryClient.resetQueries({ queryKey: planKeys.detail(planId) });
      queryClient.invalidateQueries({ queryKey: planKeys.list });
    },
  });
}

function sendStopEdit(planId: string, edit: StopEdit) {
  if (edit.type === 'reorder') {
    const body = { stopIds: edit.stopIds };
    return reorderPlanStops({ path: { plan_id: planId }, body });
  }
  const path = { plan_id: planId, stop_id: edit.stopId };
  return edit.type === 'remove'
    ? removePlanStop({ path })
    : replacePlanStop({ path, body: { placeId: edit.place.id } });
}

function applyStopEdit(stops: PlanStopDetail[], edit: StopEdit) {
  switch (edit.type) {
    case 'remove':
      return stops.filter(stop => stop.id !== edit.stopId);
    case 'replace':
      return stops.map(stop =>
        stop.id === edit.stopId
          ? { ...stop, place: edit.place, placeId: edit.place.id }
          : stop,
      );
    case 'reorder':
      return [...stops].sort(
        (first, second) =>
          edit.stopIds.indexOf(first.id) - edit.stopIds.indexOf(second.id),
      );
  }
}

/** The times stay as they were until the server answers with new ones. */
function previewStopEdit(plan: PlanDetail, edit: StopEdit): PlanDetail {
  const days = plan.days.map(day => ({
    ...day,
    stops: applyStopEdit(day.stops, edit).map((stop, index) => ({
      ...stop,
      travel: day.stops[index]?.travel ?? null,
    })),
  }));
  return { ...plan, days: days.filter(day => day.stops.length > 0) };
}

/** Optimistic. */
export function useEditPlanStops(planId: string) {
  const queryClient = useQueryClient();
  const queryKey = planKeys.detail(planId);
  return useMutation({
    mutationKey: queryKey,
    // One scope sends quick edits in order.
    scope: { id: planId },
    mutationFn: (edit: StopEdit) => readData(sendStopEdit(planId, edit)),
    onMutate: edit => {
      queryClient.cancelQueries({ queryKey });
      const previousPlan = queryClient.getQueryData<PlanDetail>(queryKey);
      queryClient.setQueryData(
        queryKey,
        previousPlan && previewStopEdit(previousPlan, edit),
      );
      return { previousPlan };
    },
    onSuccess: plan => {
      // An earlier response would undo the preview of a later edit.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        cachePlan(queryClient, plan);
      }
    },
    onError: (_error, _edit, context) => {
      queryClient.setQueryData(queryKey, context?.previousPlan);
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
