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
import { writeQuery } from '../../data/cache';
import { invalidateResource, removeResource } from '../../data/changes';
import { createPatch, createRecordGuard } from '../../data/records';
import { definePagedQuery, defineQuery, DETAIL } from '../../data/resources';
import { getId, usePagedResource, useResource } from '../useResource';
import {
  useOptimisticMutation,
  useResourceMutation,
} from '../useResourceMutation';

export type StopEdit =
  | { type: 'remove'; stopId: string }
  | { type: 'replace'; stopId: string; place: PlaceSummary }
  | { type: 'reorder'; stopIds: string[] };

export const plansQuery = () =>
  definePagedQuery({
    type: 'plan',
    name: 'summaries',
    refresh: 'event',
    isStored: true,
    request: (cursor, signal) => listPlans({ query: { cursor }, signal }),
  });

export const planQuery = (planId: string) =>
  defineQuery({
    type: 'plan',
    id: planId,
    name: DETAIL,
    refresh: 'event',
    isStored: true,
    request: signal => getPlan({ path: { plan_id: planId }, signal }),
  });

/** Stores a plan that another response carried, so that it opens without a request. */
export function cachePlan(plan: PlanDetail): void {
  invalidateResource({ type: 'plan', id: plan.id });
  writeQuery(planQuery(plan.id), plan);
}

export function usePlans() {
  return usePagedResource(plansQuery(), getId);
}

export function usePlan(planId: string) {
  return useResource(planQuery(planId));
}

export function useStopAlternatives(planId: string, stopId: string) {
  const path = { plan_id: planId, stop_id: stopId };
  return useResource(
    defineQuery({
      type: 'plan',
      id: planId,
      name: 'alternatives',
      parameters: stopId,
      refresh: 'manual',
      gcTimeMs: 0,
      request: signal => listStopAlternatives({ path, signal }),
    }),
  );
}

export function useDeletePlan(id: string) {
  return useResourceMutation({
    request: () => deletePlan({ path: { plan_id: id } }),
    changes: [{ type: 'plan', id }],
    onSuccess: () => removeResource(id),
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

export function useEditPlanStops(id: string) {
  return useOptimisticMutation({
    request: (edit: StopEdit) => sendStopEdit(id, edit),
    getPatch: edit =>
      createPatch(createRecordGuard<PlanDetail>(id, 'days'), plan =>
        previewStopEdit(plan, edit),
      ),
    changes: [{ type: 'plan', id }],
    onSuccess: plan => writeQuery(planQuery(id), plan),
  });
}
